import {
  acquireMap,
  centerMapOnUser,
  closeStationSheet,
  openStationSheet,
  releaseMap,
  reportMapGesture,
  selectCameraRequest,
  selectClusterPoints,
  selectFilteredStations,
  selectLockedStationId,
  selectMapStatus,
  selectUnclusteredStations,
  selectViewport,
  setMapFilter,
  setViewport
} from '.'
import { createTestStore, flushStorage, restartTestStore } from '../../../test/support/createTestStore'
import {
  buildStation,
  CENTER,
  COUNTRY_VIEWPORT,
  openMap,
  receiveRfLine,
  REGION_VIEWPORT,
  setConnected,
  waitForBatch
} from '../../../test/support/map/mapFixtures'
import { addFollow } from '../follows'
import { acquireLocation } from '../location'

const THREE_STATIONS = [{ id: 'Q2DEF' }, { id: 'Q2DEF-9', speedKmh: 80 }, { id: 'Q2DEF-13', weather: { tempC: 4 } }]

const getDrawnIds = store => selectFilteredStations(store.getState()).map(station => station.id)
const getClusterCounts = store => selectClusterPoints(store.getState()).map(point => point.stationCount)

async function createStoreWithServerStations(stations, options) {
  const app = await createTestStore(options)
  app.services.stationFeed.setStations(stations.map(buildStation))
  return { ...app, feed: app.services.stationFeed }
}

async function openMapWithStations(stations, viewport) {
  const app = await createStoreWithServerStations(stations)
  await openMap(app.store, viewport)
  return app
}

describe('the map from zoom 8', () => {
  it('loads the stations up to 50 km outside the viewport', async () => {
    const { store } = await openMapWithStations([
      { id: 'Q2DEF', lat: 49.29 },
      { id: 'Q2FAR', lat: 53 }
    ])

    expect(getDrawnIds(store)).toEqual(['Q2DEF'])
  })

  it('loads both sides of the antimeridian', async () => {
    const stations = [
      { id: 'Q2WEST', lat: -17, lon: 179.9 },
      { id: 'Q2EAST', lat: -17, lon: -179.9 }
    ]
    const bounds = { west: 179, south: -18, east: -179, north: -16 }

    const { store } = await openMapWithStations(stations, { center: { lat: -17, lon: 180 }, zoom: 8, bounds })

    expect(getDrawnIds(store)).toEqual(['Q2WEST', 'Q2EAST'])
  })

  it('opens no listener for a small pan', async () => {
    const { store, feed } = await openMapWithStations(THREE_STATIONS)
    const subscribeToRange = jest.spyOn(feed, 'subscribeToRange')

    store.dispatch(setViewport({ ...REGION_VIEWPORT, bounds: { ...REGION_VIEWPORT.bounds, west: 11.05, east: 11.55 } }))

    expect(subscribeToRange).not.toHaveBeenCalled()
  })

  it('reads nothing again after a short visit to another screen', async () => {
    const { store, feed } = await openMapWithStations(THREE_STATIONS)
    const subscribeToRange = jest.spyOn(feed, 'subscribeToRange')

    store.dispatch(releaseMap())
    await jest.advanceTimersByTimeAsync(29_000)
    store.dispatch(acquireMap())

    expect(subscribeToRange).not.toHaveBeenCalled()
  })

  it('leaves only the heartbeat listener after 30 s on another screen', async () => {
    const { store, feed } = await openMapWithStations(THREE_STATIONS)

    store.dispatch(releaseMap())
    await jest.advanceTimersByTimeAsync(30_000)

    expect(feed.getListenerCount()).toBe(1)
  })

  it.each([
    ['weather', ['Q2DEF-13']],
    ['followed', ['Q2DEF-9']]
  ])('applies the %s filter', async (filter, expectedIds) => {
    const { store } = await openMapWithStations(THREE_STATIONS)
    store.dispatch(addFollow('Q2DEF-9'))

    store.dispatch(setMapFilter(filter))

    expect(getDrawnIds(store)).toEqual(expectedIds)
  })

  it('draws the selected station although the filter excludes it', async () => {
    const { store } = await openMapWithStations(THREE_STATIONS)
    store.dispatch(setMapFilter('followed'))

    store.dispatch(openStationSheet('Q2DEF'))

    expect(selectUnclusteredStations(store.getState(), false)).toMatchObject([{ id: 'Q2DEF' }])
  })
})

describe('the map below zoom 8', () => {
  it('reads cells instead of stations', async () => {
    const { store } = await openMapWithStations(THREE_STATIONS, COUNTRY_VIEWPORT)

    expect(getClusterCounts(store)).toEqual([3])
    expect(getDrawnIds(store)).toEqual([])
  })

  it.each([
    ['weather', 'Q2DEF-13'],
    ['followed', 'Q2DEF-9']
  ])('applies the %s filter', async (filter, expectedId) => {
    const { store } = await openMapWithStations(THREE_STATIONS, COUNTRY_VIEWPORT)
    store.dispatch(addFollow('Q2DEF-9'))
    await waitForBatch()

    store.dispatch(setMapFilter(filter))

    expect(selectClusterPoints(store.getState())).toMatchObject([{ stationCount: 1, station: { id: expectedId } }])
  })

  it('does not count a followed station twice', async () => {
    const { store } = await openMapWithStations(THREE_STATIONS, COUNTRY_VIEWPORT)

    store.dispatch(addFollow('Q2DEF-9'))
    await waitForBatch()

    expect(getClusterCounts(store)).toEqual([3])
  })

  it('adds a station that only the radio has heard', async () => {
    const { store } = await openMapWithStations(THREE_STATIONS, COUNTRY_VIEWPORT)

    receiveRfLine(store, 'Q3GHI>APRS:!4600.00N/00800.00E[')

    expect(getClusterCounts(store)).toEqual([3, 1])
  })

  it('keeps the previous cells while those of a new zoom load', async () => {
    const { store, feed } = await openMapWithStations(THREE_STATIONS, COUNTRY_VIEWPORT)
    feed.setResponding(false)

    await openMap(store, { center: CENTER, zoom: 2, bounds: { west: -23, south: 0, east: 45, north: 75 } })

    expect(getClusterCounts(store)).toEqual([3])
    expect(selectMapStatus(store.getState())).toBe('loading')
  })

  it('clusters the stored stations while offline', async () => {
    const { store, services } = await openMapWithStations(THREE_STATIONS)
    setConnected(services, false)

    await openMap(store, COUNTRY_VIEWPORT)

    expect(getClusterCounts(store)).toEqual([1, 1, 1])
  })
})

describe('the first view', () => {
  it('is a populated region without location', async () => {
    const { store } = await createStoreWithServerStations([...THREE_STATIONS, { id: 'Q2FAR', lat: -30 }])

    store.dispatch(acquireMap())
    await waitForBatch()

    expect(selectCameraRequest(store.getState())).toEqual({
      center: { lat: expect.closeTo(48.5, 1), lon: expect.closeTo(11.25, 1) },
      zoom: 9
    })
  })

  it('moves to the user when the first fix arrives', async () => {
    const { store, services } = await createStoreWithServerStations(THREE_STATIONS, {
      permissions: { location: 'granted' }
    })
    store.dispatch(acquireLocation('test'))
    store.dispatch(acquireMap())
    await waitForBatch()

    services.location.emitFix({ lat: 46, lon: 8 })

    expect(selectCameraRequest(store.getState())).toEqual({ center: { lat: 46, lon: 8 }, zoom: 9 })
  })

  it('is the first RF station without location or network', async () => {
    const { store, services } = await createTestStore()
    setConnected(services, false)

    receiveRfLine(store, 'Q3GHI>APRS:!4600.00N/00800.00E[')
    receiveRfLine(store, 'Q2DEF>APRS:!4700.00N/00800.00E[')

    expect(selectCameraRequest(store.getState())).toEqual({ center: { lat: 46, lon: 8 }, zoom: 9 })
  })

  it('is not applied after a gesture', async () => {
    const { store } = await createStoreWithServerStations(THREE_STATIONS)
    store.dispatch(acquireMap())

    store.dispatch(reportMapGesture())
    await waitForBatch()

    expect(selectCameraRequest(store.getState())).toBeNull()
  })

  it('is the last view after a restart', async () => {
    const app = await openMapWithStations([])
    await flushStorage(app.store)

    const { store } = await restartTestStore(app)

    expect(selectViewport(store.getState())).toEqual(REGION_VIEWPORT)
  })
})

describe('the camera', () => {
  it('centres on the user once a requested fix arrives', async () => {
    const { store, services } = await createTestStore({ permissions: { location: 'granted' } })
    store.dispatch(acquireLocation('test'))
    await openMap(store)
    store.dispatch(centerMapOnUser())

    services.location.emitFix({ lat: 46, lon: 8 })

    expect(selectCameraRequest(store.getState()).center).toEqual({ lat: 46, lon: 8 })
  })

  it.each([
    ['a moving station', 'Q2DEF-9', 'Q2DEF-9'],
    ['no fixed station', 'Q2DEF', null]
  ])('stays locked to %s after its sheet closes', async (_description, stationId, expectedLockedId) => {
    const { store } = await openMapWithStations(THREE_STATIONS)
    store.dispatch(openStationSheet(stationId))

    store.dispatch(closeStationSheet())

    expect(selectLockedStationId(store.getState())).toBe(expectedLockedId)
  })
})
