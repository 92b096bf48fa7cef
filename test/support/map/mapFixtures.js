import { parsePacket } from '@widepath/aprs'
import { createStation } from '@widepath/domain'

import { acquireMap, setViewport, unlockCamera } from '../../../src/store/map'
import { BATCH_INTERVAL_MS } from '../../../src/store/stations/feedListeners'
import { receiveRfPacket } from '../../../src/store/tnc'

export const CENTER = { lat: 48.5, lon: 11.25 }
export const REGION_VIEWPORT = { center: CENTER, zoom: 9, bounds: { west: 11, south: 48.15, east: 11.5, north: 48.85 } }
export const COUNTRY_VIEWPORT = { center: CENTER, zoom: 5, bounds: { west: 7, south: 43, east: 15.5, north: 54 } }

/** Returns a house at CENTER that the internet has just reported, unless `fields` say otherwise. */
export function buildStation(fields) {
  const lastHeardAt = fields.lastHeardAt ?? Date.now()
  const defaults = { ...CENTER, symbolTable: '/', symbolCode: '-', source: 'internet', positionAt: lastHeardAt }
  return { ...createStation(fields.id), ...defaults, lastHeardAt, ...fields }
}

export function receiveRfLine(store, line) {
  store.dispatch(receiveRfPacket({ packet: parsePacket(line), receivedAt: Date.now() }))
}

export function waitForBatch() {
  return jest.advanceTimersByTimeAsync(BATCH_INTERVAL_MS)
}

/** Dispatches the actions of a gesture that moves the map to `viewport`. */
export function chooseViewport(store, viewport) {
  store.dispatch(unlockCamera())
  store.dispatch(setViewport(viewport))
}

export function openMap(store, viewport = REGION_VIEWPORT) {
  chooseViewport(store, viewport)
  store.dispatch(acquireMap())
  return waitForBatch()
}

export function setConnected(services, isConnected) {
  services.stationFeed.setOffline(!isConnected)
  services.network.setValue(isConnected)
}
