import { showNotice } from '../../notices'
import { isAutoBeaconMode, selectProfile, updateProfile } from '../profileSlice'

/** Saves the identity form. The beacon mode was chosen for one callsign, so another callsign starts with it off. */
export const saveIdentity = identity => (dispatch, getState) => {
  const { callsign, beaconMode } = selectProfile(getState())
  const isSameCallsign = identity.callsign === callsign
  dispatch(updateProfile({ ...identity, beaconMode: isSameCallsign ? beaconMode : 'off' }))
  if (!isSameCallsign && isAutoBeaconMode(beaconMode)) dispatch(showNotice({ messageKey: 'identity.beaconsStopped' }))
}

export const removeIdentity = () =>
  saveIdentity({ callsign: null, ssid: 0, passcode: null, licenseConfirmed: false, comment: '' })

export const declinePrivacyZone = () => updateProfile({ privacyZone: null, hasDeclinedPrivacyZone: true })
