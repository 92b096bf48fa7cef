import { Text as NativeText } from 'react-native'

import { TEXT_VARIANTS, useTheme } from '../styles'

/** `variant` is a key of TEXT_VARIANTS and `color` a key of the theme's colours. */
export function Text({ variant = 'body', color = 'onSurface', style, ...textProps }) {
  const { colors } = useTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[TEXT_VARIANTS[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  )
}
