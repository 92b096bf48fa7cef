import { Text } from '../Text'

export function AxisLabel({ children }) {
  return (
    <Text variant="caption" color="onSurfaceVariant" numberOfLines={1} maxFontSizeMultiplier={1.3}>
      {children}
    </Text>
  )
}
