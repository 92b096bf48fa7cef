import { createSelector } from '@reduxjs/toolkit'
import { HOUR_MS, MINUTE_MS } from '@widepath/domain'

import { isStationMoving } from '../../tools/isStationMoving'
import { selectClockOffsetMs, selectIsOffline } from '../connection'
import { selectLocationErrorCode, selectUserPosition } from '../location'
import { selectHasLocationPermission } from '../permissions'
import { selectIsCarConnected } from '../runtime'
import { selectPlottedStations, selectStationById } from '../stations'
import { selectGuidance, selectHasCheckedPermissions, selectTargetId } from './carSlice'

// A vehicle reports every minute or two, and a fixed station every 30 minutes.
const MOVING_STALE_AGE_MS = 10 * MINUTE_MS
const STATIONARY_STALE_AGE_MS = HOUR_MS

/** The station that a connected car is guided to, or null. */
export function selectTarget(state) {
  const stationId = selectTargetId(state)
  return stationId !== null && selectIsCarConnected(state) ? selectStationById(state, stationId) : null
}

/** The stations on the car's map. The target keeps its marker after it has expired. */
export const selectCarStations = createSelector([selectPlottedStations, selectTarget], (stations, target) =>
  stations.concat(target && !stations.includes(target) ? [target] : [])
)

/** When the target's position becomes stale, on the phone's clock. There must be a target. */
export function selectTargetStaleAt(state) {
  const target = selectTarget(state)
  const staleAgeMs = isStationMoving(target) ? MOVING_STALE_AGE_MS : STATIONARY_STALE_AGE_MS
  return target.positionAt + staleAgeMs - selectClockOffsetMs(state)
}

export function selectIsTargetStale(state) {
  const target = selectTarget(state)
  return target !== null && target.positionAt === selectGuidance(state).stalePositionAt
}

/** 'noLocationPermission', 'noFix', 'offline' or null. */
export function selectCarStatus(state) {
  if (selectHasCheckedPermissions(state) && !selectHasLocationPermission(state)) return 'noLocationPermission'
  if (!selectUserPosition(state) || selectLocationErrorCode(state)) return 'noFix'
  return selectIsOffline(state) ? 'offline' : null
}
