import { SECOND_MS } from '@widepath/domain'
import { useTranslation } from 'react-i18next'

import { selectFix } from '../../../store/location'
import { getRecordingDurationMs } from '../../../store/tracks'
import { Measurement, MeasurementGrid, useFormatters, useNow } from '../../../ui'
import { TrackFigure } from '../../../ui/tracks'
import { useGpsStatus } from '../useGpsStatus'
import { useVisibleSelector } from '../useVisibleSelector'

const UNKNOWN_FIX = { speedKmh: null, altitudeM: null, accuracyM: null }
const STATUSES_WITH_CURRENT_FIX = ['good', 'weak', 'approximate']

export function LiveFigures({ track }) {
  const { t } = useTranslation()
  const { formatElapsedTime } = useFormatters()
  const durationMs = getRecordingDurationMs(track, useNow(SECOND_MS))
  const latestFix = useVisibleSelector(selectFix)
  const { status } = useGpsStatus()
  const fix = latestFix && STATUSES_WITH_CURRENT_FIX.includes(status) ? latestFix : UNKNOWN_FIX
  return (
    <MeasurementGrid>
      <TrackFigure label={t('tracks.figures.distance')} quantity="distanceM" value={track.statistics.distanceM} />
      <TrackFigure label={t('tracks.figures.speed')} quantity="speedKmh" value={fix.speedKmh} />
      <Measurement label={t('tracks.figures.duration')} value={formatElapsedTime(durationMs)} />
      <TrackFigure label={t('tracks.figures.altitude')} quantity="altitudeM" value={fix.altitudeM} />
      <TrackFigure label={t('tracks.figures.ascent')} quantity="altitudeM" value={track.statistics.ascentM} />
      <TrackFigure label={t('tracks.figures.accuracy')} quantity="distanceM" value={fix.accuracyM} />
    </MeasurementGrid>
  )
}
