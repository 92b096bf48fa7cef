import { parsePacket } from '@widepath/aprs'
import { createStation, DAY_MS } from '@widepath/domain'

import { createCellIndex } from './cellIndex.js'
import { createStationCache } from './stationCache.js'

function setUpCacheWithStation() {
  const cellIndex = createCellIndex()
  const database = { fetchStations: jest.fn(async () => []) }
  const stationCache = createStationCache(database, cellIndex)
  stationCache.setStation({ ...createStation('Q1ABC'), lat: 45, lon: 11, lastHeardAt: Date.now() })
  return { cellIndex, database, stationCache }
}

function buildEntries(...lines) {
  return lines.map(line => ({ packet: parsePacket(line), receivedAt: Date.now() }))
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('createStationCache', () => {
  it.each([
    [1, DAY_MS],
    [0, DAY_MS + 1]
  ])('counts %d station after %d ms of silence', (expectedCount, silenceMs) => {
    const { cellIndex, stationCache } = setUpCacheWithStation()
    jest.advanceTimersByTime(silenceMs)

    stationCache.removeExpiredStations()

    expect(cellIndex.getCells('0-0-0')).toHaveLength(expectedCount)
  })

  it('coalesces the packets of a station into one result', async () => {
    const { stationCache } = setUpCacheWithStation()

    const stations = await stationCache.mergeEntries(buildEntries('Q1ABC>APRS:>First', 'Q1ABC>APRS:>Second'))

    expect(stations).toMatchObject([{ id: 'Q1ABC', lat: 45, statusText: 'Second' }])
  })

  it('reads only the stations that it has not cached', async () => {
    const { database, stationCache } = setUpCacheWithStation()

    await stationCache.mergeEntries(buildEntries('Q1ABC>APRS:>Cached', 'Q2DEF>APRS:>New'))

    expect(database.fetchStations).toHaveBeenCalledWith(['Q2DEF'])
  })
})
