import { createSlice } from '@reduxjs/toolkit'

// Smaller differences are network latency, not clock drift.
const MIN_CLOCK_OFFSET_CHANGE_MS = 3000

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isNetworkConnected: true, serverStatus: 'connecting', heartbeatAt: null, clockOffsetMs: 0 },
  reducers: {
    setIsNetworkConnected(state, { payload: isNetworkConnected }) {
      state.isNetworkConnected = isNetworkConnected
    },
    setServerStatus(state, { payload: serverStatus }) {
      state.serverStatus = serverStatus
    },
    receiveHeartbeat(state, { payload: { updatedAt, isFeedConnected } }) {
      state.serverStatus = isFeedConnected ? 'online' : 'delayed'
      state.heartbeatAt = updatedAt
    },
    updateClockOffset(state, { payload: clockOffsetMs }) {
      if (Math.abs(clockOffsetMs - state.clockOffsetMs) >= MIN_CLOCK_OFFSET_CHANGE_MS) {
        state.clockOffsetMs = clockOffsetMs
      }
    }
  }
})

export const { setIsNetworkConnected, setServerStatus, receiveHeartbeat, updateClockOffset } = connectionSlice.actions

/** 'connecting', 'online', 'delayed' (Firestore is reachable but the relay has no feed) or 'offline'. */
export const selectConnectionStatus = ({ connection }) =>
  connection.isNetworkConnected ? connection.serverStatus : 'offline'

export const selectIsOffline = state => selectConnectionStatus(state) === 'offline'
export const selectIsServerReachable = state => ['online', 'delayed'].includes(selectConnectionStatus(state))
export const selectIsNetworkConnected = state => state.connection.isNetworkConnected

/** The server's clock minus the phone's clock. */
export const selectClockOffsetMs = state => state.connection.clockOffsetMs

export const getServerNow = state => Date.now() + selectClockOffsetMs(state)
