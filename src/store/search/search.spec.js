import {
  loadOtherSsids,
  retrySearch,
  selectOtherSsids,
  selectSearchResultIds,
  selectSearchStatus,
  setSearchQuery
} from '.'
import { failStationQueries } from '../../../dev/fakes/failStationQueries'
import { createTestStore } from '../../../test/support/createTestStore'
import { buildStation, setConnected } from '../../../test/support/map/mapFixtures'
import { receiveStations } from '../stations'

const DEBOUNCE_DELAY_MS = 300
const SERVER_STATIONS = [
  { id: 'Q2DEF-10' },
  { id: 'Q2DEF-9' },
  { id: 'Q2DEF' },
  { id: 'Q0IAB' },
  { id: 'Aid 3', ownerCallsign: 'Q2DEF' }
]

let store
let services

beforeEach(async () => {
  ;({ store, services } = await createTestStore())
  services.stationFeed.setStations(SERVER_STATIONS)
})

const waitForDebounce = () => jest.advanceTimersByTimeAsync(DEBOUNCE_DELAY_MS)
const getResultIds = () => selectSearchResultIds(store.getState())
const getStatus = () => selectSearchStatus(store.getState())
const cacheStations = stationIds => store.dispatch(receiveStations(stationIds.map(id => buildStation({ id }))))

function submitQuery(query) {
  store.dispatch(setSearchQuery(query))
  return waitForDebounce()
}

describe('search', () => {
  it('finds stations by prefix, in the order of their SSIDs', async () => {
    await submitQuery('Q2D')

    expect(getResultIds()).toEqual(['Q2DEF', 'Q2DEF-9', 'Q2DEF-10'])
  })

  it.each([
    [' q2def-9 ', 'Q2DEF-9'],
    ['q2def 9', 'Q2DEF-9'],
    ['Q2DEF – 9', 'Q2DEF-9'],
    ['Ｑ２ＤＥＦー９', 'Q2DEF-9'],
    ['Q0IAB-0', 'Q0IAB'],
    ['qøı', 'Q0IAB'],
    ['Q0İ', 'Q0IAB'],
    ['AID 3', 'Aid 3']
  ])('reads %j as %s', async (query, expectedId) => {
    await submitQuery(query)

    expect(getResultIds()).toEqual([expectedId])
  })

  it('treats pattern characters as text', async () => {
    cacheStations(['Q2DEF'])

    await submitQuery('Q.*')

    expect(getResultIds()).toEqual([])
  })

  it('is idle for a blank query', async () => {
    cacheStations(['Q2DEF'])

    await submitQuery('  ')

    expect(getStatus()).toBe('idle')
    expect(getResultIds()).toEqual([])
  })

  it('lists cached stations before the server responds', () => {
    cacheStations(['Q2DXY'])

    store.dispatch(setSearchQuery('Q2D'))

    expect(getStatus()).toBe('loading')
    expect(getResultIds()).toEqual(['Q2DXY'])
  })

  it('lists at most 50 stations', () => {
    cacheStations(Array.from({ length: 60 }, (_value, index) => `Q7A${index}`))

    store.dispatch(setSearchQuery('Q7'))

    expect(getResultIds()).toHaveLength(50)
  })

  it('sends one query for consecutive keystrokes', async () => {
    const searchStations = jest.spyOn(services.stationFeed, 'searchStations')

    store.dispatch(setSearchQuery('Q'))
    await jest.advanceTimersByTimeAsync(DEBOUNCE_DELAY_MS - 1)
    await submitQuery('Q2')

    expect(searchStations.mock.calls).toEqual([[{ prefix: 'Q2', limit: 50 }]])
  })

  it('ignores the late failure of an earlier query', async () => {
    let rejectQuery
    const pendingResult = new Promise((_resolve, reject) => (rejectQuery = reject))
    jest.spyOn(services.stationFeed, 'searchStations').mockReturnValueOnce(pendingResult)
    await submitQuery('Q0')
    await submitQuery('Q2')

    rejectQuery(new Error('timeout'))
    await jest.advanceTimersByTimeAsync(0)

    expect(getStatus()).toBe('loaded')
  })

  it('keeps loading when only an earlier query has a response', async () => {
    services.stationFeed.setResponding(false)
    await submitQuery('Q0')
    store.dispatch(setSearchQuery('Q2'))

    services.stationFeed.setResponding(true)
    await jest.advanceTimersByTimeAsync(0)

    expect(getStatus()).toBe('loading')
  })

  it('searches only the cached stations offline', async () => {
    cacheStations(['Q2DXY'])
    setConnected(services, false)

    await submitQuery('Q2D')

    expect(getStatus()).toBe('offline')
    expect(getResultIds()).toEqual(['Q2DXY'])
  })

  it('queries the server when the network returns', async () => {
    setConnected(services, false)
    await submitQuery('Q0')

    setConnected(services, true)
    await waitForDebounce()

    expect(getResultIds()).toEqual(['Q0IAB'])
  })

  it('reports a failed query', async () => {
    failStationQueries(services)

    await submitQuery('Q0')

    expect(getStatus()).toBe('failed')
  })

  it('repeats a failed query on a retry', async () => {
    const restoreFeed = failStationQueries(services)
    await submitQuery('Q0')
    restoreFeed()

    store.dispatch(retrySearch())
    await waitForDebounce()

    expect(getResultIds()).toEqual(['Q0IAB'])
  })
})

describe('other SSIDs', () => {
  it('lists the other stations of exactly that callsign', async () => {
    cacheStations(['Q2DEFG-1'])

    await store.dispatch(loadOtherSsids('Q2DEF-9'))

    expect(selectOtherSsids(store.getState(), 'Q2DEF-9')).toEqual(['Q2DEF', 'Q2DEF-10'])
  })

  it('lists the cached ones when the query fails', async () => {
    cacheStations(['Q2DEF-7'])
    failStationQueries(services)

    await store.dispatch(loadOtherSsids('Q2DEF-9'))

    expect(selectOtherSsids(store.getState(), 'Q2DEF-9')).toEqual(['Q2DEF-7'])
  })
})
