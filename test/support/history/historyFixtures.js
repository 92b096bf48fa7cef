import { MINUTE_MS } from '@widepath/domain'

import { acquireHistory, selectHistoryStatus, selectPackets } from '../../../src/store/history'

export const STATION_ID = 'Q2DEF-9'

export const buildStatusLine = text => `${STATION_ID}>APRS:>${text}`

/** Stores the status reports "0", "1"… on the server. Each is as many minutes old as its text says. */
export function storeStatusReports({ stationFeed }, reportCount) {
  for (let index = reportCount - 1; index >= 0; index--) {
    stationFeed.receiveLine(buildStatusLine(index), Date.now() - index * MINUTE_MS)
  }
}

export function openHistory(store, stationId = STATION_ID) {
  store.dispatch(acquireHistory(stationId))
  return jest.advanceTimersByTimeAsync(0)
}

export const getPackets = store => selectPackets(store.getState(), STATION_ID)
export const getStatusTexts = store => getPackets(store).map(packet => packet.raw.split(':>')[1])
export const getHistoryStatus = store => selectHistoryStatus(store.getState(), STATION_ID)
