import { TEST_LOGIN } from '../../testLogins.js'

export const GRANTED_PERMISSIONS = {
  location: 'granted',
  backgroundLocation: 'granted',
  notifications: 'granted',
  bluetooth: 'granted'
}

/** In Berkeley, among the simulator's San Francisco Bay stations. */
export const HOME_POSITION = { lat: 37.8715, lon: -122.273, altitudeM: 52, speedKmh: 0 }

/** The profile of the test login, who may transmit. */
export const OPERATOR_PROFILE = { ...TEST_LOGIN, licenseConfirmed: true }
