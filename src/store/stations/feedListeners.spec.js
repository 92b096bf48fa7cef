import { DAY_MS, HOUR_MS, MINUTE_MS } from '@widepath/domain'

import {
  acquireNearby,
  acquireStation,
  receiveStations,
  releaseNearby,
  releaseStation,
  retryFeed,
  selectAllStations,
  selectNearbyLoadStatus,
  selectNearbyStationIds,
  selectStationById,
  selectStationLoadStatus
} from '.'
import { createTestStore } from '../../../test/support/createTestStore'
import { buildStation, CENTER, setConnected, waitForBatch } from '../../../test/support/map/mapFixtures'
import { addFollow } from '../follows'
import { acquireLocation } from '../location'

const FAR_POSITION = { lat: 35.7, lon: 139.7 }

async function createLocatedStore(serverStations = []) {
  const app = await createTestStore({ permissions: { location: 'granted' }, position: CENTER })
  app.services.stationFeed.setStations(serverStations.map(buildStation))
  app.store.dispatch(acquireLocation('test'))
  await waitForBatch()
  return { ...app, feed: app.services.stationFeed }
}

async function openNearby(serverStations) {
  const app = await createLocatedStore(serverStations)
  app.store.dispatch(acquireNearby())
  await waitForBatch()
  return app
}

describe('nearby stations', () => {
  it('are those within the radius, nearest first', async () => {
    const { store } = await openNearby([
      { id: 'Q2MID', lat: 48.9 },
      { id: 'Q2OUT', lat: 49 },
      { id: 'Q2DEF', lat: 48.51 }
    ])

    expect(selectNearbyStationIds(store.getState())).toEqual(['Q2DEF', 'Q2MID'])
    expect(selectNearbyLoadStatus(store.getState())).toBe('loaded')
  })

  it('keep their array when an update leaves the order unchanged', async () => {
    const { store, feed } = await openNearby([{ id: 'Q2DEF' }])
    const stationIds = selectNearbyStationIds(store.getState())

    feed.receiveLine('Q2DEF>APRS:>on the air')
    await waitForBatch()

    expect(selectNearbyStationIds(store.getState())).toBe(stationIds)
  })

  it('include objects named like Object.prototype members', async () => {
    const { store } = await openNearby([{ id: '__proto__' }, { id: 'toString', lat: 48.6 }])

    expect(selectNearbyStationIds(store.getState())).toEqual(['__proto__', 'toString'])
  })

  it('exclude a station after 24 h of silence', async () => {
    const { store } = await openNearby([
      { id: 'Q2OLD', lastHeardAt: Date.now() - DAY_MS + MINUTE_MS },
      { id: 'Q2DEF', lastHeardAt: Date.now() - 23 * HOUR_MS }
    ])

    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS)

    expect(selectNearbyStationIds(store.getState())).toEqual(['Q2DEF'])
  })

  it('exclude an object once it is killed', async () => {
    const { store, feed } = await openNearby([{ id: 'AID 3' }])

    feed.receiveLine('Q2DEF>APRS:;AID 3    _081200z4830.00N/01115.00E+water')
    await waitForBatch()

    expect(selectNearbyStationIds(store.getState())).toEqual([])
  })

  it('exclude a station that moves out of every open range', async () => {
    const { store, feed } = await openNearby([{ id: 'Q2DEF' }])

    feed.setStations([buildStation({ id: 'Q2DEF', ...FAR_POSITION })])
    await waitForBatch()

    expect(selectNearbyStationIds(store.getState())).toEqual([])
  })

  it('exclude a cached station that has moved away meanwhile', async () => {
    const { store } = await createLocatedStore([{ id: 'Q2DEF', ...FAR_POSITION }])
    store.dispatch(receiveStations([buildStation({ id: 'Q2DEF', lastHeardAt: Date.now() - HOUR_MS })]))

    store.dispatch(acquireNearby())
    await waitForBatch()

    expect(selectNearbyStationIds(store.getState())).toEqual([])
  })

  it('remain after the empty cached snapshot of an offline listener', async () => {
    const { store, services } = await createLocatedStore()
    store.dispatch(receiveStations([buildStation({ id: 'Q2DEF' })]))
    setConnected(services, false)

    store.dispatch(acquireNearby())
    await waitForBatch()

    expect(selectNearbyStationIds(store.getState())).toEqual(['Q2DEF'])
  })
})

describe('station listeners', () => {
  it('apply a burst of updates in one batch', async () => {
    const { store, feed } = await openNearby([])
    const stationCounts = new Set()
    store.subscribe(() => stationCounts.add(selectAllStations(store.getState()).length))

    for (const id of ['Q2DEF-1', 'Q2DEF-2', 'Q2DEF-3']) feed.setStations([buildStation({ id })])
    await waitForBatch()

    expect([...stationCounts].filter(Boolean)).toEqual([3])
  })

  it('close when Nearby is released', async () => {
    const { store, feed } = await createLocatedStore()
    const idleListenerCount = feed.getListenerCount()
    store.dispatch(acquireNearby())

    store.dispatch(releaseNearby())

    expect(feed.getListenerCount()).toBe(idleListenerCount)
  })

  it('close in the background', async () => {
    const { store, services, feed } = await openNearby([])
    store.dispatch(addFollow('Q2DEF'))

    services.appState.setValue(false)

    expect(feed.getListenerCount()).toBe(0)
  })

  it('keep a followed station live wherever it is', async () => {
    const { store, feed } = await createLocatedStore([{ id: 'Q2DEF' }])
    store.dispatch(addFollow('Q2DEF'))

    feed.setStations([buildStation({ id: 'Q2DEF', ...FAR_POSITION })])
    await waitForBatch()

    expect(selectStationById(store.getState(), 'Q2DEF')).toMatchObject(FAR_POSITION)
  })

  it('keep a station live until its last consumer releases it', async () => {
    const { store, feed } = await createLocatedStore()
    store.dispatch(acquireStation('Q2DEF'))
    store.dispatch(acquireStation('Q2DEF'))
    store.dispatch(releaseStation('Q2DEF'))

    feed.receiveLine('Q2DEF>APRS:>on the air')
    await waitForBatch()

    expect(selectStationById(store.getState(), 'Q2DEF').statusText).toBe('on the air')
  })
})

describe('a failed station listener', () => {
  async function openFailingStation() {
    const app = await createLocatedStore([{ id: 'Q2DEF' }])
    app.feed.setErrorCode('permission-denied')
    app.store.dispatch(acquireStation('Q2DEF'))
    await waitForBatch()
    app.feed.setErrorCode(null)
    return app
  }

  it('is reported until its backoff delay ends', async () => {
    const { store } = await openFailingStation()

    await jest.advanceTimersByTimeAsync(1000)

    expect(selectStationLoadStatus(store.getState(), 'Q2DEF')).toBe('failed')
  })

  it('reopens after 2 s', async () => {
    const { store } = await openFailingStation()

    await jest.advanceTimersByTimeAsync(2000)

    expect(selectStationLoadStatus(store.getState(), 'Q2DEF')).toBe('loaded')
  })

  it('reopens at once on a retry', async () => {
    const { store } = await openFailingStation()

    store.dispatch(retryFeed())
    await waitForBatch()

    expect(selectStationLoadStatus(store.getState(), 'Q2DEF')).toBe('loaded')
  })
})

describe('eviction', () => {
  it('bounds the store and retains followed and live stations', async () => {
    const { store } = await openNearby([{ id: 'Q2LIVE' }])
    store.dispatch(addFollow('Q0'))
    const stations = Array.from({ length: 6100 }, (_value, index) => buildStation({ id: `Q${index}`, ...FAR_POSITION }))
    store.dispatch(receiveStations(stations))

    await jest.advanceTimersByTimeAsync(MINUTE_MS)

    const stationIds = selectAllStations(store.getState()).map(station => station.id)
    expect(stationIds).toHaveLength(6000)
    expect(stationIds.slice(0, 3)).toEqual(['Q2LIVE', 'Q0', 'Q102'])
  })
})
