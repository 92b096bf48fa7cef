import { createElement, useEffect } from 'react'

import { addFollow } from '../../../src/store/follows'
import {
  closeStationSheet,
  selectMapStatus,
  selectViewport,
  setMapFilter,
  showFollowedOnMap,
  showStationOnMap
} from '../../../src/store/map'
import { selectStationById } from '../../../src/store/stations'
import { connectFakeTnc, TCP_TNC_CONFIG } from '../../fakes/connectFakeTnc'
import { OPERATOR_PROFILE } from '../../preview/phone/presets'

const TEAM_IDS = ['QK6TRV-9', 'QT6VAN-9', 'QG6HKE-7']
const RF_LINES = [
  'QK6TRV-9>APRS,QN6DBL-3*:!3747.80N/12215.50W>315/046/A=000210Northbound, listening on 146.520',
  'QN6DBL-3>APRS:!3752.90ND12204.85W#Ridge digipeater, solar',
  'QG6HKE-7>APRS,WIDE1-1:!3738.00N/12205.00W[040/003On the trail'
]

const waitForStations = ({ waitForState }) =>
  waitForState(state => selectViewport(state).zoom > 1 && selectMapStatus(state) !== 'loading')

async function moveMap(controls, camera) {
  await waitForStations(controls)
  await controls.moveCamera(camera)
  await controls.waitForState(state => selectViewport(state).zoom === camera.zoom)
  await waitForStations(controls)
}

async function selectStation(controls, stationId) {
  await waitForStations(controls)
  controls.store.dispatch(showStationOnMap(stationId))
}

async function receiveRfStations({ store, services }, tncConfig) {
  await connectFakeTnc(store, tncConfig)
  RF_LINES.forEach(services.tnc.receiveLine)
}

// Mapbox reports an error for a style that is neither cached nor reachable.
function simulateUncachedStyle({ map: { components } }) {
  const { MapView } = components
  components.MapView = function OfflineMapView(props) {
    useEffect(() => props.onMapLoadingError?.())
    return createElement(MapView, { ...props, onDidFinishLoadingStyle: undefined })
  }
}

function simulateMissingToken({ map }) {
  const error = Object.assign(new Error('MAPBOX_ACCESS_TOKEN is not set'), { code: 'missingToken' })
  map.initialize = () => Promise.reject(error)
}

function buildColocatedStations(store, stationId) {
  const station = selectStationById(store.getState(), stationId)
  return ['QE6GW-13', 'QE6GW-B', 'QE6GW-C'].map(id => ({ ...station, id }))
}

const followVehicle = ({ store }) => store.dispatch(addFollow('QK6TRV-9'))

export const scenes = [
  { name: 'operator', profile: OPERATOR_PROFILE, arrange: followVehicle, act: waitForStations },
  {
    name: 'sheet',
    arrange: ({ store }) => connectFakeTnc(store),
    act: controls => selectStation(controls, 'QK6TRV-9')
  },
  { name: 'noLocation', permissions: { location: 'blocked' }, act: waitForStations },
  { name: 'world', act: controls => moveMap(controls, { lat: 45, lon: 10, zoom: 2.5 }) },
  { name: 'layers', act: ({ tap }) => tap('map.filter.button') },
  {
    name: 'weatherOnly',
    arrange: ({ store }) => store.dispatch(setMapFilter('weather')),
    act: controls => moveMap(controls, { zoom: 7 })
  },
  {
    name: 'followedOnly',
    arrange: ({ store }) => TEAM_IDS.forEach(stationId => store.dispatch(addFollow(stationId))),
    async act(controls) {
      await waitForStations(controls)
      controls.store.dispatch(showFollowedOnMap())
    }
  },
  { name: 'balloonSheet', act: controls => selectStation(controls, 'QD6HAB-11') },
  { name: 'weatherSheet', act: controls => selectStation(controls, 'QW6MAR-13') },
  {
    name: 'cameraLock',
    async act(controls) {
      await selectStation(controls, 'QD6HAB-11')
      controls.store.dispatch(closeStationSheet())
    }
  },
  {
    name: 'sheetAfterPan',
    async act(controls) {
      await selectStation(controls, 'QE6GW-10')
      controls.services.stationFeed.setStations(buildColocatedStations(controls.store, 'QE6GW-10'))
      await moveMap(controls, { zoom: 8 })
    }
  },
  {
    name: 'loading',
    configure: services => services.stationFeed.setResponding(false),
    act: ({ waitForText }) => waitForText('map.status.loading')
  },
  { name: 'empty', act: controls => moveMap(controls, { lat: 39.4, lon: -123.8, zoom: 8.5 }) },
  {
    name: 'failed',
    configure({ stationFeed }) {
      stationFeed.subscribeToRange = (_prefix, _options, { onError }) => {
        onError(Object.assign(new Error('Simulated missing index'), { code: 'failed-precondition' }))
        return () => {}
      }
    },
    act: waitForStations
  },
  {
    name: 'delayedFeed',
    configure: services => services.stationFeed.stopRelay(),
    act: ({ tap }) => tap('map.connection.chip.delayed')
  },
  {
    name: 'offline',
    async act(controls) {
      await waitForStations(controls)
      controls.disconnectNetwork()
    }
  },
  {
    name: 'offlineWithRadio',
    async act(controls) {
      await waitForStations(controls)
      controls.disconnectNetwork()
      await receiveRfStations(controls, TCP_TNC_CONFIG)
    }
  },
  {
    name: 'firstLaunchOffline',
    profile: OPERATOR_PROFILE,
    configure: simulateUncachedStyle,
    arrange: ({ disconnectNetwork }) => disconnectNetwork(),
    async act(controls) {
      await controls.waitForText('map.noBaseMap')
      await receiveRfStations(controls)
    }
  },
  { name: 'missingToken', configure: simulateMissingToken },
  { name: 'landscapeSheet', size: { width: 844, height: 390 }, act: controls => selectStation(controls, 'QK6TRV-9') }
]
