import { createAction, createSlice, freeze, original } from '@reduxjs/toolkit'
import { getBackoffDelayMs, SECOND_MS } from '@widepath/domain'

export const MAX_MONITOR_ENTRY_COUNT = 500

// A TNC that is busy with another client accepts a connection and closes it immediately, which must not reset the backoff.
const MIN_STABLE_LINK_MS = 10 * SECOND_MS

const DISCONNECTED_LINK = {
  // 'disconnected', 'connecting' or 'connected'
  status: 'disconnected',
  errorCode: null,
  failureCount: 0,
  openedAt: null,
  reconnectAt: null
}

const ZERO_PACKET_COUNTS = { in: 0, out: 0 }

function startAttempt(state) {
  state.attemptId += 1
  state.link.status = 'connecting'
  state.link.reconnectAt = null
}

function startFirstAttempt(state) {
  state.link = { ...DISCONNECTED_LINK }
  startAttempt(state)
}

export const tncSlice = createSlice({
  name: 'tnc',
  initialState: {
    // `{ kind: 'ble', bleDeviceId, name }`, `{ kind: 'tcp', host, port }` or null
    config: null,
    autoConnect: true,
    rfPath: ['WIDE1-1', 'WIDE2-1'],
    attemptId: 0,
    link: DISCONNECTED_LINK,
    hasInterruptedWrite: false,
    packetCounts: ZERO_PACKET_COUNTS,
    lastHeardAt: null,
    // Newest first.
    monitorEntries: []
  },
  reducers: {
    /** Saves `config` as the TNC and connects to it. */
    connectTnc(state, { payload: config }) {
      state.config = config
      state.packetCounts = ZERO_PACKET_COUNTS
      state.lastHeardAt = null
      startFirstAttempt(state)
    },
    /** Connects to the saved TNC now and resets the backoff. */
    reconnectTnc: startFirstAttempt,
    /** Starts the next attempt after a failure. `errorCode` stays set until the attempt ends. */
    retryConnection: startAttempt,
    disconnectTnc(state) {
      state.link = DISCONNECTED_LINK
    },
    forgetTnc(state) {
      state.config = null
      state.link = DISCONNECTED_LINK
    },
    setAutoConnect(state, { payload: autoConnect }) {
      state.autoConnect = autoConnect
      if (!autoConnect) state.link.reconnectAt = null
      else if (state.config && state.link.status === 'disconnected') startFirstAttempt(state)
    },
    setRfPath(state, { payload: rfPath }) {
      state.rfPath = rfPath
    },
    reportLinkOpened(state, { payload: { openedAt } }) {
      Object.assign(state.link, { status: 'connected', errorCode: null, openedAt })
    },
    reportLinkClosed(state, { payload: { errorCode, closedAt } }) {
      const { openedAt, failureCount } = state.link
      const wasStable = openedAt !== null && closedAt - openedAt >= MIN_STABLE_LINK_MS
      const attemptIndex = wasStable ? 0 : failureCount
      const reconnectAt = state.autoConnect ? closedAt + getBackoffDelayMs(attemptIndex) : null
      state.link = { ...DISCONNECTED_LINK, errorCode, failureCount: attemptIndex + 1, reconnectAt }
    },
    reportWriteSuccess(state) {
      state.hasInterruptedWrite = false
      if (state.link.status === 'connected') state.link.errorCode = null
    },
    reportWriteFailure(state, { payload: errorCode }) {
      state.hasInterruptedWrite = true
      if (state.link.status === 'connected') state.link.errorCode = errorCode
    },
    /** `direction` is 'in' or 'out'. */
    logPacket(state, { payload: { direction, line, loggedAt } }) {
      // Immer would visit every entry of a draft or of an unfrozen array.
      const { monitorEntries } = original(state)
      const entry = { id: (monitorEntries[0]?.id ?? 0) + 1, direction, line, loggedAt }
      state.monitorEntries = freeze([entry].concat(monitorEntries.slice(0, MAX_MONITOR_ENTRY_COUNT - 1)))
      state.packetCounts[direction] += 1
      if (direction === 'in') state.lastHeardAt = loggedAt
    }
  }
})

export const {
  connectTnc,
  reconnectTnc,
  retryConnection,
  disconnectTnc,
  forgetTnc,
  setAutoConnect,
  setRfPath,
  reportLinkOpened,
  reportLinkClosed,
  reportWriteSuccess,
  reportWriteFailure,
  logPacket
} = tncSlice.actions

/** `{ packet, receivedAt }` for every frame heard, duplicates and own copies included, on the server's clock. */
export const receiveRfPacket = createAction('tnc/receiveRfPacket')

export const selectTncConfig = state => state.tnc.config
export const selectTncKind = state => state.tnc.config?.kind ?? null
export const selectTncLink = state => state.tnc.link
export const selectIsTncConnected = state => state.tnc.link.status === 'connected'
export const selectAutoConnect = state => state.tnc.autoConnect
export const selectRfPath = state => state.tnc.rfPath
export const selectPacketCounts = state => state.tnc.packetCounts
export const selectLastHeardAt = state => state.tnc.lastHeardAt
export const selectMonitorEntries = state => state.tnc.monitorEntries
