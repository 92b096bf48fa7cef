import { createSlice } from '@reduxjs/toolkit'

import { getDistanceM } from '../../tools/geodesy'
import { selectHasLocationPermission } from '../permissions'

const MIN_POSITION_CHANGE_M = 20

export const locationSlice = createSlice({
  name: 'location',
  initialState: { consumerIds: [], fix: null, position: null, errorCode: null },
  reducers: {
    /** The GPS runs while at least one consumer holds it and the permission is granted. */
    acquireLocation(state, { payload: consumerId }) {
      if (!state.consumerIds.includes(consumerId)) state.consumerIds.push(consumerId)
    },
    releaseLocation(state, { payload: consumerId }) {
      state.consumerIds = state.consumerIds.filter(id => id !== consumerId)
    },
    receiveFix(state, { payload: fix }) {
      state.fix = fix
      state.errorCode = null
      if (!state.position || getDistanceM(state.position, fix) >= MIN_POSITION_CHANGE_M) {
        state.position = { lat: fix.lat, lon: fix.lon }
      }
    },
    receiveLocationError(state, { payload: errorCode }) {
      state.errorCode = errorCode
    }
  }
})

export const { acquireLocation, releaseLocation, receiveFix, receiveLocationError } = locationSlice.actions

/** The latest fix, of any age, or null. */
export const selectFix = state => (selectHasLocationPermission(state) ? state.location.fix : null)

/** The user's `{ lat, lon }` or null. It ignores GPS jitter, so that distances are not recomputed on every fix. */
export const selectUserPosition = state => (selectHasLocationPermission(state) ? state.location.position : null)

export const selectLocationErrorCode = state => state.location.errorCode

export const selectIsLocationActive = state =>
  state.location.consumerIds.length > 0 && selectHasLocationPermission(state)
