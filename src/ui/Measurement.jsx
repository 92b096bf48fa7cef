import { View } from 'react-native'

import { useStyles } from '../styles'
import { useSizeClass } from './hooks/useSizeClass'
import { Text } from './Text'

/** A labelled figure. `value` and `unit` are the strings that the formatter `getMeasurement` returns. */
export function Measurement({ label, value, unit, isWide = false }) {
  const styles = useStyles(createStyles)
  const { hasLargeText } = useSizeClass()
  return (
    <View
      accessible
      aria-label={[label, value, unit].filter(Boolean).join(' ')}
      style={[styles.cell, (isWide || hasLargeText) && styles.wideCell]}
    >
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
  // Below a third and a half, so that one wider cell does not wrap its row.
  cell: { minWidth: '31%', maxWidth: '100%', paddingRight: space * 1.75 },
  wideCell: { minWidth: '46%', paddingRight: space * 2 },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space / 2 }
})
