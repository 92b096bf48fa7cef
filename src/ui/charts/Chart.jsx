import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AxisLabel } from './AxisLabel'
import { Plot } from './Plot'
import { useStyles } from '../../styles'
import { Text } from '../Text'

/**
 * Charts the `value` of at least two `points` over `getX(point)`, from the first point to `maxX`, above `axisLabels`.
 * `getMeasurement(value)` returns the strings `{ value, unit }`. A touch shows `formatPoint(point)` for the nearest
 * point, and reports it to the optional `onTouchedPointChange`, followed by null when it ends.
 */
export function Chart({
  name,
  points,
  getX,
  maxX,
  axisLabels,
  plotHeight,
  getMeasurement,
  formatPoint,
  onTouchedPointChange
}) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const [touchedPoint, setTouchedPoint] = useState(null)
  const values = points.map(point => point.value)
  const minValue = Math.min(...values)
  const maxValue = Math.max(...values)
  // A constant series lies on the bottom line.
  const topValue = maxValue > minValue ? maxValue : minValue + 1

  const formatValue = value => t('units.measurement', getMeasurement(value)).trim()
  const summary = t('chart.summary', { name, minimum: formatValue(minValue), maximum: formatValue(maxValue) })

  function handleTouchedPointChange(point) {
    setTouchedPoint(point)
    onTouchedPointChange?.(point)
  }

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={[styles.valueAxis, { height: plotHeight }]}>
        <AxisLabel>{getMeasurement(topValue).value}</AxisLabel>
        <AxisLabel>{getMeasurement(minValue).value}</AxisLabel>
      </View>
      <View style={styles.plotColumn}>
        <Plot
          points={points}
          getX={getX}
          domain={{ minX: getX(points[0]), maxX, minValue, maxValue: topValue }}
          height={plotHeight}
          markedPoint={touchedPoint ?? points.at(-1)}
          onTouchedPointChange={handleTouchedPointChange}
        />
        <View style={styles.horizontalAxis}>
          {axisLabels.map((label, index) => (
            <AxisLabel key={index}>{label}</AxisLabel>
          ))}
        </View>
        {touchedPoint && (
          <View style={styles.tooltip}>
            <Text variant="label" color="inverseOnSurface">
              {formatPoint(touchedPoint)}
            </Text>
          </View>
        )}
      </View>
    </View>
  )
}

const createStyles = ({ colors, space }) => ({
  chart: { flexDirection: 'row', gap: space },
  valueAxis: { justifyContent: 'space-between', minWidth: space * 4, maxWidth: '30%' },
  plotColumn: { flex: 1 },
  horizontalAxis: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: space / 2 },
  tooltip: {
    position: 'absolute',
    bottom: '100%',
    alignSelf: 'center',
    paddingHorizontal: space * 1.5,
    paddingVertical: space * 0.75,
    borderRadius: space,
    backgroundColor: colors.inverseSurface
  }
})
