import { act, fireEvent, screen } from '@testing-library/react-native'
import { HOUR_MS, MINUTE_MS } from '@widepath/domain'
import { AccessibilityInfo } from 'react-native'

import { connectFakeTnc, TCP_TNC_CONFIG } from '../../../dev/fakes/connectFakeTnc'
import { createTestMap } from '../../../test/support/createTestMap'
import {
  buildStation,
  chooseViewport,
  COUNTRY_VIEWPORT,
  REGION_VIEWPORT,
  setConnected
} from '../../../test/support/map/mapFixtures'
import { advanceTime, renderApp } from '../../../test/support/renderApp'
import { addFollow } from '../../store/follows'
import { setMapFilter } from '../../store/map'

const CAR = { id: 'Q2DEF-9', symbolCode: '>', speedKmh: 80, courseDeg: 90, comment: 'heading home' }
const WEATHER_STATION = { id: 'Q3GHI-13', lat: 48.7, symbolCode: '_', weather: { tempC: 4 } }
const CAR_MOVED_LINE = 'Q2DEF-9>APRS:!4830.00N/01122.50E>090/043'
// Longer than a batch interval and than the sheet's animation.
const UPDATE_DELAY_MS = 1000

const getFeatures = sourceId => screen.getByTestId(sourceId, { includeHiddenElements: true }).props.shape.features
const getSymbols = () => getFeatures('stations').map(feature => feature.properties)
const getMapView = () => screen.getByTestId('MapView', { includeHiddenElements: true })

async function renderMap({ stations = [CAR], viewport = REGION_VIEWPORT, arrange, ...options } = {}) {
  const app = await renderApp({
    ...options,
    async arrange({ store, services }) {
      services.stationFeed.setStations(stations.map(buildStation))
      chooseViewport(store, viewport)
      await arrange?.({ store, services })
    }
  })
  await advanceTime(UPDATE_DELAY_MS)
  return { ...app, feed: app.services.stationFeed, setCamera: app.services.map.refMethods.setCamera }
}

async function applyChange(change) {
  await act(async () => change())
  await advanceTime(UPDATE_DELAY_MS)
}

function pressFirstFeature(sourceId) {
  const event = { features: getFeatures(sourceId).slice(0, 1), coordinates: { latitude: 48.5, longitude: 11.25 } }
  return applyChange(() => screen.getByTestId(sourceId).props.onPress(event))
}

describe('stations on the map', () => {
  it('are muted after 2 h without a packet', async () => {
    await renderMap({ stations: [{ ...CAR, lastHeardAt: Date.now() - 2 * HOUR_MS + 30_000 }, WEATHER_STATION] })

    await advanceTime(MINUTE_MS)

    expect(getSymbols()).toMatchObject([
      { id: 'Q3GHI-13', isMuted: false },
      { id: 'Q2DEF-9', isMuted: true }
    ])
  })

  it('are muted offline, unless received over RF', async () => {
    const { services } = await renderMap({ stations: [WEATHER_STATION], arrange: ({ store }) => connectFakeTnc(store) })

    await applyChange(() => setConnected(services, false))
    await applyChange(() => services.tnc.receiveLine(CAR_MOVED_LINE))

    expect(getSymbols()).toMatchObject([
      { id: 'Q2DEF-9', isMuted: false },
      { id: 'Q3GHI-13', isMuted: true }
    ])
  })

  it('register only the images in use', async () => {
    await renderMap()

    const imageKeys = screen.getAllByTestId('Images').flatMap(element => Object.keys(element.props.images))

    expect(imageKeys).toEqual(['courseArrow', 'car'])
  })

  it('are limited to weather stations by the layer menu', async () => {
    const { user } = await renderMap({ stations: [CAR, WEATHER_STATION] })

    await user.press(screen.getByRole('button', { name: 'Map layers' }))
    await user.press(await screen.findByRole('radio', { name: 'Weather stations only' }))

    expect(getSymbols()).toMatchObject([{ id: 'Q3GHI-13' }])
  })

  it('are a cluster below zoom 8, which zooms in on a press', async () => {
    const { setCamera } = await renderMap({ stations: [CAR, { id: 'Q2DEF' }], viewport: COUNTRY_VIEWPORT })

    await pressFirstFeature('clusters')

    expect(setCamera.mock.lastCall[0].zoomLevel).toBe(7)
  })
})

describe('the Station sheet', () => {
  it('opens on a press of a symbol', async () => {
    await renderMap()

    await pressFirstFeature('stations')

    expect(screen.getByText('heading home')).toBeOnTheScreen()
  })

  it('closes on a press of the empty map', async () => {
    await renderMap()
    await pressFirstFeature('stations')

    await applyChange(() => getMapView().props.onPress())

    expect(screen.queryByText('heading home')).not.toBeOnTheScreen()
  })

  it('switches to another station at the same position', async () => {
    const { user } = await renderMap({ stations: [CAR, { id: 'Q2DEF', comment: 'the shack' }] })
    await pressFirstFeature('stations')

    await user.press(screen.getByText('Q2DEF'))

    expect(await screen.findByText('the shack')).toBeOnTheScreen()
  })

  it('moves the camera with its station', async () => {
    const { feed, setCamera } = await renderMap()
    await pressFirstFeature('stations')

    await applyChange(() => feed.receiveLine(CAR_MOVED_LINE))

    expect(setCamera.mock.lastCall[0].centerCoordinate).toEqual([11.375, 48.5])
  })

  it('stops moving the camera after a gesture', async () => {
    const { feed, setCamera } = await renderMap()
    await pressFirstFeature('stations')
    fireEvent(getMapView(), 'cameraChanged', { gestures: { isGestureActive: true } })

    await applyChange(() => feed.receiveLine(CAR_MOVED_LINE))

    expect(setCamera.mock.lastCall[0].centerCoordinate).toEqual([11.25, 48.5])
  })

  it('loads the trail of its station', async () => {
    const { feed } = await renderMap({ stations: [] })
    await applyChange(() => feed.receiveLine('Q2DEF-9>APRS:!4830.00N/01115.00E>090/043', Date.now() - 10 * MINUTE_MS))
    await applyChange(() => feed.receiveLine(CAR_MOVED_LINE))

    await pressFirstFeature('stations')

    expect(getFeatures('trails')[0].geometry.coordinates).toEqual([
      [11.25, 48.5],
      [11.375, 48.5]
    ])
  })
})

describe('Centre on me', () => {
  afterEach(() => AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false))

  it('is hidden without the location permission', async () => {
    await renderMap()

    expect(screen.queryByRole('button', { name: 'Centre on me' })).not.toBeOnTheScreen()
  })

  it('moves the camera to the user', async () => {
    const { user, setCamera } = await renderMap({ permissions: { location: 'granted' }, position: { lat: 46, lon: 8 } })

    await user.press(screen.getByRole('button', { name: 'Centre on me' }))

    expect(setCamera.mock.lastCall[0].centerCoordinate).toEqual([8, 46])
  })

  it('moves the camera without animation when motion is reduced', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true)
    const { user, setCamera } = await renderMap({ permissions: { location: 'granted' }, position: { lat: 46, lon: 8 } })

    await user.press(screen.getByRole('button', { name: 'Centre on me' }))

    expect(setCamera.mock.lastCall[0].animationMode).toBe('none')
  })
})

describe('Show all followed stations', () => {
  function renderFollowedMap(stations) {
    return renderMap({
      stations,
      arrange({ store }) {
        stations.forEach(station => store.dispatch(addFollow(station.id)))
        store.dispatch(setMapFilter('followed'))
      }
    })
  }

  it('fits the camera to the followed stations with a margin', async () => {
    const { user, setCamera } = await renderFollowedMap([
      { id: 'Q2DEF', lat: 48, lon: 10 },
      { id: 'Q3GHI', lat: 49, lon: 12 }
    ])

    await user.press(screen.getByRole('button', { name: 'Show all followed stations' }))

    expect(setCamera.mock.lastCall[0].bounds).toEqual({ ne: [12.75, 49.375], sw: [9.25, 47.625] })
  })

  it('is hidden when no followed station has a marker', async () => {
    await renderFollowedMap([{ id: 'Q2DEF', lat: null, lon: null }])

    expect(screen.queryByRole('button', { name: 'Show all followed stations' })).not.toBeOnTheScreen()
  })
})

describe('the connection chip', () => {
  it.each([
    ['Internet', () => {}],
    ['Connecting', ({ services }) => services.appState.setValue(false)],
    ['Feed delayed', ({ services }) => services.stationFeed.stopRelay()],
    ['Offline', ({ services }) => setConnected(services, false)],
    ['BLE TNC', ({ store }) => connectFakeTnc(store)],
    ['TCP TNC', ({ store }) => connectFakeTnc(store, TCP_TNC_CONFIG)]
  ])('shows %s', async (status, arrange) => {
    await renderMap({ arrange })

    expect(screen.getByRole('button', { name: `Connection: ${status}` })).toBeOnTheScreen()
  })

  it('explains the status on a press', async () => {
    const { user } = await renderMap({ arrange: ({ services }) => setConnected(services, false) })

    await user.press(screen.getByRole('button', { name: 'Connection: Offline' }))

    expect(await screen.findByText(/Saved stations are greyed/)).toBeOnTheScreen()
  })
})

describe('the map status', () => {
  it('shows progress while the server is slow', async () => {
    await renderMap({ arrange: ({ services }) => services.stationFeed.setResponding(false) })

    expect(screen.getByText('Loading stations…')).toBeOnTheScreen()
  })

  it('offers to zoom out of an empty area', async () => {
    const { user, setCamera } = await renderMap({ stations: [] })

    await user.press(screen.getByRole('button', { name: /Zoom out/ }))

    expect(setCamera.mock.lastCall[0].zoomLevel).toBe(7)
  })

  it('offers to retry a failed query', async () => {
    function failQuery(_prefix, _options, { onError }) {
      onError(new Error('Simulated query failure'))
      return () => {}
    }
    const { user, feed } = await renderMap({
      arrange: ({ services }) => jest.spyOn(services.stationFeed, 'subscribeToRange').mockImplementation(failQuery)
    })
    feed.subscribeToRange.mockRestore()

    await user.press(screen.getByRole('button', { name: /Try again/ }))
    await advanceTime(0)

    expect(getSymbols()).toMatchObject([{ id: 'Q2DEF-9' }])
  })

  it('names a missing Mapbox token', async () => {
    const map = { ...createTestMap(), initialize: () => Promise.reject({ code: 'missingToken' }) }

    await renderMap({ services: { map } })

    expect(screen.getByText(/MAPBOX_ACCESS_TOKEN/)).toBeOnTheScreen()
  })
})
