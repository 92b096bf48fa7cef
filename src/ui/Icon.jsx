import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons'

import { useTheme } from '../styles'

/** A decorative Material Design icon. `color` is a key of the theme's colours; `rotationDeg` is clockwise. */
export function Icon({ name, size = 24, color = 'onSurfaceVariant', rotationDeg = 0 }) {
  const { colors } = useTheme()
  const rotationStyle = rotationDeg ? { transform: [{ rotate: `${rotationDeg}deg` }] } : null
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={rotationStyle} />
}
