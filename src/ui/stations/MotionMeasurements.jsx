import { useTranslation } from 'react-i18next'

import { isAirborne } from '../../tools/isAirborne'
import { useFormatters } from '../hooks/useFormatters'
import { Measurement, MeasurementGrid } from '../Measurement'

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
  const measurements = buildMeasurements(station, t, useFormatters())
  if (measurements.length === 0) return null
  return (
    <MeasurementGrid>
      {measurements.map(measurement => (
        <Measurement key={measurement.label} {...measurement} />
      ))}
    </MeasurementGrid>
  )
}
