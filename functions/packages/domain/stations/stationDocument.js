import { createStation } from './station.js'
import { getStationQueryKeys } from './stationKeys.js'

const STATION_FIELDS = Object.keys(createStation(''))
const TIME_FIELDS = ['lastHeardAt', 'positionAt', 'statusAt', 'weatherAt', 'telemetryAt']

/** Returns the fields of the station's Firestore document. Null ones are omitted, since every phone decodes each. */
export function serializeStation(station) {
  const fields = getStationQueryKeys(station)
  for (const name of STATION_FIELDS) {
    if (station[name] !== null) fields[name] = station[name]
  }
  for (const name of TIME_FIELDS) {
    if (station[name] !== null) fields[name] = new Date(station[name])
  }
  // Firestore refuses nested arrays, which the definition's coefficients are.
  fields.telemetryDefinition &&= JSON.stringify(fields.telemetryDefinition)
  return fields
}

export function deserializeStation(fields) {
  const station = createStation(fields.id)
  for (const name of STATION_FIELDS) station[name] = fields[name] ?? station[name]
  for (const name of TIME_FIELDS) station[name] = fields[name]?.toMillis() ?? null
  station.telemetryDefinition &&= JSON.parse(station.telemetryDefinition)
  return station
}
