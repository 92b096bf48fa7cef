import { SECOND_MS } from '@widepath/domain'

import { exportTrack, selectRecording } from '.'
import { createFakeStorage } from '../../../dev/fakes/device/storage'
import { storeTrack } from '../../../dev/fakes/tracks/storeTrack'
import { buildPosition } from '../../../test/support/tracks/trackFixtures'
import {
  createTrackStore,
  finishTrack,
  getRecordingTrack,
  moveNorth,
  restartTrackStore
} from '../../../test/support/tracks/trackStore'

const FIRST_FIX_AT = Date.parse('2027-01-07T00:00:00Z')
const LIVE_POINT_COUNT = 400

/**
 * Records `pointCount` points, one a second, and counts the bytes written for the last 400. Only those pass through
 * the store, because dispatching dominates the duration of the test.
 */
async function recordPoints(pointCount) {
  const fixes = Array.from({ length: pointCount - LIVE_POINT_COUNT }, (_, index) => {
    const fixedAt = FIRST_FIX_AT + index * SECOND_MS
    return { ...buildPosition(index * 10), altitudeM: 250, speedKmh: 36, accuracyM: 5, fixedAt }
  })
  const storage = createFakeStorage()
  await storeTrack(storage, { id: 't1', name: 'Long drive', fixes, isFinished: false })

  jest.useFakeTimers({ now: fixes.at(-1).fixedAt })
  const app = await createTrackStore({ services: { storage } })
  const setItem = jest.spyOn(storage, 'setItem')
  await moveNorth(app, { fixCount: LIVE_POINT_COUNT, startM: fixes.length * 10 })
  await jest.advanceTimersByTimeAsync(5 * SECOND_MS)
  return { ...app, writtenByteCount: setItem.mock.calls.reduce((sum, [, value]) => sum + value.length, 0) }
}

describe('a track of 100,000 points', () => {
  let app

  async function restartAndExport() {
    const restartedApp = await restartTrackStore(app)
    await restartedApp.store.dispatch(exportTrack(await finishTrack(restartedApp)))
    return restartedApp.services.files
  }

  beforeAll(async () => {
    app = await recordPoints(100_000)
  })

  it('stores no value over 20 KB', () => {
    const valueLengths = Array.from(app.services.storage.valueByKey.values(), value => value.length)

    expect(Math.max(...valueLengths)).toBeLessThan(20_000)
  })

  it('writes at most 10% more bytes per point than a track of 1,000 points', async () => {
    const { writtenByteCount } = await recordPoints(1000)

    expect(app.writtenByteCount / writtenByteCount).toBeLessThan(1.1)
  })

  it('has a live line of at most 1,000 points', () => {
    expect(selectRecording(app.store.getState()).outline.points.length).toBeLessThanOrEqual(1000)
  })

  it('survives a restart', async () => {
    const { statistics } = getRecordingTrack(await restartTrackStore(app))

    expect(statistics).toMatchObject({ pointCount: 100_000, distanceM: expect.closeTo(999_980, 0) })
  })

  it('exports every point in order after a restart', async () => {
    const { sharedFiles } = await restartAndExport()

    const times = sharedFiles[0].text.match(/(?<=<\/ele><time>)[^<]+/g)
    expect(times).toHaveLength(100_000)
    expect(times.findIndex((time, index) => Date.parse(time) !== FIRST_FIX_AT + index * SECOND_MS)).toBe(-1)
  })

  it('exports in parts of less than 30 KB', async () => {
    const { fileByPath } = await restartAndExport()

    const [{ parts }] = fileByPath.values()
    expect(Math.max(...parts.map(part => part.length))).toBeLessThan(30_000)
  })
})
