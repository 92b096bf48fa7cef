import { isPlottable, STATION_EXPIRY_AGE_MS, STATION_FADE_AGE_MS } from '@widepath/domain'

export function isStationExpired(station, now) {
  return now - station.lastHeardAt > STATION_EXPIRY_AGE_MS
}

export function isStationOnMap(station, now) {
  return isPlottable(station) && !isStationExpired(station, now)
}

/** Returns whether the station is drawn greyed: its last packet is old, or its only source is unreachable. */
export function isStationMuted(station, { now, isOffline }) {
  return now - station.lastHeardAt > STATION_FADE_AGE_MS || (isOffline && station.source !== 'rf')
}
