import { SECOND_MS } from '@widepath/domain'

import { getSmartBeaconDueAt } from '../../tools/smartBeaconing'
import { selectPermittedPaths, selectTransmitAvailability } from '../outbox'
import { selectHasLocationPermission, selectHasPermission } from '../permissions'
import { isAutoBeaconMode, selectBeaconMode, selectProfile } from '../profile'
import { selectHasVisibleScreen } from '../runtime'
import { selectGapEndAt, selectMotion, selectPeriod } from './beaconSlice'

export const selectIsAutoBeaconOn = state => isAutoBeaconMode(selectBeaconMode(state))

export const selectHasBackgroundLocation = state => selectHasPermission(state, 'backgroundLocation')

/** Returns why no beacon can be sent in any mode, or null. */
export function selectBlockReason(state) {
  const { reason } = selectTransmitAvailability(state)
  return reason ?? (selectHasLocationPermission(state) ? null : 'noLocationPermission')
}

// A lost TNC only pauses beacons: a background service that has stopped cannot be restarted from the background.
export const selectIsAutoBeaconAllowed = state =>
  selectIsAutoBeaconOn(state) && selectHasLocationPermission(state) && selectPermittedPaths(state).length > 0

export const selectIsAutoBeaconRunning = state =>
  selectIsAutoBeaconAllowed(state) && (selectHasBackgroundLocation(state) || selectHasVisibleScreen(state))

export function selectHasReachablePath(state) {
  const { internet, rf } = selectTransmitAvailability(state)
  return [internet, rf].some(path => path.isSelected && path.isAllowed && path.isReachable)
}

/** Returns when the next automatic beacon is due, or null while none can be sent. */
export function selectAutoBeaconDueAt(state) {
  if (!selectIsAutoBeaconRunning(state) || !selectHasReachablePath(state)) return null

  const settings = selectProfile(state)
  const period = selectPeriod(state)
  const gapEndAt = selectGapEndAt(state)
  if (period === null) return gapEndAt
  if (settings.beaconMode === 'interval') return Math.max(period.startedAt + settings.intervalSec * SECOND_MS, gapEndAt)
  return getSmartBeaconDueAt({ period, gapEndAt, motion: selectMotion(state), settings })
}
