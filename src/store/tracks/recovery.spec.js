import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@widepath/domain'

import { exportTrack, loadTracks, pauseRecording, selectRecording, selectTracksLoadStatus, startRecording } from '.'
import { createFakeStorage } from '../../../dev/fakes/device/storage'
import { countSegmentPoints } from '../../../test/support/tracks/parseGpx'
import {
  createRecordingStore,
  createTrackStore,
  finishTrack,
  getRecordingTrack,
  getSavedTracks,
  moveNorth,
  restartTrackStore
} from '../../../test/support/tracks/trackStore'
import { selectNotice } from '../notices'

async function recordFixes(fixCount) {
  const app = await createRecordingStore()
  await moveNorth(app, { fixCount })
  return { ...app, trackId: getRecordingTrack(app).id }
}

function restartAfter(app, gapMs) {
  jest.setSystemTime(Date.now() + gapMs)
  return restartTrackStore(app)
}

async function restartWithTransientReadFailure(app) {
  const storage = createFakeStorage(app.services.storage.valueByKey)
  storage.isReadFailing = true
  const restartedApp = await createTrackStore({ services: { storage } })
  storage.isReadFailing = false
  return restartedApp
}

describe('a recording after a kill', () => {
  it.each([9, 14, 199, 200, 204])('lacks at most the last 5 of %i seconds', async fixCount => {
    const app = await restartTrackStore(await recordFixes(fixCount))

    const { statistics, durationMs } = getRecordingTrack(app)
    expect(statistics.pointCount).toBeGreaterThanOrEqual(fixCount - 5)
    expect(durationMs).toBeGreaterThanOrEqual((fixCount - 5) * SECOND_MS)
  })

  it('adds neither distance nor duration across the gap', async () => {
    const app = await restartAfter(await recordFixes(10), 20 * MINUTE_MS)

    await moveNorth(app, { fixCount: 3, startM: 2000 })
    await finishTrack(app)

    expect(getSavedTracks(app)).toMatchObject([{ durationMs: 13_000, statistics: { distanceM: expect.closeTo(100) } }])
  })

  it('continues in a new segment', async () => {
    const app = await restartAfter(await recordFixes(10), 20 * MINUTE_MS)
    await moveNorth(app, { fixCount: 3, startM: 2000 })

    await app.store.dispatch(exportTrack(await finishTrack(app)))

    expect(countSegmentPoints(app.services.files.sharedFiles[0].text)).toEqual([9, 3])
  })

  it('restores the live line', async () => {
    const { store } = await restartTrackStore(await recordFixes(5))

    expect(selectRecording(store.getState()).outline.points.map(point => point.distanceM)).toEqual([0, 10, 20, 30])
  })

  it('is paused, with a notice, after more than an hour', async () => {
    const app = await restartAfter(await recordFixes(10), 61 * MINUTE_MS)

    expect(getRecordingTrack(app).state).toBe('paused')
    expect(selectNotice(app.store.getState()).messageKey).toBe('tracks.recovery.notice')
  })

  it('ends at the time of the kill if it is saved without resuming', async () => {
    const app = await restartAfter(await recordFixes(10), 9 * HOUR_MS)

    await finishTrack(app)

    expect(getSavedTracks(app)[0].endedAt).toBe(Date.parse('2027-01-08T12:00:10Z'))
  })

  it('stays paused, with every point, if the user had paused it', async () => {
    const app = await recordFixes(7)
    await app.store.dispatch(pauseRecording())

    expect(getRecordingTrack(await restartTrackStore(app))).toMatchObject({
      state: 'paused',
      statistics: { pointCount: 7 }
    })
  })

  it('includes a chunk that was written without its summary', async () => {
    const app = await recordFixes(0)
    const summaryKey = `track:${app.trackId}:summary`
    const initialSummary = app.services.storage.valueByKey.get(summaryKey)
    await moveNorth(app, { fixCount: 5 })
    app.services.storage.valueByKey.set(summaryKey, initialSummary)

    expect(getRecordingTrack(await restartTrackStore(app)).statistics).toMatchObject({ pointCount: 4, distanceM: 30 })
  })

  it('keeps its distance if the last chunk is corrupt', async () => {
    const app = await recordFixes(10)
    app.services.storage.valueByKey.set(`track:${app.trackId}:0`, '{')

    expect(getRecordingTrack(await restartTrackStore(app)).statistics.distanceM).toBeCloseTo(80)
  })

  it('includes the points recorded after the clock was set back', async () => {
    const app = await recordFixes(4)
    jest.setSystemTime(Date.now() - HOUR_MS)
    await moveNorth(app, { fixCount: 11, startM: 40 })

    expect(getRecordingTrack(await restartTrackStore(app)).statistics.pointCount).toBe(14)
  })

  it('includes the points recorded during a temporary write failure', async () => {
    const app = await createRecordingStore()
    app.services.storage.isWriteFailing = true
    await moveNorth(app, { fixCount: 210 })
    app.services.storage.isWriteFailing = false
    await jest.advanceTimersByTimeAsync(5 * SECOND_MS)

    const restartedApp = await restartTrackStore(app)
    await restartedApp.store.dispatch(exportTrack(await finishTrack(restartedApp)))

    expect(countSegmentPoints(restartedApp.services.files.sharedFiles[0].text)).toEqual([210])
  })
})

describe('loadTracks', () => {
  it('rebuilds a track whose summary is corrupt from its chunks', async () => {
    const app = await recordFixes(11)
    await finishTrack(app)
    app.services.storage.valueByKey.set(`track:${app.trackId}:summary`, '{')

    expect(getSavedTracks(await restartTrackStore(app))).toMatchObject([
      { name: 'Recovered track', durationMs: 10_000, statistics: { pointCount: 11, distanceM: 100 } }
    ])
  })

  it('fails if a track is unreadable', async () => {
    const { store } = await restartWithTransientReadFailure(await recordFixes(5))

    expect(selectTracksLoadStatus(store.getState())).toBe('failed')
  })

  it('fails if the keys cannot be listed', async () => {
    const { store, services } = await createTrackStore()
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValue(new Error('Simulated failure'))

    await store.dispatch(loadTracks())

    expect(selectTracksLoadStatus(store.getState())).toBe('failed')
  })

  it('saves an unfinished track that becomes readable during another recording', async () => {
    const app = await restartWithTransientReadFailure(await recordFixes(5))
    await app.store.dispatch(startRecording())
    await moveNorth(app, { fixCount: 2 })

    await app.store.dispatch(loadTracks())

    expect(getSavedTracks(app)).toMatchObject([{ statistics: { pointCount: 4 } }])
    expect(getRecordingTrack(app).statistics.pointCount).toBe(2)
  })
})
