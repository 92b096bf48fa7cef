import { KMH_PER_KNOT } from '../constants.js'
import { decodeComment } from './comment.js'
import { createPosition, validateCourse } from './coordinates.js'
import { getNmeaSymbol } from './nmeaSymbol.js'
import { parseNumber } from './text.js'

const SENTENCE_PATTERN = /^\$(G[A-Z](RMC|GGA|GLL),[^*]*)(?:\*([0-9A-Fa-f]{2})(.*))?/
const COORDINATE_PATTERN = /^(\d{1,3})([0-5]\d\.\d+)$/

// Indexes into the comma-separated fields. Hemisphere, longitude and hemisphere follow the latitude.
const LAYOUTS_BY_SENTENCE_TYPE = {
  RMC: { latIndex: 3, statusIndex: 2, noFixStatus: 'V', speedIndex: 7, courseIndex: 8 },
  GGA: { latIndex: 2, statusIndex: 6, noFixStatus: '0', altitudeIndex: 9 },
  GLL: { latIndex: 1, statusIndex: 6, noFixStatus: 'V' }
}

function computeChecksum(sentence) {
  let checksum = 0
  for (let index = 0; index < sentence.length; index++) checksum ^= sentence.charCodeAt(index)
  return checksum
}

/** Reads `DDDMM.mmmm` at `index` and the hemisphere after it. Returns signed degrees, or NaN. */
function readCoordinate(fields, index, positiveLetter, negativeLetter) {
  const match = COORDINATE_PATTERN.exec(fields[index])
  const hemisphere = fields[index + 1]
  if (!match || (hemisphere !== positiveLetter && hemisphere !== negativeLetter)) return NaN

  const degrees = Number(match[1]) + Number(match[2]) / 60
  return hemisphere === negativeLetter ? -degrees : degrees
}

function addMotionAndAltitude(position, fields, layout) {
  const speedKnots = parseNumber(fields[layout.speedIndex])
  const courseDeg = parseNumber(fields[layout.courseIndex])
  if (speedKnots !== null && speedKnots >= 0) position.speedKmh = speedKnots * KMH_PER_KNOT
  // In NMEA, course 0 is north and an unknown course is an empty field.
  if (courseDeg !== null) position.courseDeg = validateCourse(Math.round(courseDeg) || 360)
  position.altitudeM = parseNumber(fields[layout.altitudeIndex])
}

export function decodeNmea(packet) {
  const match = SENTENCE_PATTERN.exec(packet.payload)
  if (!match) return
  const [, sentence, sentenceType, checksum, comment = ''] = match
  if (checksum && parseInt(checksum, 16) !== computeChecksum(sentence)) return

  const layout = LAYOUTS_BY_SENTENCE_TYPE[sentenceType]
  const fields = sentence.split(',')
  if (fields[layout.statusIndex] === layout.noFixStatus) return

  const lat = readCoordinate(fields, layout.latIndex, 'N', 'S')
  const lon = readCoordinate(fields, layout.latIndex + 2, 'E', 'W')
  const { symbolTable, symbolCode } = getNmeaSymbol(packet)
  const position = createPosition(lat, lon, symbolTable, symbolCode)
  if (!position) return

  addMotionAndAltitude(position, fields, layout)
  packet.type = 'position'
  packet.position = position
  decodeComment(packet, comment)
  // The sentence already holds the digits that a DAO in the comment adds.
  Object.assign(position, { lat, lon })
}
