import { screen } from '@testing-library/react-native'
import { SECOND_MS } from '@widepath/domain'

import { failStationQueries } from '../../../dev/fakes/failStationQueries'
import { buildStation, setConnected } from '../../../test/support/map/mapFixtures'
import { advanceTime, renderApp } from '../../../test/support/renderApp'
import { selectFollowedIds } from '../../store/follows'
import { selectSelectedStationId } from '../../store/map'
import { receiveStations } from '../../store/stations'

const STATIONS = [{ id: 'Q2DEF-9' }, { id: 'Q3GHI', lat: null, lon: null }]

async function renderSearch(query, { params, arrange } = {}) {
  const app = await renderApp({
    route: { name: 'Search', params },
    arrange({ store, services }) {
      services.stationFeed.setStations(STATIONS.map(buildStation))
      arrange?.({ store, services })
    }
  })
  await app.user.type(screen.getByRole('searchbox'), query)
  await advanceTime(SECOND_MS)
  return app
}

const getButton = name => screen.getByRole('button', { name })
const getHeading = name => screen.getByRole('heading', { name })

describe('SearchScreen', () => {
  it('selects a pressed result on the map', async () => {
    const { store, user } = await renderSearch('q2d')

    await user.press(getButton(/Q2DEF-9/))

    expect(selectSelectedStationId(store.getState())).toBe('Q2DEF-9')
  })

  it('opens the page of a result without a position', async () => {
    const { user } = await renderSearch('q3')

    await user.press(getButton(/Q3GHI/))

    expect(getHeading('Packets')).toBeOnTheScreen()
  })

  it('opens the page of any result when opensStationPage is set', async () => {
    const { user } = await renderSearch('q2d', { params: { opensStationPage: true } })

    await user.press(getButton(/Q2DEF-9/))

    expect(getHeading('Packets')).toBeOnTheScreen()
  })

  it('returns to the introduction when the query is cleared', async () => {
    const { user } = await renderSearch('q2d')

    await user.press(getButton('Clear search'))

    expect(getHeading('Find any station')).toBeOnTheScreen()
  })

  it('explains a query without results', async () => {
    await renderSearch('q9')

    expect(getHeading('No station found')).toBeOnTheScreen()
  })

  it('follows a callsign that has no packets yet', async () => {
    const { store, user } = await renderSearch('q9new-11')

    await user.press(getButton(/^Follow /))

    expect(selectFollowedIds(store.getState())).toEqual(['Q9NEW-11'])
  })

  it.each(['q9', 'q9new-', 'q9new-16', 'aid 3'])('does not offer to follow "%s"', async query => {
    await renderSearch(query)

    expect(screen.queryByRole('button', { name: /^Follow / })).not.toBeOnTheScreen()
  })

  it('explains a failed query', async () => {
    await renderSearch('q2d', { arrange: ({ services }) => failStationQueries(services) })

    expect(getHeading('Couldn’t search')).toBeOnTheScreen()
  })

  it('lists cached stations under a banner while offline', async () => {
    await renderSearch('q4', {
      arrange({ store, services }) {
        store.dispatch(receiveStations([buildStation({ id: 'Q4JKL' })]))
        setConnected(services, false)
      }
    })

    expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen()
    expect(getButton(/Q4JKL/)).toBeOnTheScreen()
  })
})
