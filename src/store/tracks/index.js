import { registerTracksListeners } from './tracksListeners'
import { tracksSlice } from './tracksSlice'

export * from './actions/exportTrack'
export * from './actions/loadTracks'
export { pauseRecording, resumeRecording, startRecording, stopRecording } from './actions/recordingActions'
export * from './actions/savedTrackActions'
export { getRecordingDurationMs } from './recording'
export * from './selectGpsStatus'
export * from './tracksSlice'

export const tracksDomain = { slice: tracksSlice, registerListeners: registerTracksListeners }
