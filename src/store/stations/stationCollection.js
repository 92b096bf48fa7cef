import { createAction } from '@reduxjs/toolkit'
import { mergePacketIntoStations } from '@widepath/domain'

import { mergeStationCopies } from './mergeStationCopies'

/** Merges stations from the server or the offline cache. */
export const receiveStations = createAction('stations/receiveStations')
/** `{ packet, receivedAt }` of an RF packet that passed the duplicate filter. */
export const acceptRfPacket = createAction('stations/acceptRfPacket')
export const removeStations = createAction('stations/removeStations')

function mergeStations(stationById, stations) {
  const nextStationById = new Map(stationById)
  for (const station of stations) {
    nextStationById.set(station.id, mergeStationCopies(nextStationById.get(station.id), station))
  }
  return nextStationById
}

function mergeRfPacket(stationById, { packet, receivedAt }) {
  const reception = { receivedAt, source: 'rf' }
  const [station, describedStation] = mergePacketIntoStations(id => stationById.get(id), packet, reception)
  const nextStationById = new Map(stationById).set(station.id, { ...station, rfHeardAt: receivedAt })
  return describedStation ? nextStationById.set(describedStation.id, describedStation) : nextStationById
}

function omitStations(stationById, stationIds) {
  const nextStationById = new Map(stationById)
  for (const stationId of stationIds) nextStationById.delete(stationId)
  return nextStationById
}

/**
 * Reduces a Map from id to station without Immer, whose drafting and freezing cost more than the update itself.
 * Unlike an object, a Map accepts any object name as a key and keeps insertion order for numeric names too.
 */
export function reduceStationCollection(stationById = new Map(), { type, payload }) {
  switch (type) {
    case receiveStations.type:
      return payload.length > 0 ? mergeStations(stationById, payload) : stationById
    case removeStations.type:
      return payload.length > 0 ? omitStations(stationById, payload) : stationById
    case acceptRfPacket.type:
      return mergeRfPacket(stationById, payload)
    default:
      return stationById
  }
}
