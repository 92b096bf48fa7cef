import { updateProfile } from '../../../src/store/profile'
import { connectFakeTnc } from '../../fakes/connectFakeTnc'
import { HOME_POSITION, OPERATOR_PROFILE } from '../../preview/phone/presets'

const HOME_ZONE = { ...HOME_POSITION, radiusM: 500 }
const DISTANT_ZONE = { lat: 37.77, lon: -122.44, radiusM: 500 }
const OPERATOR_TAB = { tab: 'Profile', profile: OPERATOR_PROFILE }
const IDENTITY_FORM = {
  route: { name: 'Identity' },
  profile: { ...OPERATOR_PROFILE, comment: 'Hiking, listening on 146.520' }
}
const SYMBOL_PICKER = { route: { name: 'SymbolPicker', params: { symbolTable: '/', symbolCode: '[' } } }
const BEACON_SETTINGS = { route: { name: 'BeaconSettings' }, profile: OPERATOR_PROFILE }
const ZONE_EDITOR = { route: { name: 'PrivacyZone' }, profile: OPERATOR_PROFILE }

export const scenes = [
  { name: 'listener', tab: 'Profile' },
  { name: 'beaconOff', ...OPERATOR_TAB },
  {
    name: 'smart',
    ...OPERATOR_TAB,
    async arrange({ store, services, waitForState }) {
      await connectFakeTnc(store)
      store.dispatch(updateProfile({ beaconMode: 'smart', transmitVia: 'both', privacyZone: DISTANT_ZONE }))
      await waitForState(state => state.beacon.lastSentBeacon?.via === 'both')
      services.tnc.receiveLine(services.tnc.transmittedLines[0].replace('WIDE1-1', 'QN6DBL-3*'))
    }
  },
  { name: 'bottom', ...OPERATOR_TAB, act: ({ scrollTo }) => scrollTo('profile.publicNotice') },
  { name: 'invalidPasscode', tab: 'Profile', profile: { ...OPERATOR_PROFILE, passcode: 12345 } },
  {
    name: 'backgroundDisclosure',
    ...OPERATOR_TAB,
    permissions: { location: 'granted', backgroundLocation: 'requestable' },
    act: ({ tap }) => tap('beacon.modes.smart')
  },
  { name: 'zoneOffer', ...OPERATOR_TAB, act: ({ tap }) => tap('beacon.modes.smart') },
  { name: 'identityEmpty', route: { name: 'Identity' } },
  { name: 'identity', ...IDENTITY_FORM },
  { name: 'identityPreview', ...IDENTITY_FORM, act: ({ scrollTo }) => scrollTo('identity.remove') },
  { name: 'identitySsid', ...IDENTITY_FORM, act: ({ tap }) => tap('identity.ssid') },
  {
    name: 'identityErrors',
    ...IDENTITY_FORM,
    async act({ typeText }) {
      await typeText('identity.passcode', '12345')
      await typeText('identity.comment', 'QRV 2 m | 70 cm')
    }
  },
  {
    name: 'identityDiscard',
    ...IDENTITY_FORM,
    async act({ typeText, tap }) {
      await typeText('identity.callsign', 'qa')
      await tap('common.back')
    }
  },
  { name: 'symbols', ...SYMBOL_PICKER },
  {
    name: 'symbolsOverlay',
    route: { name: 'SymbolPicker', params: { symbolTable: 'E', symbolCode: '>' } }
  },
  { name: 'symbolsNoResults', ...SYMBOL_PICKER, act: ({ typeText }) => typeText('symbolPicker.search', 'zzz') },
  { name: 'settings', ...BEACON_SETTINGS },
  {
    name: 'settingsErrors',
    ...BEACON_SETTINGS,
    settings: { units: 'imperial' },
    async act({ typeText, tap }) {
      await typeText('beaconSettings.fields.smartFastRateSec', '5')
      await tap('common.save')
    }
  },
  { name: 'settingsPrecision', ...BEACON_SETTINGS, act: ({ tap }) => tap('beaconSettings.precision') },
  { name: 'zoneNew', ...ZONE_EDITOR },
  { name: 'zoneSaved', ...ZONE_EDITOR, profile: { ...OPERATOR_PROFILE, privacyZone: { ...HOME_ZONE, radiusM: 5000 } } },
  { name: 'zoneNoLocation', ...ZONE_EDITOR, permissions: { location: 'blocked' } }
]
