import { createAction, createEntityAdapter, createSlice, freeze } from '@reduxjs/toolkit'

import { selectPlanLimits } from '../premium'

export const compareNewestFirst = (first, second) => second.startedAt - first.startedAt

const savedTracksAdapter = createEntityAdapter({ sortComparer: compareNewestFirst })

export const tracksSlice = createSlice({
  name: 'tracks',
  initialState: { loadStatus: 'loading', saved: savedTracksAdapter.getInitialState(), recording: null },
  reducers: {
    setTracksLoadStatus(state, { payload: loadStatus }) {
      state.loadStatus = loadStatus
    },
    setRecording(state, { payload: recording }) {
      // Immer does not traverse a frozen object, and this one is replaced on every fix.
      state.recording = freeze(recording)
    },
    dismissRecovery(state) {
      if (state.recording) state.recording.interruptedAt = null
    },
    setSavedTrack(state, { payload: track }) {
      savedTracksAdapter.setOne(state.saved, track)
      if (state.recording?.track.id === track.id) state.recording = null
    },
    addSavedTracks(state, { payload: tracks }) {
      savedTracksAdapter.addMany(state.saved, tracks)
    },
    removeSavedTrack(state, { payload: trackId }) {
      savedTracksAdapter.removeOne(state.saved, trackId)
    }
  }
})

export const { setTracksLoadStatus, setRecording, dismissRecovery, setSavedTrack, addSavedTracks, removeSavedTrack } =
  tracksSlice.actions

/** The plain action that runs the `startRecording` thunk, for the Paywall to dispatch after a purchase. */
export const requestRecording = createAction('tracks/requestRecording')

/** Finished tracks, newest first. */
export const {
  selectIds: selectTrackIds,
  selectById: selectTrackById,
  selectTotal: selectTrackCount
} = savedTracksAdapter.getSelectors(state => state.tracks.saved)

/** 'loading', 'loaded', or 'failed' if at least one track is unreadable. */
export const selectTracksLoadStatus = state => state.tracks.loadStatus
export const selectIsAtTrackLimit = state => selectTrackCount(state) >= selectPlanLimits(state).maxTrackCount

/** The unfinished track and its working state (see recording.js), or null. */
export const selectRecording = state => state.tracks.recording
export const selectHasRecording = state => state.tracks.recording !== null
export const selectIsRecording = state => state.tracks.recording?.track.state === 'recording'
