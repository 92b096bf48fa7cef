import { useStyles } from '../../styles'
import { IconButton } from '../IconButton'

/** An icon button that floats above a map. Takes the props of IconButton. */
export function MapButton({ isActive = false, style, ...iconButtonProps }) {
  const styles = useStyles(createStyles)
  return (
    <IconButton
      color={isActive ? 'onPrimary' : 'onSurface'}
      style={[styles.button, isActive && styles.activeButton, style]}
      {...iconButtonProps}
    />
  )
}

const createStyles = ({ dark, colors, space, floatingShadow }) => ({
  button: {
    borderRadius: space * 1.75,
    borderWidth: dark ? 1 : 0,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow
  },
  activeButton: { backgroundColor: colors.primary }
})
