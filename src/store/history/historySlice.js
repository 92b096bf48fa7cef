import { createSlice, original } from '@reduxjs/toolkit'

import {
  addRfPackets,
  appendOlderPackets,
  createLog,
  mergeNewestPackets,
  mergeRfPackets,
  truncateLog
} from './packetLog'

export const MAX_RF_PACKET_COUNT = 2000

// A closed log is retained, so that reopening it works offline and reads only the newer packets.
const MAX_CLOSED_LOG_COUNT = 30
const MAX_CLOSED_LOG_PACKET_COUNT = 500

// Immer would create a draft of every packet that `getNextLog` reads.
function updateLog(state, logKey, getNextLog) {
  const log = original(state).logByKey[logKey]
  if (log) state.logByKey[logKey] = getNextLog(log)
}

export const historySlice = createSlice({
  name: 'history',
  // `consumers` has one `{ kind, stationId }` for each acquisition. `closedKeys` starts with the latest closed log.
  initialState: { consumers: [], logByKey: {}, closedKeys: [], rfPackets: [], retryCount: 0 },
  reducers: {
    acquireLog(state, { payload: consumer }) {
      state.consumers.push(consumer)
    },
    releaseLog(state, { payload: { kind, stationId } }) {
      const index = state.consumers.findIndex(consumer => consumer.kind === kind && consumer.stationId === stationId)
      if (index >= 0) state.consumers.splice(index, 1)
    },
    /** Reopens every packet listener now, without waiting for its backoff delay. */
    retryHistory(state) {
      state.retryCount += 1
    },
    openLog(state, { payload: { logKey, ...scope } }) {
      const { logByKey, rfPackets } = original(state)
      state.logByKey[logKey] = createLog(scope, logByKey[logKey], rfPackets)
      state.closedKeys = state.closedKeys.filter(closedKey => closedKey !== logKey)
    },
    closeLog(state, { payload: logKey }) {
      updateLog(state, logKey, log => truncateLog(log, MAX_CLOSED_LOG_PACKET_COUNT))
      state.closedKeys.unshift(logKey)
      for (const evictedKey of state.closedKeys.splice(MAX_CLOSED_LOG_COUNT)) delete state.logByKey[evictedKey]
    },
    receiveNewestPackets(state, { payload: { logKey, ...result } }) {
      updateLog(state, logKey, log => ({
        ...mergeNewestPackets(log, result),
        loadStatus: 'loaded',
        // The server is reachable again, so a failed page can be requested again.
        pageStatus: log.pageStatus === 'failed' ? 'idle' : log.pageStatus
      }))
    },
    reportListenerFailure(state, { payload: logKey }) {
      updateLog(state, logKey, log => ({ ...log, loadStatus: 'failed' }))
    },
    receiveOlderPackets(state, { payload: { logKey, ...page } }) {
      updateLog(state, logKey, log => ({ ...appendOlderPackets(log, page), pageStatus: 'idle' }))
    },
    setPageStatus(state, { payload: { logKey, pageStatus } }) {
      updateLog(state, logKey, log => ({ ...log, pageStatus }))
    },
    receiveRfPackets(state, { payload: packets }) {
      const { logByKey, rfPackets } = original(state)
      state.rfPackets = mergeRfPackets(rfPackets, packets, MAX_RF_PACKET_COUNT)
      for (const logKey of Object.keys(logByKey)) updateLog(state, logKey, log => addRfPackets(log, packets))
    }
  }
})

const { acquireLog, releaseLog } = historySlice.actions

export const {
  retryHistory,
  openLog,
  closeLog,
  receiveNewestPackets,
  reportListenerFailure,
  receiveOlderPackets,
  setPageStatus,
  receiveRfPackets
} = historySlice.actions

/** A station's history or trail is live from an acquisition until its release. */
export const acquireHistory = stationId => acquireLog({ kind: 'history', stationId })
export const releaseHistory = stationId => releaseLog({ kind: 'history', stationId })
export const acquireTrail = stationId => acquireLog({ kind: 'trail', stationId })
export const releaseTrail = stationId => releaseLog({ kind: 'trail', stationId })
