import { normalizeCallsign } from '@widepath/aprs'
import { geohashForLocation } from 'geofire-common'

const STATION_GEOHASH_LENGTH = 6

function escapeCharacter(character) {
  return `%${character.charCodeAt(0).toString(16).padStart(4, '0')}`
}

/** Firestore refuses an id that contains `/`, equals `.` or `..`, or matches `__*__`. An object name can do each. */
export function encodeDocumentId(stationId) {
  return stationId.replace(/[^A-Za-z0-9-]/g, escapeCharacter)
}

/** Returns the form in which station ids and typed prefixes are compared. */
export function getSearchKey(text) {
  return normalizeCallsign(text)
}

function getGeohashKey({ id, lat, lon }) {
  // The id makes the key unique, so that a range can be split between any two stations.
  return `${geohashForLocation([lat, lon], STATION_GEOHASH_LENGTH)}:${encodeDocumentId(id)}`
}

/** Returns the values by which a station is queried. A null value excludes the station from that query. */
export function getStationQueryKeys(station) {
  const searchKey = station.lastHeardAt === null ? null : getSearchKey(station.id)
  const hasCallsign = searchKey !== null && station.ownerCallsign === null
  return {
    geohashKey: station.lat === null ? null : getGeohashKey(station),
    searchKey,
    callsign: hasCallsign ? searchKey.split('-')[0] : null
  }
}
