import { SECOND_MS } from '@widepath/domain'

import { getDistanceM } from './geodesy'

const MAX_ACCURACY_M = 30
const MIN_STEP_M = 5
// A receiver at rest reports speeds below this.
const MIN_MOVING_SPEED_KMH = 2
// `accuracyM` is a 68% radius, so two fixes of a receiver at rest are at times more than three radii apart.
const JITTER_RADIUS_COUNT = 4
// Above the ground speed of an airliner.
const MAX_SPEED_MPS = 400

export function isAccurateFix({ accuracyM }) {
  return accuracyM !== null && accuracyM <= MAX_ACCURACY_M
}

/** Returns false if no vehicle could have moved from `previousFix` to `fix` in the time between them. */
export function isPlausibleStep(previousFix, fix) {
  const elapsedSeconds = Math.abs(fix.fixedAt - previousFix.fixedAt) / SECOND_MS
  return getDistanceM(previousFix, fix) <= MAX_SPEED_MPS * elapsedSeconds
}

/**
 * Returns true if `fix` is further from `recordedFix` than GPS jitter explains.
 * The speed only lowers the threshold, because a slow walk often has a speed of 0 or null.
 */
export function hasMoved(recordedFix, fix) {
  const radiusM = Math.max(recordedFix.accuracyM, fix.accuracyM, MIN_STEP_M)
  const hasMovingSpeed = fix.speedKmh !== null && fix.speedKmh >= MIN_MOVING_SPEED_KMH
  return getDistanceM(recordedFix, fix) >= (hasMovingSpeed ? radiusM : JITTER_RADIUS_COUNT * radiusM)
}
