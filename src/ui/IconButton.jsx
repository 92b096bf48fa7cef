import { useStyles } from '../styles'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

export function IconButton({ icon, label, color, size, isDisabled = false, style, ...touchableProps }) {
  const styles = useStyles(createStyles)
  return (
    <Touchable aria-label={label} disabled={isDisabled} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={size} color={isDisabled ? 'onSurfaceDisabled' : color} />
    </Touchable>
  )
}

const createStyles = ({ sizes }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2
  }
})
