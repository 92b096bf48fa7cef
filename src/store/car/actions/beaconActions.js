import { selectBeaconStatus, sendManualBeacon, setAutoBeacon } from '../../beacon'
import { declinePrivacyZone, selectBeaconMode, updateProfile } from '../../profile'
import { setBeaconRequestedAt, showCarAlert } from '../carSlice'

const CONFIRMATION_KIND_BY_REASON = {
  modeOff: 'confirmFirstBeacon',
  privacyZone: 'confirmPrivacyZone',
  privacyZoneNotOffered: 'confirmAutoBeacon'
}

function showRefusal(refusalKind, reason) {
  const confirmationKind = CONFIRMATION_KIND_BY_REASON[reason]
  return showCarAlert(confirmationKind ? { kind: confirmationKind } : { kind: refusalKind, reason })
}

/** Sends one beacon and reports its progress in the car. `options` are passed to sendManualBeacon. */
export const sendCarBeacon = options => async (dispatch, getState) => {
  const requestedAt = Date.now()
  const pendingResult = dispatch(sendManualBeacon(options))
  const isLocating = ['locating', 'noFix'].includes(selectBeaconStatus(getState()).activity)
  if (isLocating) dispatch(showCarAlert({ kind: 'beaconLocating' }))

  const { isQueued, reason } = await pendingResult
  dispatch(isQueued ? setBeaconRequestedAt(requestedAt) : showRefusal('beaconRefused', reason))
}

export const confirmFirstCarBeacon = () => (dispatch, getState) => {
  if (selectBeaconMode(getState()) === 'off') dispatch(updateProfile({ beaconMode: 'manual' }))
  return dispatch(sendCarBeacon())
}

export const setCarAutoBeacon = isOn => dispatch => {
  const { reason } = dispatch(setAutoBeacon(isOn))
  if (reason) dispatch(showRefusal('autoBeaconRefused', reason))
  else dispatch(showCarAlert({ kind: isOn ? 'autoBeaconOn' : 'autoBeaconOff' }))
}

export const confirmCarAutoBeacon = () => dispatch => {
  dispatch(declinePrivacyZone())
  dispatch(setCarAutoBeacon(true))
}
