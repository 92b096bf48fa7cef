import { copyStation, createStation } from './station.js'
import { getStationQueryKeys } from './stationKeys.js'

const TIME_FIELDS = ['lastHeardAt', 'positionAt', 'statusAt', 'weatherAt', 'telemetryAt']

/** Returns the fields of the station's Firestore document. */
export function serializeStation(station) {
  const fields = Object.assign(copyStation(station), getStationQueryKeys(station))
  for (const name of TIME_FIELDS) fields[name] = station[name] === null ? null : new Date(station[name])
  // Firestore refuses nested arrays, which the definition's coefficients are.
  fields.telemetryDefinition = station.telemetryDefinition && JSON.stringify(station.telemetryDefinition)
  return fields
}

export function deserializeStation(fields) {
  const station = createStation(fields.id)
  for (const name of Object.keys(station)) station[name] = fields[name] ?? station[name]
  for (const name of TIME_FIELDS) station[name] = fields[name]?.toMillis() ?? null
  station.telemetryDefinition &&= JSON.parse(station.telemetryDefinition)
  return station
}
