import { SECOND_MS } from '@widepath/domain'

import { getDistanceM } from './geodesy'
import { isStationMoving } from './isStationMoving'

/** The north-south size of the cell that a position stands for, indexed by `ambiguityDigitCount`. */
export const AMBIGUITY_CELL_SIZES_M = [18.52, 185.2, 1852, 18_520, 111_120]

const MAX_AMBIGUITY_DIGIT_COUNT = AMBIGUITY_CELL_SIZES_M.length - 1
const MAX_EXACT_ACCURACY_M = 50
const UNKNOWN_ACCURACY_M = 1000
const MAX_PREFERRED_FIX_AGE_MS = 15 * SECOND_MS
// A fix expires at 60 s, so this leaves 15 s for the queue.
const MAX_FIX_AGE_MS = 45 * SECOND_MS

const getAccuracyM = fix => fix.accuracyM ?? UNKNOWN_ACCURACY_M
// After the phone's clock is set back, an old fix has a time in the future.
const getAgeMs = (fix, now) => Math.abs(now - fix.fixedAt)

/** Returns how many digits must be blanked so that the position claims no more precision than `fix` has. */
function getMinAmbiguityDigitCount(fix) {
  const accuracyM = getAccuracyM(fix)
  if (accuracyM <= MAX_EXACT_ACCURACY_M) return 0
  const digitCount = AMBIGUITY_CELL_SIZES_M.findIndex(cellSizeM => accuracyM <= cellSizeM)
  return digitCount === -1 ? MAX_AMBIGUITY_DIGIT_COUNT : digitCount
}

/** A receiver without a solution reports the position 0,0. */
export function isTransmittableFix(fix, now) {
  return fix !== null && (fix.lat !== 0 || fix.lon !== 0) && getAgeMs(fix, now) <= MAX_FIX_AGE_MS
}

/** Whether `fix` is so recent and accurate that waiting for another would not improve the beacon. */
export function isPreferredFix(fix, now, ambiguityDigitCount) {
  return (
    isTransmittableFix(fix, now) &&
    getAgeMs(fix, now) <= MAX_PREFERRED_FIX_AGE_MS &&
    getMinAmbiguityDigitCount(fix) <= ambiguityDigitCount
  )
}

/** `privacyZone` is `{ lat, lon, radiusM }` or null. A fix is inside if its error circle touches the zone. */
export function isInPrivacyZone(fix, privacyZone) {
  return privacyZone !== null && getDistanceM(fix, privacyZone) <= privacyZone.radiusM + getAccuracyM(fix)
}

/** Returns the fields of `encodePosition` for a beacon from `fix`. */
export function buildBeaconContent(fix, profile) {
  const ambiguityDigitCount = Math.max(profile.ambiguityDigitCount, getMinAmbiguityDigitCount(fix))
  const isMoving = isStationMoving(fix)
  return {
    lat: fix.lat,
    lon: fix.lon,
    speedKmh: isMoving ? fix.speedKmh : null,
    courseDeg: isMoving ? fix.courseDeg : null,
    // An altitude would narrow an ambiguous position down to a contour line.
    altitudeM: ambiguityDigitCount === 0 ? fix.altitudeM : null,
    symbolTable: profile.symbolTable,
    symbolCode: profile.symbolCode,
    comment: profile.comment,
    ambiguityDigitCount
  }
}
