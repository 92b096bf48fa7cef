import { DAY_MS, HOUR_MS } from '../durations.js'

export const STATION_FADE_AGE_MS = 2 * HOUR_MS
export const STATION_EXPIRY_AGE_MS = DAY_MS

/** Returns a station of which nothing is known yet. It lists every field of a station. */
export function createStation(id) {
  return {
    id,
    lastHeardAt: null,
    source: null,
    path: '',
    lat: null,
    lon: null,
    symbolTable: null,
    symbolCode: null,
    speedKmh: null,
    courseDeg: null,
    altitudeM: null,
    ambiguityDigitCount: 0,
    climbRateMps: null,
    positionAt: null,
    recentPositions: [],
    comment: null,
    ownerCallsign: null,
    isKilled: false,
    statusText: null,
    statusAt: null,
    weather: null,
    weatherAt: null,
    telemetry: null,
    telemetryAt: null,
    telemetryDefinition: null
  }
}

/** Returns whether the station has a marker, whatever its age. */
export function isPlottable(station) {
  return station.lat !== null && !station.isKilled
}

export function isWeatherStation(station) {
  return station.weather !== null
}
