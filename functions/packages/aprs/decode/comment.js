import { CENTIMINUTES_PER_DEGREE, METERS_PER_FOOT } from '../constants.js'
import { BASE91_RADIX, readBase91 } from './base91.js'
import { areCoordinatesValid } from './coordinates.js'
import { extractCommentTelemetry } from './telemetry.js'
import { cleanText, removeMatch } from './text.js'

const ALTITUDE_PATTERN = /\/A=(-\d{5}|\d{6})/
// `W` (WGS 84) precedes one decimal digit per axis, and `w` one base-91 digit. Blanks state only the datum.
const DAO_PATTERN = /!(?:W(\d\d)|w([!-{]{2})|[Ww] {2})!/

function extractAltitude(position, text) {
  const match = text.includes('/A=') && ALTITUDE_PATTERN.exec(text)
  if (!match) return text

  position.altitudeM = Number(match[1]) * METERS_PER_FOOT
  return removeMatch(match)
}

function increaseMagnitude(degrees, centiminutes) {
  // 00000.00W is -0, and its extra precision points west.
  const sign = degrees < 0 || Object.is(degrees, -0) ? -1 : 1
  return degrees + (sign * centiminutes) / CENTIMINUTES_PER_DEGREE
}

function refinePosition(position, latCentiminutes, lonCentiminutes) {
  const lat = increaseMagnitude(position.lat, latCentiminutes)
  const lon = increaseMagnitude(position.lon, lonCentiminutes)
  if (position.ambiguityDigitCount > 0 || !areCoordinatesValid(lat, lon)) return
  position.lat = lat
  position.lon = lon
}

function extractDao(position, text) {
  const match = text.includes('!') && DAO_PATTERN.exec(text)
  if (!match) return text

  const [, decimalDigits, base91Digits] = match
  if (decimalDigits) {
    refinePosition(position, Number(decimalDigits[0]) / 10, Number(decimalDigits[1]) / 10)
  } else if (base91Digits) {
    refinePosition(
      position,
      readBase91(base91Digits, 0, 1) / BASE91_RADIX,
      readBase91(base91Digits, 1, 1) / BASE91_RADIX
    )
  }
  return removeMatch(match)
}

/** Decodes the telemetry, altitude and DAO in `text`, which follows `packet.position`. The rest is the comment. */
export function decodeComment(packet, text) {
  // Telemetry is first because its base-91 digits can resemble a DAO.
  let comment = extractCommentTelemetry(packet, text)
  comment = extractAltitude(packet.position, comment)
  comment = extractDao(packet.position, comment)
  // A leading slash delimits the comment from the preceding field.
  packet.comment = cleanText(comment[0] === '/' ? comment.slice(1) : comment)
}
