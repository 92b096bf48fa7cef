import { addFollow } from '../../../src/store/follows'
import { selectFormatters } from '../../../src/store/settings'
import { connectFakeTnc } from '../../fakes/connectFakeTnc'
import { failStationQueries } from '../../fakes/failStationQueries'

const FOLLOWED_ROUTE = { name: 'Tabs', params: { screen: 'Lists', params: { screen: 'Followed' } } }
const FOLLOWED_IDS = ['QK6TRV-9', 'QD6HAB-11', 'QW6MAR-13', 'QB6OLD', 'QZ9ZZZ-1']

async function receiveRfStation({ store, services }) {
  await connectFakeTnc(store)
  services.tnc.receiveLine('QS6SUM-7>APRS,WIDE1-1:=3753.00N/12213.30W[On the summit, calling CQ on 146.520')
}

export const scenes = [
  { name: 'nearby', tab: 'Lists', arrange: receiveRfStation },
  {
    name: 'radius',
    tab: 'Lists',
    act: ({ store, tap }) => tap('lists.nearby.radius', { radius: selectFormatters(store.getState()).formatRadius(50) })
  },
  {
    name: 'followed',
    route: FOLLOWED_ROUTE,
    arrange: ({ store }) => FOLLOWED_IDS.forEach(stationId => store.dispatch(addFollow(stationId)))
  },
  { name: 'followedEmpty', route: FOLLOWED_ROUTE },
  { name: 'nearbyEmpty', tab: 'Lists', stations: 'none' },
  { name: 'loading', tab: 'Lists', configure: ({ stationFeed }) => stationFeed.setResponding(false) },
  { name: 'noPermission', tab: 'Lists', permissions: { location: 'blocked' } },
  { name: 'waitingForFix', tab: 'Lists', position: null },
  {
    name: 'noFix',
    tab: 'Lists',
    position: null,
    async act({ services, waitForText }) {
      await waitForText('lists.nearby.waitingForFix')
      services.location.emitError('unavailable')
    }
  },
  {
    name: 'offline',
    tab: 'Lists',
    arrange: receiveRfStation,
    async act({ waitForText, disconnectNetwork }) {
      await waitForText('QE6GW-10')
      disconnectNetwork()
    }
  },
  { name: 'offlineEmpty', tab: 'Lists', arrange: ({ disconnectNetwork }) => disconnectNetwork() },
  { name: 'error', tab: 'Lists', configure: failStationQueries }
]
