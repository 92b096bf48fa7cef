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

const createStyles = ({ colors, space, floatingShadow }) => ({
  button: {
    borderRadius: space * 1.75,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow
  },
  activeButton: { backgroundColor: colors.primary }
})
