import { createAction } from '@reduxjs/toolkit'
import { mergePacketIntoStations } from '@widepath/domain'

import { mergeStationCopies } from './mergeStationCopies'

/** Merges stations from the server or the offline cache. */
export const receiveStations = createAction('stations/receiveStations')
/** `{ packet, receivedAt }` of an RF packet that passed the duplicate filter. */
export const acceptRfPacket = createAction('stations/acceptRfPacket')
export const removeStations = createAction('stations/removeStations')

// Unlike an object, a Map accepts any object name as a key.
function createCollection(stations) {
  return { stations, indexById: new Map(stations.map((station, index) => [station.id, index])) }
}

export function findStation({ stations, indexById }, stationId) {
  return indexById.has(stationId) ? stations[indexById.get(stationId)] : undefined
}

/** Stores `mergeStation(knownStation, station)` for each of `receivedStations`. */
function upsertStations(collection, receivedStations, mergeStation) {
  const stations = collection.stations.slice()
  // Copying a Map costs far more than copying an array, and most batches only replace stations.
  const hasNewId = receivedStations.some(station => !collection.indexById.has(station.id))
  const indexById = hasNewId ? new Map(collection.indexById) : collection.indexById
  for (const station of receivedStations) {
    if (!indexById.has(station.id)) indexById.set(station.id, stations.length)
    const index = indexById.get(station.id)
    stations[index] = mergeStation(stations[index], station)
  }
  return { stations, indexById }
}

function mergeRfPacket(collection, { packet, receivedAt }) {
  const reception = { receivedAt, source: 'rf' }
  const [station, ...describedStations] = mergePacketIntoStations(id => findStation(collection, id), packet, reception)
  const mergedStations = [{ ...station, rfHeardAt: receivedAt }, ...describedStations]
  return upsertStations(collection, mergedStations, (_knownStation, mergedStation) => mergedStation)
}

function omitStations({ stations }, stationIds) {
  const omittedIds = new Set(stationIds)
  return createCollection(stations.filter(station => !omittedIds.has(station.id)))
}

/** Keeps the stations in order of arrival. It avoids Immer, whose drafting and freezing cost more than the update. */
export function reduceStationCollection(collection = createCollection([]), { type, payload }) {
  switch (type) {
    case receiveStations.type:
      return payload.length > 0 ? upsertStations(collection, payload, mergeStationCopies) : collection
    case removeStations.type:
      return payload.length > 0 ? omitStations(collection, payload) : collection
    case acceptRfPacket.type:
      return mergeRfPacket(collection, payload)
    default:
      return collection
  }
}
