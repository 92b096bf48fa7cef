import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AxisLabel } from './AxisLabel'
import { Plot } from './Plot'
import { TimeAxis } from './TimeAxis'
import { useStyles } from '../../styles'
import { useFormatters } from '../hooks/useFormatters'
import { Text } from '../Text'

function getDomain(points, now) {
  const values = points.map(point => point.value)
  return {
    startAt: points[0].receivedAt,
    endAt: Math.max(now, points.at(-1).receivedAt),
    minValue: Math.min(...values),
    maxValue: Math.max(...values)
  }
}

/**
 * Charts `points`, each `{ receivedAt, value }`, from the oldest one until `now`. A touch shows the nearest point.
 * `getMeasurement(value)` returns the strings `{ value, unit }`.
 */
export function TimeChart({ name, points, now, plotHeight, getMeasurement }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { formatDay, formatTime } = useFormatters()
  const [touchedPoint, setTouchedPoint] = useState(null)
  const domain = getDomain(points, now)
  const { minValue, maxValue } = domain
  // A constant series lies on the bottom line.
  const topValue = maxValue > minValue ? maxValue : minValue + 1

  const formatValue = value => t('units.measurement', getMeasurement(value)).trim()
  const formatPoint = ({ value, receivedAt }) =>
    t('chart.point', { value: formatValue(value), day: formatDay(receivedAt, now), time: formatTime(receivedAt) })
  const summary = t('chart.summary', { name, minimum: formatValue(minValue), maximum: formatValue(maxValue) })

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={[styles.valueAxis, { height: plotHeight }]}>
        <AxisLabel>{getMeasurement(topValue).value}</AxisLabel>
        <AxisLabel>{getMeasurement(minValue).value}</AxisLabel>
      </View>
      <View style={styles.plotColumn}>
        <Plot
          points={points}
          domain={{ ...domain, maxValue: topValue }}
          height={plotHeight}
          markedPoint={touchedPoint ?? points.at(-1)}
          onTouchedPointChange={setTouchedPoint}
        />
        <TimeAxis startAt={domain.startAt} endAt={domain.endAt} />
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
  chart: { flexDirection: 'row', gap: space / 2 },
  valueAxis: { justifyContent: 'space-between', minWidth: space * 4, maxWidth: '30%' },
  plotColumn: { flex: 1 },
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
