import { SECOND_MS } from '@widepath/domain'

import { buildPosition } from './trackFixtures'
import {
  selectRecording,
  selectTrackById,
  selectTrackIds,
  startRecording,
  stopRecording
} from '../../../src/store/tracks'
import { createTestStore, restartTestStore } from '../createTestStore'

export const LOCATION_GRANTED = { permissions: { location: 'granted' } }

const STEP_M = 10

async function waitForTracks(app) {
  await jest.advanceTimersByTimeAsync(0)
  return app
}

export const createTrackStore = options => createTestStore({ ...LOCATION_GRANTED, ...options }).then(waitForTracks)
export const restartTrackStore = app => restartTestStore(app, LOCATION_GRANTED).then(waitForTracks)

export async function createRecordingStore() {
  const app = await createTrackStore()
  await app.store.dispatch(startRecording())
  return app
}

/** Emits one fix a second, the first `startM` north of the origin and each further one 10 m north of the last. */
export async function moveNorth({ services }, { fixCount, startM = 0 }) {
  for (let index = 0; index < fixCount; index++) {
    await jest.advanceTimersByTimeAsync(SECOND_MS)
    services.location.emitFix({ ...buildPosition(startM + index * STEP_M), altitudeM: 100 + index, speedKmh: 36 })
  }
  // Otherwise the fake reports the last position again when the next watch starts.
  services.location.emitFix({ ...buildPosition(0), accuracyM: null })
}

export const getRecordingTrack = ({ store }) => selectRecording(store.getState()).track

export function getSavedTracks({ store }) {
  return selectTrackIds(store.getState()).map(trackId => selectTrackById(store.getState(), trackId))
}

export async function finishTrack(app, name = 'Ridge loop') {
  const { id } = getRecordingTrack(app)
  await app.store.dispatch(stopRecording(name))
  return id
}

/** Records and saves a track of `fixCount` points. Resolves with its id. */
export async function recordTrack(app, { name, fixCount }) {
  await app.store.dispatch(startRecording())
  await moveNorth(app, { fixCount })
  return finishTrack(app, name)
}
