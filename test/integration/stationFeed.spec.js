import { DAY_MS, HOUR_MS } from '@widepath/domain'

import { createRecordingListener, setUpFakeFeed, setUpFirestoreFeed } from '../support/relay/stationFeeds'

// 48.5° N 11.5° E has the geohash prefix u28.
const POSITION = 'Q2DEF>APRS,WIDE1-1:!4830.00N/01130.00E>Driving'
const DISTANT_POSITION = 'Q2DEF>APRS:!3745.00N/12225.00W>'

function getIds(stations) {
  return stations.map(station => station.id)
}

function getRawLines(packets) {
  return packets.map(packet => packet.raw)
}

describe.each([
  ['Firestore', setUpFirestoreFeed],
  ['fake', setUpFakeFeed]
])('the %s station feed', (_name, setUpFeed) => {
  const sinceAt = Date.now() - DAY_MS
  let feed, storeLines, setOffline, setFeedConnected, listener, unsubscribe

  beforeEach(() => {
    ;({ feed, storeLines, setOffline, setFeedConnected } = setUpFeed())
    listener = createRecordingListener()
  })

  afterEach(() => unsubscribe?.())

  describe('subscribeToRange', () => {
    function subscribeToRange() {
      unsubscribe = feed.subscribeToRange('u28', { sinceAt }, listener)
      return listener.waitForChange()
    }

    it('reports the stations in the range that were heard since sinceAt', async () => {
      await storeLines(['Q1OLD>APRS:!4830.00N/01130.00E>'], sinceAt - 1)
      await storeLines([POSITION, 'Q1FAR>APRS:!3745.00N/12225.00W>', 'Q1NOP>APRS:>No position'])

      expect(getIds((await subscribeToRange()).stations)).toEqual(['Q2DEF'])
    })

    it('reports only the changed station after the first result', async () => {
      await storeLines([POSITION, 'Q1ABC>APRS:!4830.00N/01130.00E>'])
      await subscribeToRange()

      await storeLines(['Q2DEF>APRS:>Parked'])

      expect((await listener.waitForChange()).stations).toMatchObject([{ id: 'Q2DEF', statusText: 'Parked' }])
    })

    it('reports a station that leaves the range', async () => {
      await storeLines([POSITION])
      await subscribeToRange()

      await storeLines([DISTANT_POSITION])

      expect(await listener.waitForChange()).toEqual({ stations: [], removedIds: ['Q2DEF'], isFromCache: false })
    })

    it('reports going offline without removing a station', async () => {
      await storeLines([POSITION])
      await subscribeToRange()

      await setOffline(true)

      const change = await listener.waitForChange(({ isFromCache }) => isFromCache)
      expect(change).toEqual({ stations: [], removedIds: [], isFromCache: true })
    })
  })

  describe('subscribeToStation', () => {
    async function fetchStations(stationId) {
      unsubscribe = feed.subscribeToStation(stationId, listener)
      return (await listener.waitForChange()).stations
    }

    it('reports times in epoch milliseconds', async () => {
      await storeLines([POSITION], 1_700_000_000_123)

      expect(await fetchStations('Q2DEF')).toMatchObject([
        { lastHeardAt: 1_700_000_000_123, positionAt: 1_700_000_000_123, weatherAt: null }
      ])
    })

    it('finds an object whose name is no document id', async () => {
      await storeLines(['Q2DEF>APRS:;145.5/R  *081200z4830.00N/01130.00Er'])

      expect(getIds(await fetchStations('145.5/R'))).toEqual(['145.5/R'])
    })

    it('reports a telemetry definition that arrived before the station was heard', async () => {
      await storeLines(['Q1ABC>APRS::Q2DEF    :EQNS.0,0.5,3'])
      await storeLines([POSITION])

      const [station] = await fetchStations('Q2DEF')
      expect(station.telemetryDefinition.coefficients[0]).toEqual([0, 0.5, 3])
    })

    it('does not report a station that has only been described', async () => {
      await storeLines(['Q1ABC>APRS::Q2DEF    :PARM.Battery'])

      expect(await fetchStations('Q2DEF')).toEqual([])
    })
  })

  it('reports the cells of a query key', async () => {
    await storeLines([POSITION, 'Q1ABC>APRS:!4830.00N/01130.00E>', 'Q1FAR>APRS:!3745.00N/12225.00W-'])

    unsubscribe = feed.subscribeToCells('0-0-0', listener)

    expect((await listener.waitForChange()).cells).toMatchObject([
      { stationCount: 1, station: { id: 'Q1FAR', symbolTable: '/', symbolCode: '-' } },
      { stationCount: 2, station: null }
    ])
  })

  describe('subscribeToHeartbeat', () => {
    beforeEach(async () => {
      await setFeedConnected(true)
      unsubscribe = feed.subscribeToHeartbeat(listener)
    })

    it('marks the first heartbeat as initial', async () => {
      expect(await listener.waitForChange()).toEqual({
        updatedAt: expect.any(Number),
        isFeedConnected: true,
        isFromCache: false,
        isInitial: true
      })
    })

    it('does not mark a live update as initial', async () => {
      await listener.waitForChange()

      await setFeedConnected(false)

      expect(await listener.waitForChange()).toMatchObject({ isFeedConnected: false, isInitial: false })
    })

    it('marks the first heartbeat after a reconnect as initial', async () => {
      await listener.waitForChange()
      await setOffline(true)
      await setFeedConnected(false)

      await setOffline(false)

      expect(await listener.waitForChange()).toMatchObject({ isFeedConnected: false, isInitial: true })
    })
  })

  describe('packet history', () => {
    const STATUS_LINES = ['Q2DEF>APRS:>1', 'Q2DEF>APRS:>2', 'Q2DEF>APRS:>3']
    const filter = { stationId: 'Q2DEF', sinceAt, limit: 2 }

    it('is live, newest first and limited', async () => {
      unsubscribe = feed.subscribeToPackets(filter, listener)
      await listener.waitForChange()

      await storeLines([...STATUS_LINES, 'Q1ABC>APRS:>4'])

      expect(getRawLines((await listener.waitForChange()).packets)).toEqual(['Q2DEF>APRS:>3', 'Q2DEF>APRS:>2'])
    })

    it('pages through packets that share a time', async () => {
      await storeLines(STATUS_LINES)
      const firstPage = await feed.fetchPackets(filter)

      expect(getRawLines(await feed.fetchPackets({ ...filter, before: firstPage[1] }))).toEqual(['Q2DEF>APRS:>1'])
    })

    it('filters by type and time', async () => {
      await storeLines([DISTANT_POSITION], sinceAt - HOUR_MS)
      await storeLines([POSITION, ...STATUS_LINES], sinceAt)

      expect(await feed.fetchPackets({ ...filter, type: 'position' })).toEqual([
        {
          id: expect.any(String),
          stationId: 'Q2DEF',
          raw: POSITION,
          type: 'position',
          source: 'internet',
          receivedAt: sinceAt
        }
      ])
    })
  })

  describe('station lookup', () => {
    beforeEach(() =>
      storeLines([
        'Q1IAB>APRS:>Home',
        'Q1IAB-9>APRS:>Car',
        'Q1IABC>APRS:>Other operator',
        'Q2DEF>APRS:;Q1iab-aid*081200z4830.00N/01130.00E+'
      ])
    )

    it.each([' q1i ', 'Q1İ', 'Ｑ１Ｉ'])('finds stations and objects by the prefix "%s"', async prefix => {
      expect(getIds(await feed.searchStations({ prefix, limit: 3 }))).toEqual(['Q1IAB', 'Q1IAB-9', 'Q1iab-aid'])
    })

    it('finds nothing for a blank prefix', async () => {
      expect(await feed.searchStations({ prefix: ' ', limit: 3 })).toEqual([])
    })

    it('finds the SSIDs of a callsign', async () => {
      expect(getIds(await feed.fetchStationsByCallsign('Q1IAB'))).toEqual(['Q1IAB', 'Q1IAB-9'])
    })

    it('rejects while offline', async () => {
      await setOffline(true)

      await expect(feed.searchStations({ prefix: 'Q1', limit: 3 })).rejects.toMatchObject({ code: 'unavailable' })
    })
  })
})
