import { getBearingDeg, getDistanceM } from '../../tools/geodesy'
import { isAirborne } from '../../tools/isAirborne'
import { isStationMoving } from '../../tools/isStationMoving'
import { getSymbol } from '../symbols'

// A smaller rate is level flight.
const MIN_CLIMB_RATE_MPS = 0.3

export function joinDetails(details) {
  return details.filter(Boolean).join(' · ')
}

function formatOptionalMeasurement(quantity, value, formatters) {
  return value === null ? null : formatters.formatMeasurement(quantity, value)
}

function describeWind({ windSpeedKmh, windDirDeg }, { t, formatters }) {
  const measurement = formatOptionalMeasurement('speedKmh', windSpeedKmh, formatters)
  if (!windSpeedKmh || windDirDeg === null) return measurement
  return t('station.withDirection', { measurement, direction: formatters.formatCompassPoint(windDirDeg) })
}

export function describeWeather(weather, context) {
  return joinDetails([
    formatOptionalMeasurement('tempC', weather.tempC, context.formatters),
    describeWind(weather, context),
    formatOptionalMeasurement('pressureHpa', weather.pressureHpa, context.formatters)
  ])
}

function describeFlight({ altitudeM, climbRateMps }, { t, formatters }) {
  const altitude = formatters.formatMeasurement('altitudeM', altitudeM)
  if (Math.abs(climbRateMps ?? 0) < MIN_CLIMB_RATE_MPS) return altitude
  const rate = formatters.formatMeasurement('climbRateMps', Math.abs(climbRateMps))
  return joinDetails([altitude, climbRateMps > 0 ? t('station.climbing', { rate }) : t('station.descending', { rate })])
}

function describeLatestReport(station, context) {
  if (station.isKilled) return context.t('station.killed')
  if (station.weather && !isStationMoving(station)) return describeWeather(station.weather, context)
  if (isAirborne(station) && station.altitudeM !== null) return describeFlight(station, context)
  const speed = isStationMoving(station) && context.formatters.formatMeasurement('speedKmh', station.speedKmh)
  return joinDetails([speed, station.comment ?? station.statusText])
}

/** Returns the name of the station's symbol, such as "Weather station". */
export function getStationKindName({ lat, symbolTable, symbolCode }, t) {
  return lat === null ? t('station.withoutPosition') : t(getSymbol(symbolTable, symbolCode).nameKey)
}

/** Returns one line about what the station reports, such as "86 km/h · Northbound". `context` is `{ t, formatters }`. */
export function describeStation(station, context) {
  return describeLatestReport(station, context) || getStationKindName(station, context.t)
}

/** Returns `{ distanceM, bearingDeg }` from the user to the station, or null if either position is unknown. */
export function getRelativePosition(userPosition, station) {
  if (!userPosition || station.lat === null) return null
  return { distanceM: getDistanceM(userPosition, station), bearingDeg: getBearingDeg(userPosition, station) }
}

/** "8.9 km SSE" */
export function describeRelativePosition({ distanceM, bearingDeg }, { t, formatters }) {
  return t('station.withDirection', {
    measurement: formatters.formatMeasurement('distanceM', distanceM),
    direction: formatters.formatCompassPoint(bearingDeg)
  })
}
