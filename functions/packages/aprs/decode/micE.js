import { KMH_PER_KNOT } from '../constants.js'
import { readBase91 } from './base91.js'
import { decodeComment } from './comment.js'
import { convertMinutesToDegrees, countAmbiguousDigits, createPosition, validateCourse } from './coordinates.js'
import { removeMatch } from './text.js'

// Each destination character holds one latitude digit or a blank. From `P` on, it also sets a flag.
const DESTINATION_PATTERN = /^[0-9A-JP-Y]{2}[0-9A-LP-Z][0-9LP-Z]{3}(?:-|$)/
const DESTINATION_CHARACTERS = '0123456789ABCDEFGHIJKLPQRSTUVWXYZ'
const LATITUDE_DIGITS = '01234567890123456789  0123456789 '
const LATITUDE_DIGIT_COUNT = 6
const FIRST_FLAG_CHARACTER = 'P'
const NORTH_FLAG_INDEX = 3
const LONGITUDE_OFFSET_FLAG_INDEX = 4
const WEST_FLAG_INDEX = 5

// Identifier; longitude degrees, minutes and hundredths; three bytes of speed and course; symbol code and table.
// eslint-disable-next-line no-control-regex -- Mic-E sends a value plus 28, so 0 to 3 are control characters.
const PAYLOAD_PATTERN = /^.[&-\x7f][&-a][\x1c-\x7f]{4}[!-~][/\\0-9A-Z]/
const FIXED_FIELDS_LENGTH = 9
const VALUE_OFFSET = 28

// Three base-91 digits. The range of the first one covers 56 km and keeps text such as `{v32}` from matching.
const ALTITUDE_PATTERN = /[!-(][!-{]{2}\}/
const ALTITUDE_DATUM_M = -10_000

// A radio identifies its model by a prefix and a suffix around the comment (github.com/aprsorg/aprs-deviceid).
const TWO_CHARACTER_SUFFIX_PATTERN = /(?:_[ -9]?|\([58]|\|[34]|[*^]v|:2|\[1)$/
const DEVICE_SUFFIX_PATTERNS_BY_PREFIX = {
  '>': /[=^&]$/,
  ']': /=$/,
  '`': TWO_CHARACTER_SUFFIX_PATTERN,
  "'": TWO_CHARACTER_SUFFIX_PATTERN
}

function readValue(payload, index) {
  return payload.charCodeAt(index) - VALUE_OFFSET
}

function readLatitudeDigits(destination) {
  let digits = ''
  for (let index = 0; index < LATITUDE_DIGIT_COUNT; index++) {
    digits += LATITUDE_DIGITS[DESTINATION_CHARACTERS.indexOf(destination[index])]
  }
  return digits
}

// To stay printable, 0 to 9 degrees are sent as 190 to 199, and 100 to 109 as 180 to 189.
function readLongitudeDegrees(destination, payload) {
  const hasOffset = destination[LONGITUDE_OFFSET_FLAG_INDEX] >= FIRST_FLAG_CHARACTER
  const degrees = readValue(payload, 1) + (hasOffset ? 100 : 0)
  if (degrees >= 190) return degrees - 190
  return degrees >= 180 ? degrees - 80 : degrees
}

// To stay printable, 0 to 9 minutes are sent as 60 to 69.
function readLongitudeMinuteDigits(payload) {
  const centiminutes = (readValue(payload, 2) % 60) * 100 + readValue(payload, 3)
  return String(centiminutes).padStart(4, '0')
}

function parsePosition(destination, payload) {
  const latDigits = readLatitudeDigits(destination)
  const latMinuteDigits = latDigits.slice(2)
  const lonMinuteDigits = readLongitudeMinuteDigits(payload)
  const ambiguityDigitCount = countAmbiguousDigits(latMinuteDigits)
  const lat = Number(latDigits.slice(0, 2)) + convertMinutesToDegrees(latMinuteDigits, ambiguityDigitCount)
  const lon = readLongitudeDegrees(destination, payload) + convertMinutesToDegrees(lonMinuteDigits, ambiguityDigitCount)
  const isNorth = destination[NORTH_FLAG_INDEX] >= FIRST_FLAG_CHARACTER
  const isWest = destination[WEST_FLAG_INDEX] >= FIRST_FLAG_CHARACTER
  return createPosition(isNorth ? lat : -lat, isWest ? -lon : lon, payload[8], payload[7], ambiguityDigitCount)
}

// The three values are the digit pairs of SSSCCC. A sender may add 800 to the speed and 400 to the course.
function addMotion(position, payload) {
  const digits = readValue(payload, 4) * 10_000 + readValue(payload, 5) * 100 + readValue(payload, 6)
  const course = digits % 1000
  position.speedKmh = (Math.floor(digits / 1000) % 800) * KMH_PER_KNOT
  position.courseDeg = validateCourse(course >= 400 ? course - 400 : course)
}

function removeDeviceMarkers(text) {
  const suffixPattern = DEVICE_SUFFIX_PATTERNS_BY_PREFIX[text[0]]
  // `'` is also the first digit of an altitude of about 40 km.
  const startsWithAltitude = text[3] === '}'
  return suffixPattern && !startsWithAltitude ? text.slice(1).trimEnd().replace(suffixPattern, '') : text
}

function extractAltitude(position, text) {
  const match = ALTITUDE_PATTERN.exec(text)
  if (!match) return text

  position.altitudeM = ALTITUDE_DATUM_M + readBase91(text, match.index, 3)
  return removeMatch(match)
}

export function decodeMicE(packet) {
  const { destination, payload } = packet
  if (!DESTINATION_PATTERN.test(destination) || !PAYLOAD_PATTERN.test(payload)) return
  const position = parsePosition(destination, payload)
  if (!position) return

  packet.type = 'position'
  packet.position = position
  addMotion(position, payload)
  const text = removeDeviceMarkers(payload.slice(FIXED_FIELDS_LENGTH))
  decodeComment(packet, extractAltitude(position, text))
}
