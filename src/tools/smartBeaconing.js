import { HOUR_MS, SECOND_MS } from '@widepath/domain'

import { getDistanceM, wrapDegrees } from './geodesy'

// The turn threshold grows by this angle times the ratio of the fast speed to the current speed.
const TURN_SLOPE_DEG = 10
// Over a shorter time, position noise dominates a speed that is derived from two fixes.
const MIN_SPEED_ESTIMATE_INTERVAL_MS = 20 * SECOND_MS

export const SMART_PRESETS = {
  car: { smartFastKmh: 80, smartFastRateSec: 60, smartSlowKmh: 5, smartSlowRateSec: 1800, turnAngleDeg: 28 },
  bike: { smartFastKmh: 25, smartFastRateSec: 120, smartSlowKmh: 4, smartSlowRateSec: 1200, turnAngleDeg: 35 },
  walk: { smartFastKmh: 6, smartFastRateSec: 180, smartSlowKmh: 3, smartSlowRateSec: 600, turnAngleDeg: 60 }
}

export const INITIAL_MOTION = { speedKmh: 0, courseDeg: null, referenceFix: null, departedAt: null, arrivedAt: null }

/** Returns the key of SMART_PRESETS whose values `settings` has, or 'custom'. */
export function findPresetName(settings) {
  const matchesPreset = name => Object.entries(SMART_PRESETS[name]).every(([key, value]) => settings[key] === value)
  return Object.keys(SMART_PRESETS).find(matchesPreset) ?? 'custom'
}

// A phone that is carried indoors reports Wi-Fi fixes, which have no speed.
function measureSpeed({ speedKmh, referenceFix }, fix) {
  if (fix.speedKmh !== null || referenceFix === null) return { speedKmh: fix.speedKmh ?? 0, referenceFix: fix }

  const elapsedMs = fix.fixedAt - referenceFix.fixedAt
  if (elapsedMs < MIN_SPEED_ESTIMATE_INTERVAL_MS) return { speedKmh, referenceFix }

  const uncertaintyM = (referenceFix.accuracyM ?? 0) + (fix.accuracyM ?? 0)
  const distanceKm = Math.max(getDistanceM(referenceFix, fix) - uncertaintyM, 0) / 1000
  return { speedKmh: distanceKm / (elapsedMs / HOUR_MS), referenceFix: fix }
}

/** Returns `motion` after `fix`. A stop that ends at least `minMovingDurationMs` of movement sets `arrivedAt`. */
export function updateMotion(motion, fix, { now, smartSlowKmh, minMovingDurationMs }) {
  const nextMotion = { ...motion, ...measureSpeed(motion, fix), courseDeg: fix.courseDeg }
  if (nextMotion.speedKmh > smartSlowKmh) return { ...nextMotion, departedAt: motion.departedAt ?? now }

  const hasArrived = motion.departedAt !== null && now - motion.departedAt >= minMovingDurationMs
  return { ...nextMotion, departedAt: null, arrivedAt: hasArrived ? now : motion.arrivedAt }
}

function getRateSec(speedKmh, { smartFastKmh, smartFastRateSec, smartSlowKmh, smartSlowRateSec }) {
  if (speedKmh >= smartFastKmh) return smartFastRateSec
  if (speedKmh <= smartSlowKmh) return smartSlowRateSec
  return Math.min((smartFastRateSec * smartFastKmh) / speedKmh, smartSlowRateSec)
}

function hasTurned(previousCourseDeg, { speedKmh, courseDeg }, { smartFastKmh, smartSlowKmh, turnAngleDeg }) {
  if (speedKmh <= smartSlowKmh || courseDeg === null || previousCourseDeg === null) return false
  const thresholdDeg = turnAngleDeg + (TURN_SLOPE_DEG * smartFastKmh) / speedKmh
  return Math.abs(wrapDegrees(courseDeg - previousCourseDeg)) > thresholdDeg
}

/**
 * Returns when the next smart beacon is due. `period` is `{ startedAt, courseDeg }` at the previous beacon.
 * A turn or an arrival makes it due at `gapEndAt`, the end of the minimum gap between two beacons.
 */
export function getSmartBeaconDueAt({ period, gapEndAt, motion, settings }) {
  const hasArrived = motion.arrivedAt !== null && motion.arrivedAt > period.startedAt
  if (hasArrived || hasTurned(period.courseDeg, motion, settings)) return gapEndAt
  return Math.max(period.startedAt + Math.round(getRateSec(motion.speedKmh, settings) * SECOND_MS), gapEndAt)
}
