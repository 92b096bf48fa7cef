import { Buffer } from 'buffer'

import {
  KMH_PER_KNOT,
  MAX_PAYLOAD_BYTES,
  METERS_PER_FOOT,
  NAME_FIELD_WIDTH,
  WEATHER_SYMBOL_CODE
} from '../constants.js'
import { formatCoordinates } from './coordinates.js'
import { assertByteLength, assertMatch, assertText, formatDirection, formatInteger } from './fields.js'

const UNKNOWN_COURSE_AND_SPEED = '.../...'
// Matched against bytes: decoders take any text with a slash at byte index 3 for course and speed.
const DATA_EXTENSION_PATTERN = /^(...\/|PHG|RNG|DFS|T\d\d1)/
// The start of an altitude (`/A=001234`) or a DAO (`!W12!`), which decoders accept anywhere in a comment.
const EMBEDDED_FIELD_PREFIX_PATTERN = /\/A=(?=[-\d])|!(?=[A-Z][ -~]{2}!)/gi
const OBJECT_NAME_PATTERN = /^[!-~][ -~]{0,8}$/

function formatAltitude(altitudeM) {
  return Number.isFinite(altitudeM) ? `/A=${formatInteger(altitudeM / METERS_PER_FOOT, 6)}` : ''
}

/** Inserts a space wherever a decoder would read `comment` as an altitude, a DAO, a bearing or a weather field. */
function escapeComment(comment, symbolCode) {
  if (!comment) return ''
  assertText('comment', comment)
  const separator = comment.startsWith('/') || symbolCode === WEATHER_SYMBOL_CODE ? ' ' : ''
  return separator + comment.replace(EMBEDDED_FIELD_PREFIX_PATTERN, '$& ')
}

function formatDataExtension({ symbolCode, speedKmh, courseDeg }, followingText) {
  if (Number.isFinite(speedKmh) && speedKmh >= 0 && symbolCode !== WEATHER_SYMBOL_CODE) {
    return `${formatDirection(courseDeg)}/${formatInteger(speedKmh / KMH_PER_KNOT, 3)}`
  }
  const resemblesExtension = DATA_EXTENSION_PATTERN.test(Buffer.from(followingText).toString('latin1'))
  return resemblesExtension ? UNKNOWN_COURSE_AND_SPEED : ''
}

function encodeReport(prefix, report) {
  const text = formatAltitude(report.altitudeM) + escapeComment(report.comment, report.symbolCode)
  const payload = prefix + formatCoordinates(report) + formatDataExtension(report, text) + text
  assertByteLength('payload', payload, MAX_PAYLOAD_BYTES)
  return payload
}

/**
 * Returns the information field of an uncompressed position. `report` has `lat`, `lon`, `symbolTable`, `symbolCode`
 * and optionally `speedKmh`, `courseDeg`, `altitudeM`, `comment` and `ambiguityDigitCount`.
 * A negative `speedKmh` or `courseDeg` means unknown, as in the platforms' location APIs.
 */
export function encodePosition(report) {
  return encodeReport('=', report)
}

/** Returns the information field of an object. `reportedAt` is in epoch ms; `report` is as for encodePosition. */
export function encodeObject({ name, isKilled = false, reportedAt, ...report }) {
  assertMatch('name', name, OBJECT_NAME_PATTERN)
  const date = new Date(reportedAt)
  if (Number.isNaN(date.getTime())) throw new RangeError(`reportedAt must be in epoch ms, received ${reportedAt}`)

  const timeParts = [date.getUTCDate(), date.getUTCHours(), date.getUTCMinutes()]
  const timestamp = timeParts.map(part => formatInteger(part, 2)).join('')
  return encodeReport(`;${name.padEnd(NAME_FIELD_WIDTH)}${isKilled ? '_' : '*'}${timestamp}z`, report)
}
