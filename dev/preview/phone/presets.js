import { TEST_LOGIN } from '../../testLogins.js'

export { HOME_POSITION } from '../../simulator/world/index.js'

export const GRANTED_PERMISSIONS = {
  location: 'granted',
  backgroundLocation: 'granted',
  notifications: 'granted',
  bluetooth: 'granted'
}

/** The profile of the test login, who may transmit. */
export const OPERATOR_PROFILE = { ...TEST_LOGIN, licenseConfirmed: true }
