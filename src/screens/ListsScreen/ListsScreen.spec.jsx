import { act, screen } from '@testing-library/react-native'
import { DAY_MS, SECOND_MS } from '@widepath/domain'

import { failStationQueries } from '../../../dev/fakes/failStationQueries'
import { buildStation, CENTER, setConnected } from '../../../test/support/map/mapFixtures'
import { advanceTime, renderApp } from '../../../test/support/renderApp'
import { addFollow } from '../../store/follows'
import * as descriptions from '../../ui/stations/describeStation'

const STATIONS = [
  { id: 'Q4FAR', lat: 49.2 },
  { id: 'Q3MID', lat: 48.7 },
  { id: 'Q2NEAR', lat: 48.6, comment: 'the shack' }
]

async function renderLists({ tabName = 'Nearby', stations = STATIONS, followedIds = [], arrange, ...options } = {}) {
  const app = await renderApp({
    route: { name: 'Tabs', params: { screen: 'Lists', params: { screen: tabName } } },
    permissions: { location: 'granted' },
    position: CENTER,
    arrange({ store, services }) {
      services.stationFeed.setStations(stations.map(buildStation))
      arrange?.(services)
      followedIds.forEach(stationId => store.dispatch(addFollow(stationId)))
    },
    ...options
  })
  await advanceTime(SECOND_MS)
  return app
}

async function updateStation(services, fields) {
  await act(async () => services.stationFeed.setStations([buildStation(fields)]))
  await advanceTime(SECOND_MS)
}

const getListedIds = () => screen.getAllByText(/^Q\d[A-Z]+$/).map(element => element.props.children)
const getButton = name => screen.getByRole('button', { name })
const getHeading = name => screen.getByRole('heading', { name })

describe('Nearby', () => {
  it('lists the stations within 50 km, nearest first', async () => {
    await renderLists()

    expect(getListedIds()).toEqual(['Q2NEAR', 'Q3MID'])
  })

  it('shows the distance, the comment and the age in a row', async () => {
    await renderLists()

    expect(getButton(/Q2NEAR/)).toHaveTextContent(/11\.1 km.*the shack.*just now/)
  })

  it('re-renders only the row of an updated station', async () => {
    const { services } = await renderLists()
    // Every render of a row calls describeStation.
    const describeStation = jest.spyOn(descriptions, 'describeStation')

    await updateStation(services, { id: 'Q3MID', lat: 48.71 })

    expect(describeStation.mock.calls.map(([station]) => station.id)).toEqual(['Q3MID'])
  })

  it('includes more stations after a larger radius is chosen', async () => {
    const { user } = await renderLists()

    await user.press(getButton('Within 50 km'))
    await user.press(screen.getByRole('radio', { name: '100 km' }))
    await advanceTime(SECOND_MS)

    expect(screen.getByText('3 stations')).toBeOnTheScreen()
  })

  it('opens the page of a pressed station', async () => {
    const { user } = await renderLists()

    await user.press(getButton(/Q2NEAR/))

    expect(getHeading('Packets')).toBeOnTheScreen()
  })

  it('lists stations once the user grants the location permission', async () => {
    const { user } = await renderLists({ permissions: { location: 'requestable' } })

    await user.press(getButton('Allow location'))
    await advanceTime(SECOND_MS)

    expect(getListedIds()).toEqual(['Q2NEAR', 'Q3MID'])
  })

  it('explains a position that cannot be found', async () => {
    const { services } = await renderLists({ position: null })

    await act(async () => services.location.emitError('unavailable'))

    expect(getHeading('Can’t find your position')).toBeOnTheScreen()
  })

  it('shows a skeleton until the server responds', async () => {
    await renderLists({ arrange: services => services.stationFeed.setResponding(false) })

    expect(screen.getByRole('progressbar')).toBeOnTheScreen()
  })

  it('explains an empty list', async () => {
    await renderLists({ stations: [] })

    expect(getHeading('No stations heard nearby yet')).toBeOnTheScreen()
  })

  it('explains a failed query', async () => {
    await renderLists({ arrange: failStationQueries })

    expect(getHeading('Couldn’t load nearby stations')).toBeOnTheScreen()
  })

  it('keeps the stations under a banner while offline', async () => {
    const { services } = await renderLists()

    await act(async () => setConnected(services, false))

    expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen()
    expect(getListedIds()).toEqual(['Q2NEAR', 'Q3MID'])
  })
})

describe('Followed', () => {
  it('lists a station that was last heard days ago', async () => {
    const stations = [{ id: 'Q5OLD', lastHeardAt: Date.now() - 3 * DAY_MS }]

    await renderLists({ tabName: 'Followed', stations, followedIds: ['Q5OLD'] })

    expect(getButton(/Q5OLD/)).toHaveTextContent(/3 days ago/)
  })

  it('lists a station that the server no longer has', async () => {
    await renderLists({ tabName: 'Followed', followedIds: ['Q6GONE'] })

    expect(getButton(/Q6GONE/)).toHaveTextContent(/Not heard recently/)
  })

  it('opens the map with only the followed stations', async () => {
    const { user } = await renderLists({ tabName: 'Followed', followedIds: ['Q3MID'] })

    await user.press(getButton('Show on map'))

    expect(await screen.findByRole('button', { name: 'Followed stations only' })).toBeOnTheScreen()
  })

  it('opens the map from the empty list', async () => {
    const { user } = await renderLists({ tabName: 'Followed' })

    await user.press(getButton('Open the map'))

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected()
  })
})
