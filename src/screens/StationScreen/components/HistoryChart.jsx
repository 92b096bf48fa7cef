import { MINUTE_MS } from '@widepath/domain'
import { useEffect, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { loadChartPackets, selectHistoryStatus } from '../../../store/history'
import { buildTimeSeries } from '../../../tools/timeSeries'
import { Text, useServerNow } from '../../../ui'
import { ChartPlaceholder, TimeChart } from '../../../ui/charts'

const MIN_POINT_COUNT = 2

/**
 * Loads the last `durationMs` of a station's history and charts `getValue(report)` of its `samples`.
 * With too few values it says so, unless it `isOptional`. Other props go to the TimeChart.
 */
export function HistoryChart({ stationId, samples, durationMs, getValue, isOptional = false, ...chartProps }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const now = useServerNow(MINUTE_MS)
  const historyStatus = useSelector(state => selectHistoryStatus(state, stationId))
  const points = useMemo(
    () => buildTimeSeries(samples, { sinceAt: now - durationMs, getValue }),
    [samples, now, durationMs, getValue]
  )

  useEffect(() => {
    if (historyStatus === 'partial') dispatch(loadChartPackets(stationId, durationMs))
  }, [dispatch, stationId, durationMs, historyStatus])

  if (points.length >= MIN_POINT_COUNT) return <TimeChart points={points} now={now} {...chartProps} />
  if (historyStatus === 'loading') return <ChartPlaceholder plotHeight={chartProps.plotHeight} />
  if (isOptional) return null
  return (
    <Text variant="caption" color="onSurfaceVariant">
      {t('chart.tooFewReports')}
    </Text>
  )
}
