import { nanoid } from '@reduxjs/toolkit'

import { requestPermission, selectHasLocationPermission } from '../../permissions'
import { openPaywall } from '../../premium'
import {
  advanceDuration,
  applyFix,
  createRecording,
  finishRecording,
  openNextChunk,
  startSegment,
  updateTrack
} from '../recording'
import { selectDefaultTrackName } from '../selectDefaultTrackName'
import { isChunkFull, writeRecording } from '../trackRecords'
import {
  requestRecording,
  selectHasRecording,
  selectIsAtTrackLimit,
  selectIsRecording,
  selectRecording,
  selectTracksLoadStatus,
  setRecording,
  setSavedTrack
} from '../tracksSlice'

export const saveRecording =
  recording =>
  (dispatch, _getState, { storage }) => {
    const whenWritten = writeRecording(storage, recording)
    dispatch(setRecording(isChunkFull(recording.openChunk) ? openNextChunk(recording) : recording))
    return whenWritten
  }

export const saveCheckpoint = () => (dispatch, getState) =>
  dispatch(saveRecording(advanceDuration(selectRecording(getState()), Date.now())))

export const recordFix = fix => (dispatch, getState) => {
  if (!selectIsRecording(getState())) return
  const now = Date.now()
  const recording = applyFix(selectRecording(getState()), fix, now)
  if (isChunkFull(recording.openChunk)) dispatch(saveRecording(advanceDuration(recording, now)))
  else dispatch(setRecording(recording))
}

/** Starts a track after obtaining the location permission. At the plan's limit it opens the Paywall instead. */
export const startRecording = () => async (dispatch, getState) => {
  if (selectIsAtTrackLimit(getState())) {
    dispatch(openPaywall({ reason: 'trackLimit', pendingAction: requestRecording() }))
    return
  }
  const hasPermission = selectHasLocationPermission(getState()) || (await dispatch(requestPermission('location')))
  const state = getState()
  if (!hasPermission || selectHasRecording(state) || selectTracksLoadStatus(state) === 'loading') return

  const startedAt = Date.now()
  const name = selectDefaultTrackName(state, startedAt)
  await dispatch(saveRecording(createRecording({ id: nanoid(), name, startedAt })))
}

export const pauseRecording = () => async (dispatch, getState) => {
  if (!selectIsRecording(getState())) return
  const recording = advanceDuration(selectRecording(getState()), Date.now())
  await dispatch(saveRecording({ ...updateTrack(recording, { state: 'paused' }), interruptedAt: null }))
}

export const resumeRecording = () => async (dispatch, getState) => {
  const recording = selectRecording(getState())
  if (recording?.track.state !== 'paused') return
  await dispatch(saveRecording({ ...startSegment(recording, Date.now()), interruptedAt: null }))
}

/** Ends the recording and adds it to the saved tracks as `name`. */
export const stopRecording =
  name =>
  async (dispatch, getState, { storage }) => {
    const recording = selectRecording(getState())
    if (!recording) return
    const finishedRecording = finishRecording(updateTrack(advanceDuration(recording, Date.now()), { name }))
    dispatch(setSavedTrack(finishedRecording.track))
    await writeRecording(storage, finishedRecording)
  }
