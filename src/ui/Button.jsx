import { ActivityIndicator } from 'react-native'

import { useStyles, useTheme } from '../styles'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

const COLORS_BY_VARIANT = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  transmit: { background: 'tertiary', foreground: 'onTertiary' },
  text: { background: null, foreground: 'primary' },
  destructive: { background: null, foreground: 'error' }
}

function getButtonColors(variant, isDisabled) {
  const buttonColors = COLORS_BY_VARIANT[variant]
  if (!isDisabled) return buttonColors
  return { background: buttonColors.background && 'surfaceDisabled', foreground: 'onSurfaceDisabled' }
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isDisabled = false,
  isBusy = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const { background, foreground } = getButtonColors(variant, isDisabled)
  return (
    <Touchable
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={foreground} />}
      <Text variant="button" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const createStyles = ({ space, sizes }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space,
    minHeight: sizes.touchTarget,
    paddingHorizontal: space * 2,
    paddingVertical: space,
    borderRadius: sizes.touchTarget / 2
  },
  label: { flexShrink: 1, textAlign: 'center' }
})
