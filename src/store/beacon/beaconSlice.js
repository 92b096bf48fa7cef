import { createSlice } from '@reduxjs/toolkit'

import { INITIAL_MOTION } from '../../tools/smartBeaconing'

// After these failures the next attempt can succeed. A network without internet access causes 'statusUnknown'.
const TRANSIENT_FAILURE_REASONS = ['expired', 'networkUnreachable', 'rateLimited', 'statusUnknown']

export const beaconSlice = createSlice({
  name: 'beacon',
  initialState: {
    // `{ id, isApproximate, staleAt, status, failureReason }` of the beacon that was queued last.
    lastBeacon: null,
    // `{ isApproximate, sentAt, via, repeatedBy }` of the beacon that was transmitted last.
    lastSentBeacon: null,
    // `{ startedAt, courseDeg }` at the last queued or skipped beacon. While null, an automatic beacon is due.
    period: null,
    // No beacon is queued before this time.
    gapEndAt: 0,
    motion: INITIAL_MOTION,
    // Not null while a beacon waits for a fix.
    fixTimeoutAt: null,
    hasFixTimedOut: false
  },
  reducers: {
    startFixRequest(state, { payload: timeoutAt }) {
      state.fixTimeoutAt ??= timeoutAt
    },
    finishFixRequest(state, { payload: { hasTimedOut } }) {
      state.fixTimeoutAt = null
      state.hasFixTimedOut = hasTimedOut
    },
    setMotion(state, { payload: motion }) {
      state.motion = motion
    },
    setPeriod(state, { payload: period }) {
      state.period = period
    },
    recordQueuedBeacon(state, { payload: { id, isApproximate, staleAt, gapEndAt } }) {
      state.lastBeacon = { id, isApproximate, staleAt, status: 'queued', failureReason: null }
      state.gapEndAt = gapEndAt
    },
    recordSentBeacon(state, { payload: { sentAt, gapEndAt, via, repeatedBy } }) {
      if (state.lastBeacon.status !== 'sent') {
        Object.assign(state.lastBeacon, { status: 'sent', failureReason: null })
        state.lastSentBeacon = { isApproximate: state.lastBeacon.isApproximate, sentAt }
        state.gapEndAt = gapEndAt
      }
      Object.assign(state.lastSentBeacon, { via, repeatedBy })
    },
    recordFailedBeacon(state, { payload: { failureReason, gapEndAt } }) {
      if (state.lastBeacon.status !== 'queued') return
      Object.assign(state.lastBeacon, { status: 'failed', failureReason })
      state.gapEndAt = gapEndAt
      if (TRANSIENT_FAILURE_REASONS.includes(failureReason)) state.period = null
    },
    clearBeaconHistory(state) {
      Object.assign(state, { lastBeacon: null, lastSentBeacon: null, period: null })
    },
    clampBeaconTimes(state, { payload: { now, maxGapEndAt } }) {
      state.gapEndAt = Math.min(state.gapEndAt, maxGapEndAt)
      if (state.period) state.period.startedAt = Math.min(state.period.startedAt, now)
    }
  }
})

export const {
  startFixRequest,
  finishFixRequest,
  setMotion,
  setPeriod,
  recordQueuedBeacon,
  recordSentBeacon,
  recordFailedBeacon,
  clearBeaconHistory,
  clampBeaconTimes
} = beaconSlice.actions

export const selectLastBeacon = state => state.beacon.lastBeacon
export const selectLastSentBeacon = state => state.beacon.lastSentBeacon
export const selectIsBeaconQueued = state => state.beacon.lastBeacon?.status === 'queued'
export const selectPeriod = state => state.beacon.period
export const selectGapEndAt = state => state.beacon.gapEndAt
export const selectMotion = state => state.beacon.motion
export const selectFixTimeoutAt = state => state.beacon.fixTimeoutAt
export const selectIsWaitingForFix = state => state.beacon.fixTimeoutAt !== null
export const selectHasFixTimedOut = state => state.beacon.hasFixTimedOut
