import { createSlice } from '@reduxjs/toolkit'

import { setIsForeground } from '../runtime'

export const backgroundSlice = createSlice({
  name: 'background',
  initialState: { consumers: { beacon: false, track: false, tnc: false }, hasStartFailure: false, restartCount: 0 },
  reducers: {
    /** The background service runs while at least one of 'beacon', 'track' and 'tnc' holds it. */
    acquireBackgroundService(state, { payload: consumer }) {
      state.consumers[consumer] = true
    },
    releaseBackgroundService(state, { payload: consumer }) {
      state.consumers[consumer] = false
    },
    setHasBackgroundFailure(state, { payload: hasStartFailure }) {
      state.hasStartFailure = hasStartFailure
    }
  },
  extraReducers: builder => {
    // Android refuses to start a foreground service from the background, so a failed start is repeated on resume.
    builder.addCase(setIsForeground, (state, { payload: isForeground }) => {
      if (isForeground && state.hasStartFailure) state.restartCount += 1
    })
  }
})

export const { acquireBackgroundService, releaseBackgroundService, setHasBackgroundFailure } = backgroundSlice.actions

export const selectHasBackgroundFailure = state => state.background.hasStartFailure
