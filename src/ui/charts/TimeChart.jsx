import { DAY_MS } from '@widepath/domain'
import { useTranslation } from 'react-i18next'

import { Chart } from './Chart'
import { useFormatters } from '../hooks/useFormatters'

const getTime = point => point.receivedAt

/** A Chart of `points`, each `{ receivedAt, value }`, from the oldest one until `now`. */
export function TimeChart({ points, now, getMeasurement, ...chartProps }) {
  const { t } = useTranslation()
  const { formatDay, formatTime } = useFormatters()
  const startAt = getTime(points[0])
  const endAt = Math.max(now, getTime(points.at(-1)))
  const formatLabel = now - startAt > DAY_MS ? formatDay : formatTime

  function formatPoint({ value, receivedAt }) {
    const measurement = t('units.measurement', getMeasurement(value)).trim()
    return t('chart.point', { value: measurement, day: formatDay(receivedAt, now), time: formatTime(receivedAt) })
  }

  return (
    <Chart
      points={points}
      getX={getTime}
      maxX={endAt}
      axisLabels={[formatLabel(startAt, now), formatLabel((startAt + endAt) / 2, now), t('chart.now')]}
      getMeasurement={getMeasurement}
      formatPoint={formatPoint}
      {...chartProps}
    />
  )
}
