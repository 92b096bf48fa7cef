import { SECOND_MS } from '@widepath/domain'

import { acquireBackgroundService, releaseBackgroundService } from '../background'
import { scheduleDeadline, subscribeWhile } from '../effects'
import { acquireLocation, receiveFix, releaseLocation } from '../location'
import { startEffects } from '../runtime'
import { loadTracks } from './actions/loadTracks'
import { recordFix, saveCheckpoint, startRecording } from './actions/recordingActions'
import { requestRecording, selectIsRecording, selectRecording } from './tracksSlice'

// A kill may lose at most 10 s, including the duration of the write.
const CHECKPOINT_INTERVAL_MS = 5 * SECOND_MS

const selectCheckpointAt = state =>
  selectIsRecording(state) ? selectRecording(state).track.lastActiveAt + CHECKPOINT_INTERVAL_MS : null

function acquireDeviceServices({ dispatch }) {
  dispatch(acquireLocation('track'))
  dispatch(acquireBackgroundService('track'))
  return () => {
    dispatch(releaseLocation('track'))
    dispatch(releaseBackgroundService('track'))
  }
}

export function registerTracksListeners(startListening) {
  startListening({ actionCreator: startEffects, effect: (_action, { dispatch }) => dispatch(loadTracks()) })
  startListening({ actionCreator: requestRecording, effect: (_action, { dispatch }) => dispatch(startRecording()) })
  startListening({ actionCreator: receiveFix, effect: ({ payload: fix }, { dispatch }) => dispatch(recordFix(fix)) })
  subscribeWhile(startListening, { selectIsActive: selectIsRecording, subscribe: acquireDeviceServices })
  scheduleDeadline(startListening, {
    selectDeadlineAt: selectCheckpointAt,
    onDeadline: ({ dispatch }) => dispatch(saveCheckpoint()),
    isDueOnClockRollback: true
  })
}
