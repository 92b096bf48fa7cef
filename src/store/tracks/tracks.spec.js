import { HOUR_MS, SECOND_MS } from '@widepath/domain'

import {
  deleteTrack,
  exportTrack,
  pauseRecording,
  renameTrack,
  resumeRecording,
  selectGpsStatus,
  selectHasRecording,
  startRecording
} from '.'
import { grantPremium } from '../../../dev/fakes/grantPremium'
import { countSegmentPoints } from '../../../test/support/tracks/parseGpx'
import { buildPosition } from '../../../test/support/tracks/trackFixtures'
import {
  createRecordingStore,
  createTrackStore,
  finishTrack,
  getRecordingTrack,
  getSavedTracks,
  moveNorth,
  recordTrack,
  restartTrackStore
} from '../../../test/support/tracks/trackStore'
import { acquireLocation } from '../location'
import { selectRequestedRoute } from '../runtime'

async function createStoreWithTracks(names) {
  const app = await createTrackStore()
  for (const name of names) await recordTrack(app, { name, fixCount: 1 })
  return app
}

async function createStoreWithTrack(fixCount) {
  const app = await createTrackStore()
  return { ...app, trackId: await recordTrack(app, { fixCount }) }
}

async function recordAcrossPause(app) {
  await moveNorth(app, { fixCount: 3 })
  await app.store.dispatch(pauseRecording())
  await jest.advanceTimersByTimeAsync(HOUR_MS)
  await app.store.dispatch(resumeRecording())
  await moveNorth(app, { fixCount: 2, startM: 5000 })
  return finishTrack(app)
}

describe('startRecording', () => {
  it('starts once the user grants the location permission', async () => {
    const app = await createTrackStore({ permissions: {} })

    await app.store.dispatch(startRecording())

    expect(getRecordingTrack(app).state).toBe('recording')
  })

  it('does not start without the location permission', async () => {
    const { store } = await createTrackStore({ permissions: { location: 'blocked' } })

    await store.dispatch(startRecording())

    expect(selectHasRecording(store.getState())).toBe(false)
  })

  it('does not replace a running recording', async () => {
    const app = await createRecordingStore()
    await moveNorth(app, { fixCount: 3 })

    await app.store.dispatch(startRecording())

    expect(getRecordingTrack(app).statistics.pointCount).toBe(3)
  })

  it('opens the Paywall instead of starting a fourth track', async () => {
    const { store } = await createStoreWithTracks(['First', 'Second', 'Third'])

    await store.dispatch(startRecording())

    expect(selectRequestedRoute(store.getState())).toMatchObject({ name: 'Paywall', params: { reason: 'trackLimit' } })
    expect(selectHasRecording(store.getState())).toBe(false)
  })

  it('saves a fourth track whose subscription expired during the recording', async () => {
    const app = await createStoreWithTracks(['First', 'Second', 'Third'])
    grantPremium(app, { expiresAt: Date.now() + SECOND_MS })

    await recordTrack(app, { name: 'Fourth', fixCount: 5 })

    expect(getSavedTracks(app).map(track => track.name)).toEqual(['Fourth', 'Third', 'Second', 'First'])
  })
})

describe('a recording', () => {
  it('runs the background service with location', async () => {
    const app = await createRecordingStore()

    await moveNorth(app, { fixCount: 1 })

    expect(app.services.background.runningOptions).toMatchObject({
      needsLocation: true,
      description: 'Recording a track'
    })
  })

  it('continues in the background', async () => {
    const app = await createRecordingStore()
    app.services.appState.setValue(false)

    await moveNorth(app, { fixCount: 11 })

    expect(getRecordingTrack(app).statistics.distanceM).toBeCloseTo(100)
  })

  it('releases the GPS and the background service when it ends', async () => {
    const { services } = await createStoreWithTrack(2)

    await jest.advanceTimersByTimeAsync(0)

    expect(services.location.getWatchCount()).toBe(0)
    expect(services.background.runningOptions).toBeNull()
  })

  it('ignores the fixes of another consumer while paused', async () => {
    const app = await createRecordingStore()
    app.store.dispatch(acquireLocation('map'))
    await app.store.dispatch(pauseRecording())

    await moveNorth(app, { fixCount: 3 })

    expect(getRecordingTrack(app).statistics.pointCount).toBe(0)
  })

  it('adds neither distance nor duration across a pause', async () => {
    const app = await createRecordingStore()

    await recordAcrossPause(app)

    expect(getSavedTracks(app)).toMatchObject([{ durationMs: 5000, statistics: { distanceM: expect.closeTo(30) } }])
  })
})

describe('selectGpsStatus', () => {
  it.each([
    { accuracyM: 5, ageSeconds: 1, expectedStatus: 'good' },
    { accuracyM: 80, ageSeconds: 1, expectedStatus: 'weak' },
    { accuracyM: 5, ageSeconds: 31, expectedStatus: 'waiting' },
    { accuracyM: 2000, ageSeconds: 300, expectedStatus: 'approximate' }
  ])(
    'is $expectedStatus $ageSeconds s after a fix of $accuracyM m',
    async ({ accuracyM, ageSeconds, expectedStatus }) => {
      const { store, services } = await createRecordingStore()

      services.location.emitFix({ ...buildPosition(0), accuracyM })

      expect(selectGpsStatus(store.getState(), Date.now() + ageSeconds * SECOND_MS)).toBe(expectedStatus)
    }
  )
})

describe('a saved track', () => {
  it('keeps its new name after a restart', async () => {
    const app = await createStoreWithTrack(2)
    await app.store.dispatch(renameTrack(app.trackId, 'Coast drive'))

    expect(getSavedTracks(await restartTrackStore(app))).toMatchObject([{ name: 'Coast drive' }])
  })

  it('leaves only the records of other tracks when it is deleted', async () => {
    const app = await createStoreWithTrack(201)
    const otherTrackId = await recordTrack(app, { fixCount: 1 })

    await app.store.dispatch(deleteTrack(app.trackId))

    const keys = await app.services.storage.getAllKeys()
    expect(keys.filter(key => key.startsWith('track:'))).toEqual([
      `track:${otherTrackId}:summary`,
      `track:${otherTrackId}:0`
    ])
  })

  it('leaves no exported file when it is deleted', async () => {
    const { store, services, trackId } = await createStoreWithTrack(2)
    await store.dispatch(exportTrack(trackId))

    await store.dispatch(deleteTrack(trackId))

    expect(services.files.fileByPath.size).toBe(0)
  })
})

describe('exportTrack', () => {
  it('shares a GPX file with one trkseg per pause segment', async () => {
    const app = await createRecordingStore()
    const trackId = await recordAcrossPause(app)

    expect(await app.store.dispatch(exportTrack(trackId))).toBe('exported')
    expect(countSegmentPoints(app.services.files.sharedFiles[0].text)).toEqual([3, 2])
  })

  it('refuses an empty track', async () => {
    const { store, services, trackId } = await createStoreWithTrack(0)

    expect(await store.dispatch(exportTrack(trackId))).toBe('empty')
    expect(services.files.sharedFiles).toEqual([])
  })

  it.each([
    ['writeFailed', 'files', 'isWriteFailing'],
    ['shareFailed', 'files', 'isShareFailing'],
    ['unreadable', 'storage', 'isReadFailing']
  ])('resolves with %s and shares nothing while %s.%s', async (expectedResult, serviceName, flagName) => {
    const { store, services, trackId } = await createStoreWithTrack(2)
    services[serviceName][flagName] = true

    expect(await store.dispatch(exportTrack(trackId))).toBe(expectedResult)
    expect(services.files.sharedFiles).toEqual([])
  })

  it('shares the readable points of a track with a corrupt chunk as incomplete', async () => {
    const { store, services, trackId } = await createStoreWithTrack(203)
    services.storage.valueByKey.set(`track:${trackId}:0`, '{')

    expect(await store.dispatch(exportTrack(trackId))).toBe('incomplete')
    expect(countSegmentPoints(services.files.sharedFiles[0].text)).toEqual([3])
  })
})
