import { View } from 'react-native'

import { useStyles } from '../styles'
import { Text } from './Text'

/** A labelled figure. `value` and `unit` are the strings that the formatter `getMeasurement` returns. */
export function Measurement({ label, value, unit }) {
  const styles = useStyles(createStyles)
  return (
    <View accessible aria-label={[label, value, unit].filter(Boolean).join(' ')} style={styles.measurement}>
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      <View style={styles.figure}>
        <Text variant="measurement">{value}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {unit}
        </Text>
      </View>
    </View>
  )
}

/** Lays out Measurements in three columns, or fewer when they are wider. */
export function MeasurementGrid({ style, children }) {
  const styles = useStyles(createStyles)
  return <View style={[styles.grid, style]}>{children}</View>
}

const createStyles = ({ space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space * 1.5 },
  measurement: { minWidth: '33%', maxWidth: '100%', paddingRight: space },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: space / 2 }
})
