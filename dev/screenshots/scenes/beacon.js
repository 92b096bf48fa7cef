import { expireFixRequest } from '../../../src/store/beacon/actions/fixActions'
import { updateProfile } from '../../../src/store/profile'
import { connectFakeTnc } from '../../fakes/connectFakeTnc'
import { HOME_POSITION, OPERATOR_PROFILE } from '../../preview/phone/presets'

const MANUAL_PROFILE = { ...OPERATOR_PROFILE, beaconMode: 'manual' }
const INTERVAL_PROFILE = { ...OPERATOR_PROFILE, beaconMode: 'interval' }
const HOME_ZONE = { ...HOME_POSITION, radiusM: 500 }

const tapBeacon = ({ tap }) => tap('beacon.sendNow')
const waitForStatus = status => controls => controls.waitForState(state => state.beacon.lastBeacon?.status === status)

async function tapBeaconAndSkipWait(controls) {
  await tapBeacon(controls)
  controls.store.dispatch(expireFixRequest())
}

export const scenes = [
  { name: 'firstBeacon', tab: 'Map', profile: OPERATOR_PROFILE, act: tapBeacon },
  { name: 'scheduled', tab: 'Map', profile: INTERVAL_PROFILE, act: waitForStatus('sent') },
  { name: 'blocked', tab: 'Map', profile: { ...MANUAL_PROFILE, passcode: 12345 } },
  { name: 'zoneConfirmation', tab: 'Map', profile: { ...MANUAL_PROFILE, privacyZone: HOME_ZONE }, act: tapBeacon },
  {
    name: 'sheet',
    tab: 'Map',
    profile: { ...INTERVAL_PROFILE, transmitVia: 'both' },
    permissions: { location: 'granted', backgroundLocation: 'requestable' },
    arrange: waitForStatus('sent'),
    act: ({ tap }) => tap('beacon.status')
  },
  {
    name: 'rfNotSelected',
    tab: 'Map',
    profile: { ...MANUAL_PROFILE, passcode: null },
    arrange: ({ store }) => connectFakeTnc(store),
    act: ({ tap }) => tap('beacon.status')
  },
  { name: 'locating', tab: 'Profile', profile: MANUAL_PROFILE, position: null, act: tapBeacon },
  { name: 'inZone', tab: 'Profile', profile: { ...INTERVAL_PROFILE, privacyZone: HOME_ZONE } },
  { name: 'noLocation', tab: 'Profile', profile: INTERVAL_PROFILE, permissions: { location: 'blocked' } },
  {
    name: 'failed',
    tab: 'Profile',
    profile: INTERVAL_PROFILE,
    configure: services => services.outbox.setErrorCode('permissionDenied'),
    act: waitForStatus('failed')
  },
  {
    name: 'offline',
    tab: 'Profile',
    profile: MANUAL_PROFILE,
    async act({ store, disconnectNetwork }) {
      await disconnectNetwork()
      store.dispatch(updateProfile({ beaconMode: 'smart' }))
    }
  },
  {
    name: 'approximate',
    tab: 'Profile',
    profile: MANUAL_PROFILE,
    position: { ...HOME_POSITION, accuracyM: 2000 },
    async act(controls) {
      await tapBeaconAndSkipWait(controls)
      await waitForStatus('sent')(controls)
    }
  },
  { name: 'noFix', tab: 'Profile', profile: MANUAL_PROFILE, position: null, act: tapBeaconAndSkipWait }
]
