import { KMH_PER_KNOT, METERS_PER_FOOT } from '../constants.js'
import { readBase91 } from './base91.js'
import { createPosition } from './coordinates.js'

export const COMPRESSED_LENGTH = 13

// /YYYYXXXX$csT  symbol table, latitude, longitude, symbol code, course, speed, compression type
// 0123456789012
const COMPRESSED_PATTERN = /^[/\\A-Za-j][!-{]{8}[!-~][ -{]{3}/
const COURSE_INDEX = 10
const SPEED_INDEX = 11
const TYPE_INDEX = 12

const LAT_UNITS_PER_DEGREE = 380_926
const LON_UNITS_PER_DEGREE = 190_463
const DEGREES_PER_COURSE_UNIT = 4
const SPEED_BASE = 1.08
const ALTITUDE_BASE = 1.002
const RADIO_RANGE_MARKER = '{'
const NMEA_SOURCE_BITS = 0b11000
const GGA_SOURCE = 0b10000
// A leading digit would start an uncompressed position, so the overlays 0 to 9 are sent as letters.
const DIGIT_OVERLAY_LETTERS = 'abcdefghij'

function parseSymbolTable(character) {
  const digit = DIGIT_OVERLAY_LETTERS.indexOf(character)
  return digit === -1 ? character : String(digit)
}

function addMotionOrAltitude(position, text) {
  if (text[COURSE_INDEX] === ' ' || text[SPEED_INDEX] === ' ') return

  if ((readBase91(text, TYPE_INDEX, 1) & NMEA_SOURCE_BITS) === GGA_SOURCE) {
    position.altitudeM = ALTITUDE_BASE ** readBase91(text, COURSE_INDEX, 2) * METERS_PER_FOOT
  } else if (text[COURSE_INDEX] !== RADIO_RANGE_MARKER) {
    position.courseDeg = readBase91(text, COURSE_INDEX, 1) * DEGREES_PER_COURSE_UNIT || 360
    position.speedKmh = (SPEED_BASE ** readBase91(text, SPEED_INDEX, 1) - 1) * KMH_PER_KNOT
  }
}

/** Returns the compressed position at the start of `text`, or null. */
export function parseCompressedPosition(text) {
  if (!COMPRESSED_PATTERN.test(text)) return null

  const lat = 90 - readBase91(text, 1, 4) / LAT_UNITS_PER_DEGREE
  const lon = readBase91(text, 5, 4) / LON_UNITS_PER_DEGREE - 180
  const position = createPosition(lat, lon, parseSymbolTable(text[0]), text[9])
  if (position) addMotionOrAltitude(position, text)
  return position
}
