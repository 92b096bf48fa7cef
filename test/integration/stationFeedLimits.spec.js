import { DAY_MS, getCellQueryKeys, getGeohashPrefixes } from '@widepath/domain'

import { generatePositionLines } from '../support/relay/generatePositionLines'
import { createRecordingListener, setUpFirestoreFeed } from '../support/relay/stationFeeds'
import { getViewportBounds, PHONE_SIZE, TABLET_SIZE } from '../support/relay/viewports'
import { waitUntil } from '../support/waitUntil'

// Inside the geohash prefix u28.
const RANGE_BOUNDS = { west: 11.6, south: 48.2, east: 12.2, north: 48.8 }

function generateUnarchivedLines(stationCount) {
  return generatePositionLines({ stationCount, bounds: RANGE_BOUNDS }).map(line => `${line} !x!`)
}

/** Subscribes to a range. `ids` are its current stations, and `waitUntilSynced()` rejects if the listener fails. */
function observeRange(feed, geohashPrefix) {
  const ids = new Set()
  let isSynced = false
  let listenerError = null

  feed.subscribeToRange(
    geohashPrefix,
    { sinceAt: Date.now() - DAY_MS },
    {
      onChange({ stations, removedIds, isFromCache }) {
        stations.forEach(station => ids.add(station.id))
        removedIds.forEach(id => ids.delete(id))
        isSynced = !isFromCache
      },
      onError(error) {
        listenerError = error
      }
    }
  )

  async function waitUntilSynced() {
    await waitUntil(() => isSynced || listenerError)
    if (listenerError) throw listenerError
  }

  return { ids, waitUntilSynced }
}

describe('a geohash range', () => {
  it.each([1999, 3600])('reports all of %i stations with a query limit of 2,000', async stationCount => {
    const { feed, storeLines } = setUpFirestoreFeed()
    await storeLines(generateUnarchivedLines(stationCount))

    const range = observeRange(feed, 'u28')

    await range.waitUntilSynced()
    expect(range.ids.size).toBe(stationCount)
  })

  it('reports every station when it grows past the query limit', async () => {
    const { feed, storeLines } = setUpFirestoreFeed()
    const lines = generateUnarchivedLines(2050)
    await storeLines(lines.slice(0, 1999))
    const range = observeRange(feed, 'u28')
    await range.waitUntilSynced()

    await storeLines(lines.slice(1999))

    await waitUntil(() => range.ids.size > 1999)
    await range.waitUntilSynced()
    expect(range.ids.size).toBe(2050)
  })

  it('exists for the stations on each side of the antimeridian', async () => {
    const { feed, storeLines } = setUpFirestoreFeed()
    await storeLines(['Q1WEST>APRS:!1700.00S/17954.00Es', 'Q1EAST>APRS:!1700.00S/17954.00Ws'])

    const prefixes = getGeohashPrefixes({ west: 179, south: -18, east: -179, north: -16 })
    const ranges = prefixes.map(prefix => observeRange(feed, prefix))

    await Promise.all(ranges.map(range => range.waitUntilSynced()))
    expect(ranges.flatMap(range => [...range.ids])).toEqual(['Q1WEST', 'Q1EAST'])
  })
})

describe('the world view', () => {
  const ZOOMS = [0, 1.5, 3, 4.5, 6, 7, 7.99]
  let feed

  async function fetchCells(queryKey) {
    const listener = createRecordingListener()
    const unsubscribe = feed.subscribeToCells(queryKey, listener)
    const { cells } = await listener.waitForChange()
    unsubscribe()
    return cells
  }

  beforeAll(async () => {
    const context = setUpFirestoreFeed()
    feed = context.feed
    await context.storeLines(generateUnarchivedLines(300))
  })

  it.each([PHONE_SIZE, TABLET_SIZE].flatMap(size => ZOOMS.map(zoom => ({ ...size, zoom }))))(
    'counts every station from at most 9 documents, at zoom $zoom on $width by $height points',
    async ({ zoom, ...size }) => {
      const queryKeys = getCellQueryKeys(getViewportBounds({ lat: 48.5, lon: 11.9, zoom }, size))

      const cells = (await Promise.all(queryKeys.map(fetchCells))).flat()

      expect(queryKeys.length).toBeLessThanOrEqual(9)
      expect(cells.reduce((total, cell) => total + cell.stationCount, 0)).toBe(300)
    }
  )
})

describe('packet history beyond the free plan', () => {
  it('is refused with the code permissionDenied', async () => {
    const listener = createRecordingListener()

    setUpFirestoreFeed().feed.subscribeToPackets(
      { stationId: 'Q2DEF', sinceAt: Date.now() - 2 * DAY_MS, limit: 9 },
      listener
    )

    expect(await listener.waitForError()).toMatchObject({ code: 'permissionDenied' })
  })
})
