import { addFollow } from '../../../src/store/follows'
import { selectStationById } from '../../../src/store/stations'
import { HeadUnit } from '../../preview/car/HeadUnit'
import { SCREEN_SIZE } from '../../preview/car/MapSurface'
import { HOME_POSITION, OPERATOR_PROFILE } from '../../preview/phone/presets'

const VEHICLE_ID = 'QK6TRV-9'
const TRUCK_ID = 'QK6OLD-9'
const STALE_AGE_MS = 25 * 60_000
const MANUAL_PROFILE = { ...OPERATOR_PROFILE, beaconMode: 'manual', hasDeclinedPrivacyZone: true }
const NO_LOCATION = { location: 'blocked' }

function CarScreen({ services }) {
  return <HeadUnit headUnit={services.car.headUnit} />
}

/** Presses the buttons named in `taps`, runs `act`, and waits for the alert text of `alertKey`. */
function defineScene({ platform = 'android', followedIds = [], taps = [], act, alertKey, ...scene }) {
  return {
    ...scene,
    Root: CarScreen,
    size: SCREEN_SIZE,
    arrange({ store, services }) {
      const isNight = window.matchMedia('(prefers-color-scheme: dark)').matches
      followedIds.forEach(stationId => store.dispatch(addFollow(stationId)))
      services.car.headUnit.connect({ platform, colorScheme: isNight ? 'dark' : 'light', hasAlertTimeout: false })
    },
    async act(controls) {
      for (const name of taps) await controls.tap(name)
      await act?.(controls)
      if (alertKey) await controls.waitForText(alertKey)
    }
  }
}

const guideTo = stationId => ({ followedIds: [stationId], taps: ['car.actions.followed', stationId] })

const reportTruck = (courseAndSpeed, ageMs) => services =>
  services.stationFeed.receiveLine(`${TRUCK_ID}>APRS,TCPIP*:!3754.00N/12208.00Wk${courseAndSpeed}`, Date.now() - ageMs)

const driveTo =
  stationId =>
  ({ store, services }) => {
    const { lat, lon } = selectStationById(store.getState(), stationId)
    services.location.emitFix({ lat: lat - 0.0008, lon })
  }

function failMapInitialization(services) {
  services.map.initialize = () => Promise.reject(new Error('Simulated Mapbox failure'))
}

function openMissingMapsApp({ services, tap }) {
  services.car.headUnit.updateState({ hasMapsApp: false })
  return tap('car.actions.openInMaps')
}

export const scenes = [
  { name: 'map' },
  { name: 'guidance', ...guideTo(VEHICLE_ID) },
  { name: 'guidanceCarPlay', platform: 'ios', ...guideTo(VEHICLE_ID) },
  {
    name: 'guidanceStale',
    configure: reportTruck('090/040', STALE_AGE_MS),
    ...guideTo(TRUCK_ID),
    alertKey: 'car.alerts.stale.title'
  },
  {
    name: 'guidanceOffline',
    ...guideTo(VEHICLE_ID),
    act: ({ disconnectNetwork }) => disconnectNetwork(),
    alertKey: 'car.status.offline.description'
  },
  {
    name: 'arrived',
    configure: reportTruck('', 0),
    ...guideTo(TRUCK_ID),
    act: driveTo(TRUCK_ID),
    alertKey: 'car.alerts.arrived.title'
  },
  { name: 'caughtUp', ...guideTo(VEHICLE_ID), act: driveTo(VEHICLE_ID), alertKey: 'car.alerts.caughtUp.description' },
  { name: 'mapsRefused', ...guideTo(VEHICLE_ID), act: openMissingMapsApp, alertKey: 'car.alerts.mapsFailed.title' },
  { name: 'mapFailure', configure: failMapInitialization },
  { name: 'panMode', taps: ['pan', 'zoomOut'] },
  { name: 'nearby', taps: ['car.actions.nearby'] },
  { name: 'nearbyEmpty', stations: 'none', taps: ['car.actions.nearby'] },
  {
    name: 'nearbyLoading',
    configure: services => services.stationFeed.setResponding(false),
    taps: ['car.actions.nearby']
  },
  { name: 'nearbyNoLocation', permissions: NO_LOCATION, taps: ['car.actions.nearby'] },
  { name: 'followed', followedIds: [VEHICLE_ID, 'QA6JLS', 'QN6DBL-3', 'QK6OFF-7'], taps: ['car.actions.followed'] },
  { name: 'followedEmpty', taps: ['car.actions.followed'] },
  {
    name: 'noLocation',
    permissions: NO_LOCATION,
    followedIds: [VEHICLE_ID],
    taps: ['car.status.noLocationPermission.title'],
    alertKey: 'car.status.noLocationPermission.description'
  },
  { name: 'noFix', position: null, ...guideTo(VEHICLE_ID), alertKey: 'car.status.noFix.description' },
  { name: 'offline', act: ({ disconnectNetwork }) => disconnectNetwork(), alertKey: 'car.status.offline.description' },
  { name: 'beaconSent', profile: MANUAL_PROFILE, taps: ['sendBeacon'], alertKey: 'car.alerts.beaconSent.title' },
  {
    name: 'beaconLocating',
    profile: MANUAL_PROFILE,
    position: null,
    taps: ['sendBeacon'],
    alertKey: 'car.alerts.beaconLocating.title'
  },
  { name: 'beaconRefused', taps: ['sendBeacon'], alertKey: 'car.reasons.noCallsign' },
  {
    name: 'beaconFirst',
    profile: OPERATOR_PROFILE,
    taps: ['sendBeacon'],
    alertKey: 'car.alerts.confirmFirstBeacon.title'
  },
  {
    name: 'beaconPrivacyZone',
    profile: { ...MANUAL_PROFILE, privacyZone: { ...HOME_POSITION, radiusM: 500 } },
    taps: ['sendBeacon'],
    alertKey: 'car.alerts.confirmPrivacyZone.title'
  },
  {
    name: 'autoBeaconFirst',
    profile: OPERATOR_PROFILE,
    taps: ['autoBeaconOff'],
    alertKey: 'car.alerts.confirmAutoBeacon.title'
  },
  { name: 'autoBeacon', profile: MANUAL_PROFILE, taps: ['autoBeaconOff'], alertKey: 'car.alerts.autoBeaconOn.title' }
].map(defineScene)
