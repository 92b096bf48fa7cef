import { MINUTE_MS } from '@widepath/domain'

import { isInPrivacyZone } from '../../../tools/beaconPosition'
import {
  selectBeaconMode,
  selectNeedsPrivacyZoneOffer,
  selectPrivacyZone,
  selectProfile,
  updateProfile
} from '../../profile'
import { selectAutoBeaconDueAt, selectBlockReason, selectIsAutoBeaconOn } from '../beaconSelectors'
import { selectGapEndAt, selectHasFixTimedOut, selectIsBeaconQueued } from '../beaconSlice'
import { correctClockRollback, queueBeacon, startPeriod } from './deliveryActions'
import { waitForFix } from './fixActions'

// The fix timeout does not run while the app is suspended, and a later fix is not the position that the user chose.
const MAX_MANUAL_REQUEST_AGE_MS = MINUTE_MS

const buildRefusal = reason => ({ isQueued: false, reason })

function getManualRefusalReason(state) {
  const blockReason = selectBlockReason(state)
  if (blockReason) return blockReason
  if (selectBeaconMode(state) === 'off') return 'modeOff'
  if (Date.now() < selectGapEndAt(state)) return selectIsBeaconQueued(state) ? 'stillQueued' : 'tooSoon'
  return null
}

/**
 * Queues one beacon from a fresh fix, and resolves with `{ isQueued, reason }`.
 * After the reason 'privacyZone', ask the user and call it again with `isPrivacyZoneConfirmed`.
 */
export const sendManualBeacon =
  ({ isPrivacyZoneConfirmed = false } = {}) =>
  async (dispatch, getState) => {
    dispatch(correctClockRollback())
    const initialReason = getManualRefusalReason(getState())
    if (initialReason) return buildRefusal(initialReason)

    const requestedAt = Date.now()
    const fix = await dispatch(waitForFix())
    if (Date.now() - requestedAt > MAX_MANUAL_REQUEST_AGE_MS) return buildRefusal('noFix')

    const currentReason = getManualRefusalReason(getState())
    if (currentReason) return buildRefusal(currentReason)
    if (!fix) return buildRefusal(selectHasFixTimedOut(getState()) ? 'noFix' : 'settingsChanged')
    if (isInPrivacyZone(fix, selectPrivacyZone(getState())) && !isPrivacyZoneConfirmed) {
      return buildRefusal('privacyZone')
    }
    return dispatch(queueBeacon(fix))
  }

function isAutoBeaconDue(state) {
  const dueAt = selectAutoBeaconDueAt(state)
  return dueAt !== null && dueAt <= Date.now()
}

/** Waits for a fix for as long as the beacon is due. */
export const sendAutoBeacon = () => async (dispatch, getState) => {
  let fix = null
  while (fix === null) {
    fix = await dispatch(waitForFix())
    if (!isAutoBeaconDue(getState())) return
  }

  // A beacon in the zone is skipped, not postponed: beacons sent on exit would reveal its boundary.
  const isSkipped = isInPrivacyZone(fix, selectPrivacyZone(getState()))
  dispatch(isSkipped ? startPeriod(fix) : queueBeacon(fix))
}

function getAutoRefusalReason(state) {
  return selectBlockReason(state) ?? (selectNeedsPrivacyZoneOffer(state) ? 'privacyZoneNotOffered' : null)
}

/**
 * Switches between the last automatic mode and manual mode, and returns `{ isOn, reason }`.
 * After the reason 'privacyZoneNotOffered', ask the user, dispatch `declinePrivacyZone()` and call it again.
 */
export const setAutoBeacon = isOn => (dispatch, getState) => {
  if (isOn === selectIsAutoBeaconOn(getState())) return { isOn, reason: null }

  const reason = isOn ? getAutoRefusalReason(getState()) : null
  if (reason) return { isOn: false, reason }

  dispatch(updateProfile({ beaconMode: isOn ? selectProfile(getState()).lastAutoBeaconMode : 'manual' }))
  return { isOn, reason: null }
}
