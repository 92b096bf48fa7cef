import { AMBIGUITY_CELL_CENTIMINUTES, CENTIMINUTES_PER_DEGREE } from '../constants.js'

/** Returns how many trailing digits of `minuteDigits` (`MMhh`) are blank. */
export function countAmbiguousDigits(minuteDigits) {
  return minuteDigits.length - minuteDigits.trimEnd().length
}

/**
 * Converts `minuteDigits` (`MMhh`) to a fraction of a degree. The last `ambiguityDigitCount` digits are ignored, which
 * gives the centre of the cell. Returns NaN for a blank among the other digits or more than 60 minutes.
 */
export function convertMinutesToDegrees(minuteDigits, ambiguityDigitCount) {
  const significantDigits = minuteDigits.slice(0, minuteDigits.length - ambiguityDigitCount)
  if (significantDigits.includes(' ')) return NaN

  const centerOffset = ambiguityDigitCount > 0 ? 0.5 : 0
  const centiminutes = (Number(significantDigits) + centerOffset) * AMBIGUITY_CELL_CENTIMINUTES[ambiguityDigitCount]
  // Exactly 60.00 is accepted: some trackers round the minutes without a carry into the degrees.
  return centiminutes <= CENTIMINUTES_PER_DEGREE ? centiminutes / CENTIMINUTES_PER_DEGREE : NaN
}

/** False for NaN, for an out-of-range value and for 0,0, which trackers send before their first fix. */
export function areCoordinatesValid(lat, lon) {
  return lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180 && (lat !== 0 || lon !== 0)
}

/** Returns a position without motion or altitude, or null when the coordinates are invalid. */
export function createPosition(lat, lon, symbolTable, symbolCode, ambiguityDigitCount = 0) {
  if (!areCoordinatesValid(lat, lon)) return null
  return { lat, lon, symbolTable, symbolCode, speedKmh: null, courseDeg: null, altitudeM: null, ambiguityDigitCount }
}

/** Returns `courseDeg` if it is from 1 to 360, else null. 0 means unknown. */
export function validateCourse(courseDeg) {
  return courseDeg >= 1 && courseDeg <= 360 ? courseDeg : null
}
