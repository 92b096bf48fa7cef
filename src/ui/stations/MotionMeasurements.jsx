import { useTranslation } from 'react-i18next'

import { MeasurementList } from './MeasurementList'
import { isAirborne } from '../../tools/isAirborne'
import { useFormatters } from '../hooks/useFormatters'

function buildMeasurements(station, t, { getMeasurement, formatNumber, formatCompassPoint }) {
  const { speedKmh, courseDeg, altitudeM, climbRateMps } = station
  const measurements = []
  if (speedKmh !== null) measurements.push({ label: t('station.speed'), ...getMeasurement('speedKmh', speedKmh) })
  if (courseDeg !== null) {
    const value = `${formatNumber(courseDeg)}°`
    measurements.push({ label: t('station.course'), value, unit: formatCompassPoint(courseDeg) })
  }
  if (altitudeM !== null) measurements.push({ label: t('station.altitude'), ...getMeasurement('altitudeM', altitudeM) })
  if (climbRateMps !== null && isAirborne(station)) {
    const label = climbRateMps < 0 ? t('station.descentRate') : t('station.climbRate')
    measurements.push({ label, ...getMeasurement('climbRateMps', Math.abs(climbRateMps)) })
  }
  return measurements
}

/** Speed, course, altitude and climb rate, as far as the station reports them. */
export function MotionMeasurements({ station }) {
  const { t } = useTranslation()
  const formatters = useFormatters()
  return <MeasurementList measurements={buildMeasurements(station, t, formatters)} />
}
