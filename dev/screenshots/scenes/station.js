import { addFollow } from '../../../src/store/follows'
import { connectFakeTnc } from '../../fakes/connectFakeTnc'
import { failStationQueries } from '../../fakes/failStationQueries'
import { grantPremium } from '../../fakes/grantPremium'

const buildRoute = stationId => ({ name: 'Station', params: { stationId } })
const WEATHER_ROUTE = buildRoute('QW6MAR-13')
const CAR_ROUTE = buildRoute('QK6TRV-9')
const UNKNOWN_ROUTE = buildRoute('QZ9ZZZ-1')

export const scenes = [
  { name: 'weather', route: WEATHER_ROUTE },
  {
    name: 'weatherImperial',
    route: WEATHER_ROUTE,
    settings: { units: 'imperial' },
    act: ({ tap }) => tap('station.weather.charts.windSpeedKmh')
  },
  { name: 'moving', route: CAR_ROUTE, arrange: ({ store }) => store.dispatch(addFollow('QK6TRV-9')) },
  { name: 'balloon', route: buildRoute('QD6HAB-11') },
  {
    name: 'telemetryCharts',
    route: buildRoute('QN6DBL-3'),
    arrange: grantPremium,
    act: ({ scrollTo }) => scrollTo('station.telemetry.title')
  },
  { name: 'packets', route: WEATHER_ROUTE, act: ({ scrollTo }) => scrollTo('station.position.title') },
  { name: 'object', route: buildRoute('AID 3') },
  { name: 'menu', route: CAR_ROUTE, act: ({ tap }) => tap('common.moreActions') },
  { name: 'approximateWithoutLocation', route: buildRoute('QC6PVT'), permissions: { location: 'blocked' } },
  { name: 'withoutPosition', route: buildRoute('QS6NOP') },
  {
    name: 'killedObject',
    route: buildRoute('AID 9'),
    configure: ({ stationFeed }) =>
      stationFeed.receiveLine('QM6EOC>APRS,TCPIP*:;AID 9    _081200z3735.00N/12142.00W+Closed for the day')
  },
  {
    name: 'offlineWithRadio',
    route: buildRoute('QS6SUM-7'),
    async arrange({ store, services, disconnectNetwork }) {
      disconnectNetwork()
      await connectFakeTnc(store)
      services.tnc.receiveLine('QS6SUM-7>APRS,WIDE1-1:>Calling CQ on 146.520')
      services.tnc.receiveLine('QS6SUM-7>APRS,QN6DBL-3*:=3752.90N/12154.85W[/A=003849On the summit')
    }
  },
  { name: 'loading', route: UNKNOWN_ROUTE, configure: ({ stationFeed }) => stationFeed.setResponding(false) },
  { name: 'unknown', route: UNKNOWN_ROUTE },
  { name: 'offline', route: UNKNOWN_ROUTE, arrange: ({ disconnectNetwork }) => disconnectNetwork() },
  { name: 'error', route: UNKNOWN_ROUTE, configure: failStationQueries }
]
