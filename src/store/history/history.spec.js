import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@widepath/domain'

import { loadChartPackets, loadOlderPackets, releaseHistory, retryHistory } from '.'
import { failStationQueries } from '../../../dev/fakes/failStationQueries'
import { grantPremium } from '../../../dev/fakes/grantPremium'
import { createTestStore } from '../../../test/support/createTestStore'
import {
  buildStatusLine,
  getHistoryStatus,
  getPackets,
  getStatusTexts,
  openHistory,
  STATION_ID,
  storeStatusReports
} from '../../../test/support/history/historyFixtures'
import { setConnected } from '../../../test/support/map/mapFixtures'

let store
let services

beforeEach(async () => {
  ;({ store, services } = await createTestStore())
})

const storeStatus = (text, ageMs = 0) => services.stationFeed.receiveLine(buildStatusLine(text), Date.now() - ageMs)
const buildNumberTexts = count => Array.from({ length: count }, (_value, index) => String(index))

describe('live history', () => {
  it('lists a new packet first', async () => {
    storeStatus('earlier', MINUTE_MS)
    await openHistory(store)

    storeStatus('later')

    expect(getStatusTexts(store)).toEqual(['later', 'earlier'])
  })

  it('keeps a packet that a new one displaces from the first page', async () => {
    storeStatusReports(services, 50)
    await openHistory(store)

    storeStatus('new')

    expect(getStatusTexts(store)).toEqual(['new', ...buildNumberTexts(50)])
  })

  it('stays live until its last consumer releases it', async () => {
    await openHistory(store)
    await openHistory(store)

    store.dispatch(releaseHistory(STATION_ID))
    storeStatus('one consumer')
    store.dispatch(releaseHistory(STATION_ID))
    storeStatus('no consumer')

    expect(getStatusTexts(store)).toEqual(['one consumer'])
  })

  it('reports a failed listener', async () => {
    failStationQueries(services)

    await openHistory(store)

    expect(getHistoryStatus(store)).toBe('failed')
  })

  it('reopens a failed listener at once on a retry', async () => {
    const restoreFeed = failStationQueries(services)
    await openHistory(store)
    restoreFeed()

    store.dispatch(retryHistory())
    await jest.advanceTimersByTimeAsync(0)

    expect(getHistoryStatus(store)).toBe('complete')
  })
})

describe('paging', () => {
  it('reads one page at first', async () => {
    storeStatusReports(services, 120)

    await openHistory(store)

    expect(getPackets(store)).toHaveLength(50)
    expect(getHistoryStatus(store)).toBe('partial')
  })

  it('appends pages until the history is complete', async () => {
    storeStatusReports(services, 120)
    await openHistory(store)

    await store.dispatch(loadOlderPackets(STATION_ID))
    await store.dispatch(loadOlderPackets(STATION_ID))

    expect(getStatusTexts(store)).toEqual(buildNumberTexts(120))
    expect(getHistoryStatus(store)).toBe('complete')
  })

  it('loses no packet when a page ends among equal timestamps', async () => {
    services.stationFeed.receiveLines(buildNumberTexts(70).map(buildStatusLine))
    await openHistory(store)

    await store.dispatch(loadOlderPackets(STATION_ID))

    expect(getStatusTexts(store).reverse()).toEqual(buildNumberTexts(70))
  })

  it('sends one query for concurrent requests', async () => {
    storeStatusReports(services, 120)
    await openHistory(store)
    const fetchPackets = jest.spyOn(services.stationFeed, 'fetchPackets')

    await Promise.all([store.dispatch(loadOlderPackets(STATION_ID)), store.dispatch(loadOlderPackets(STATION_ID))])

    expect(fetchPackets).toHaveBeenCalledTimes(1)
  })

  it('keeps the loaded packets when a page fails', async () => {
    storeStatusReports(services, 120)
    await openHistory(store)
    failStationQueries(services)

    await store.dispatch(loadOlderPackets(STATION_ID))

    expect(getPackets(store)).toHaveLength(50)
    expect(getHistoryStatus(store)).toBe('failed')
  })

  it('loads only the duration that a chart shows', async () => {
    storeStatusReports(services, 300)
    await openHistory(store)

    await store.dispatch(loadChartPackets(STATION_ID, 2 * HOUR_MS))

    expect(getStatusTexts(store).at(-1)).toBe('120')
  })

  it('loads a 7-day chart of a station that reports every minute', async () => {
    storeStatusReports(services, 10_000)
    grantPremium({ store, services })
    await jest.advanceTimersByTimeAsync(SECOND_MS)
    await openHistory(store)

    await store.dispatch(loadChartPackets(STATION_ID, 7 * DAY_MS))

    expect(getPackets(store)).toHaveLength(10_000)
    expect(getHistoryStatus(store)).toBe('complete')
  })

  it('truncates a chart at 12,000 packets', async () => {
    services.stationFeed.receiveLines(buildNumberTexts(20_000).map(buildStatusLine))
    await openHistory(store)

    await store.dispatch(loadChartPackets(STATION_ID, DAY_MS))

    expect(getPackets(store)).toHaveLength(12_000)
    expect(getHistoryStatus(store)).toBe('truncated')
  })

  it('stops loading a chart when its history is released', async () => {
    services.stationFeed.receiveLines(buildNumberTexts(2500).map(buildStatusLine))
    await openHistory(store)
    const fetchPackets = jest.spyOn(services.stationFeed, 'fetchPackets')

    const loadPromise = store.dispatch(loadChartPackets(STATION_ID, DAY_MS))
    store.dispatch(releaseHistory(STATION_ID))
    await loadPromise

    expect(fetchPackets).toHaveBeenCalledTimes(1)
  })
})

describe('a reopened history', () => {
  beforeEach(async () => {
    storeStatusReports(services, 3)
    await openHistory(store)
    store.dispatch(releaseHistory(STATION_ID))
  })

  it('shows the retained packets offline', async () => {
    setConnected(services, false)

    await openHistory(store)

    expect(getStatusTexts(store)).toEqual(['0', '1', '2'])
  })

  it('queries from shortly before its newest packet', async () => {
    const subscribeToPackets = jest.spyOn(services.stationFeed, 'subscribeToPackets')

    await openHistory(store)

    expect(subscribeToPackets.mock.lastCall[0].sinceAt).toBe(Date.parse('2027-01-08T11:59:00Z'))
  })

  it('has no gap when more than a page arrived meanwhile', async () => {
    await jest.advanceTimersByTimeAsync(SECOND_MS)
    services.stationFeed.receiveLines(Array(60).fill(buildStatusLine('missed')))
    await openHistory(store)

    await store.dispatch(loadOlderPackets(STATION_ID))

    expect(getStatusTexts(store)).toEqual([...Array(60).fill('missed'), '0', '1', '2'])
  })

  it('is evicted after 30 other histories were closed', async () => {
    for (const stationId of buildNumberTexts(30)) {
      await openHistory(store, stationId)
      store.dispatch(releaseHistory(stationId))
    }

    expect(getPackets(store)).toEqual([])
  })
})

describe('plan limits', () => {
  beforeEach(() => {
    storeStatus('8 days', 8 * DAY_MS)
    storeStatus('25 hours', 25 * HOUR_MS)
    storeStatus('23 hours', 23 * HOUR_MS)
  })

  async function startPremiumSession() {
    grantPremium({ store, services })
    await jest.advanceTimersByTimeAsync(SECOND_MS)
  }

  it('lists 24 hours on the free plan', async () => {
    await openHistory(store)

    expect(getStatusTexts(store)).toEqual(['23 hours'])
  })

  it('lists 7 days on the premium plan', async () => {
    await startPremiumSession()

    await openHistory(store)

    expect(getStatusTexts(store)).toEqual(['23 hours', '25 hours'])
  })

  it('lists 24 hours while the session lacks the premium claim', async () => {
    services.auth.setReachable(false)
    await startPremiumSession()

    await openHistory(store)

    expect(getStatusTexts(store)).toEqual(['23 hours'])
  })

  it('extends an open history after a purchase', async () => {
    await openHistory(store)

    await startPremiumSession()
    await store.dispatch(loadOlderPackets(STATION_ID))

    expect(getStatusTexts(store)).toEqual(['23 hours', '25 hours'])
  })

  it('returns to 24 hours when the subscription ends', async () => {
    await startPremiumSession()
    await openHistory(store)

    services.billing.expireSubscription()
    await jest.advanceTimersByTimeAsync(SECOND_MS)

    expect(getStatusTexts(store)).toEqual(['23 hours'])
  })

  it('computes the cutoff again after the rules deny an old one', async () => {
    await openHistory(store)
    jest.setSystemTime(Date.parse('2027-01-08T15:00:00Z'))
    const subscribeToPackets = jest.spyOn(services.stationFeed, 'subscribeToPackets')

    services.stationFeed.setErrorCode('permission-denied')
    services.stationFeed.setErrorCode(null)
    await jest.advanceTimersByTimeAsync(2 * SECOND_MS)

    expect(subscribeToPackets.mock.lastCall[0].sinceAt).toBe(Date.parse('2027-01-07T15:00:02Z'))
  })
})
