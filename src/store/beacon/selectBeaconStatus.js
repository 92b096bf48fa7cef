import { createSelector, lruMemoize } from '@reduxjs/toolkit'

import { isInPrivacyZone } from '../../tools/beaconPosition'
import { selectHasBackgroundFailure } from '../background'
import { selectFix } from '../location'
import { selectBeaconMode, selectPrivacyZone } from '../profile'
import {
  selectAutoBeaconDueAt,
  selectBlockReason,
  selectHasBackgroundLocation,
  selectHasReachablePath,
  selectIsAutoBeaconAllowed,
  selectIsAutoBeaconOn
} from './beaconSelectors'
import {
  selectHasFixTimedOut,
  selectIsBeaconQueued,
  selectIsWaitingForFix,
  selectLastBeacon,
  selectLastSentBeacon
} from './beaconSlice'

function selectAutoActivity(state) {
  const fix = selectFix(state)
  if (!selectHasReachablePath(state)) return 'offline'
  if (selectHasFixTimedOut(state) && selectIsWaitingForFix(state)) return 'noFix'
  if (fix && isInPrivacyZone(fix, selectPrivacyZone(state))) return 'privacyZone'
  return selectIsWaitingForFix(state) ? 'locating' : 'scheduled'
}

function selectActivity(state) {
  if (selectBlockReason(state)) return 'blocked'
  if (selectBeaconMode(state) === 'off') return 'off'
  if (selectIsBeaconQueued(state)) return selectHasReachablePath(state) ? 'sending' : 'offline'
  if (selectIsAutoBeaconOn(state)) return selectAutoActivity(state)
  return selectIsWaitingForFix(state) ? 'locating' : 'ready'
}

function selectFailureReason(state) {
  if (selectHasFixTimedOut(state)) return 'noFix'
  return selectLastBeacon(state)?.failureReason ?? null
}

function selectBackgroundIssue(state) {
  if (!selectIsAutoBeaconAllowed(state)) return null
  if (!selectHasBackgroundLocation(state)) return 'noPermission'
  return selectHasBackgroundFailure(state) ? 'serviceRefused' : null
}

/**
 * `activity` is 'blocked' (see `blockReason`), 'off', 'ready', 'locating', 'sending' or 'offline', or in the automatic
 * modes also 'noFix', 'privacyZone' or 'scheduled' (see `nextDueAt`, on the phone's clock).
 * `failureReason` is 'noFix' or a failure code of the outbox, if the last attempt failed.
 */
export const selectBeaconStatus = createSelector(
  [
    selectActivity,
    selectBlockReason,
    selectAutoBeaconDueAt,
    selectLastSentBeacon,
    selectFailureReason,
    selectBackgroundIssue
  ],
  (activity, blockReason, nextDueAt, lastSentBeacon, failureReason, backgroundIssue) => ({
    activity,
    blockReason,
    nextDueAt,
    lastSentBeacon,
    failureReason,
    backgroundIssue
  }),
  // The default memoizer keeps one result for every value of `nextDueAt`.
  { memoize: lruMemoize }
)
