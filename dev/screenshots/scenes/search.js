import { failStationQueries } from '../../fakes/failStationQueries'

const route = { name: 'Search' }

const typeQuery =
  query =>
  ({ typeText }) =>
    typeText('search.placeholder', query)

async function findStations({ typeText, waitForText }) {
  await typeText('search.placeholder', 'qk6')
  await waitForText('QK6SEA-8')
}

export const scenes = [
  { name: 'idle', route },
  { name: 'results', route, act: findStations },
  { name: 'loading', route, configure: ({ stationFeed }) => stationFeed.setResponding(false), act: typeQuery('QK6') },
  {
    name: 'empty',
    route,
    async act({ typeText, waitForText }) {
      await typeText('search.placeholder', 'QZ9ZZZ')
      await waitForText('search.emptyTitle')
    }
  },
  {
    name: 'offline',
    route,
    async act(controls) {
      await findStations(controls)
      controls.disconnectNetwork()
    }
  },
  { name: 'offlineEmpty', route, arrange: ({ disconnectNetwork }) => disconnectNetwork(), act: typeQuery('QK6') },
  {
    name: 'error',
    route,
    configure: failStationQueries,
    async act({ typeText, waitForText }) {
      await typeText('search.placeholder', 'QK6')
      await waitForText('search.failedTitle')
    }
  }
]
