import { HOUR_MS } from '@widepath/domain'
import { useTranslation } from 'react-i18next'

import { Measurement, MeasurementGrid, useFormatters } from '../../../ui'
import { TrackFigure } from '../../../ui/tracks'

export function TrackFigures({ track: { startedAt, endedAt, durationMs, statistics } }) {
  const { t } = useTranslation()
  const { formatElapsedTime, formatTime } = useFormatters()
  const averageSpeedKmh = durationMs > 0 ? statistics.distanceM / 1000 / (durationMs / HOUR_MS) : null
  return (
    <MeasurementGrid>
      <TrackFigure label={t('tracks.figures.distance')} quantity="distanceM" value={statistics.distanceM} />
      <TrackFigure label={t('tracks.figures.averageSpeed')} quantity="speedKmh" value={averageSpeedKmh} />
      <TrackFigure label={t('tracks.figures.maxSpeed')} quantity="speedKmh" value={statistics.maxSpeedKmh} />
      <Measurement label={t('tracks.figures.startTime')} value={formatTime(startedAt)} />
      <Measurement label={t('tracks.figures.endTime')} value={formatTime(endedAt)} />
      <Measurement label={t('tracks.figures.duration')} value={formatElapsedTime(durationMs)} />
    </MeasurementGrid>
  )
}
