import { HOUR_MS } from '@widepath/domain'

import { saveRecording } from './recordingActions'
import { saveTrack } from './savedTrackActions'
import { i18n } from '../../../i18n'
import { showNotice } from '../../notices'
import { requestRoute } from '../../runtime'
import { selectLanguage } from '../../settings'
import { finishRecording, startSegment } from '../recording'
import { rebuildTrack, replayRecording } from '../replayRecording'
import { listChunkCounts, readSummary } from '../trackRecords'
import {
  addSavedTracks,
  compareNewestFirst,
  selectHasRecording,
  selectRecording,
  setTracksLoadStatus
} from '../tracksSlice'

// After a longer interruption the trip is probably over, and the track must not gain the user's current position.
const MAX_AUTO_RESUME_GAP_MS = HOUR_MS

const VIEW_BUTTON = {
  labelKey: 'tracks.recovery.view',
  action: requestRoute({ name: 'Tabs', params: { screen: 'Tracks' } })
}

const recoverInterruptedRecording = pausedRecording => dispatch => {
  const now = Date.now()
  const recording = { ...pausedRecording, interruptedAt: pausedRecording.track.lastActiveAt }
  const isResumed = now - recording.interruptedAt <= MAX_AUTO_RESUME_GAP_MS
  if (!isResumed) dispatch(showNotice({ messageKey: 'tracks.recovery.notice', button: VIEW_BUTTON }))
  return dispatch(saveRecording(isResumed ? startSegment(recording, now) : recording))
}

const restoreUnfinishedTrack =
  track =>
  async (dispatch, getState, { storage }) => {
    const recording = await replayRecording(storage, track)
    // There is a second unfinished track if one was started while the other was unreadable.
    if (selectHasRecording(getState())) await dispatch(saveTrack(finishRecording(recording).track))
    else if (track.state === 'paused') await dispatch(saveRecording(recording))
    else await dispatch(recoverInterruptedRecording(recording))
  }

/** Resolves with every stored track, and null for each unreadable one. A lost summary gets the name `fallbackName`. */
async function readTracks(storage, fallbackName) {
  const chunkCountById = await listChunkCounts(storage)
  const readTrack = async ([id, chunkCount]) => {
    const summary = await readSummary(storage, id)
    return summary ? { ...summary, chunkCount } : rebuildTrack(storage, { id, name: fallbackName, chunkCount })
  }
  return Promise.all(Array.from(chunkCountById, readTrack))
}

/** Loads the saved tracks and restores an unfinished one. A repeated call adds those that were unreadable before. */
export const loadTracks =
  () =>
  async (dispatch, getState, { storage }) => {
    dispatch(setTracksLoadStatus('loading'))
    const t = i18n.getFixedT(selectLanguage(getState()))
    const recordingTrackId = selectRecording(getState())?.track.id
    const results = await readTracks(storage, t('tracks.defaultNames.recovered')).catch(() => null)
    if (!results) {
      dispatch(setTracksLoadStatus('failed'))
      return
    }

    const tracks = results.filter(track => track && track.id !== recordingTrackId).sort(compareNewestFirst)
    dispatch(addSavedTracks(tracks.filter(track => track.state === 'done')))
    for (const track of tracks) {
      if (track.state !== 'done') await dispatch(restoreUnfinishedTrack(track))
    }
    dispatch(setTracksLoadStatus(results.includes(null) ? 'failed' : 'loaded'))
  }
