import { ANALOG_CHANNEL_COUNT, DIGITAL_CHANNEL_COUNT } from '../constants.js'
import { readBase91 } from './base91.js'
import { parseNumber, removeMatch } from './text.js'

// `MIC` replaces the sequence number on some trackers.
const FRAME_HEADER_PATTERN = /^T#(?:(\d+),|MIC,?)/
const BITS_PATTERN = /^[01]{8}/
// Pairs of base-91 digits: the sequence number, one to five analog values, then the digital bits.
const COMMENT_TELEMETRY_PATTERN = /\|((?:[!-{]{2}){2,7})\|/
const ANALOG_CHANNEL_INDEXES = [...Array(ANALOG_CHANNEL_COUNT).keys()]
const DIGITAL_CHANNEL_INDEXES = [...Array(DIGITAL_CHANNEL_COUNT).keys()]

/** Returns the eight binary digits at the start of `field` as booleans, or null. */
export function parseBits(field = '') {
  return BITS_PATTERN.test(field) ? DIGITAL_CHANNEL_INDEXES.map(index => field[index] === '1') : null
}

export function decodeTelemetry(packet) {
  const headerMatch = FRAME_HEADER_PATTERN.exec(packet.payload)
  if (!headerMatch) return

  const fields = packet.payload.slice(headerMatch[0].length).split(',')
  const analog = ANALOG_CHANNEL_INDEXES.map(index => parseNumber(fields[index]))
  const digital = parseBits(fields[ANALOG_CHANNEL_COUNT])
  if (digital === null && analog.every(value => value === null)) return

  packet.type = 'telemetry'
  packet.telemetry = { seq: parseNumber(headerMatch[1]), analog, digital }
}

function readPair(digits, pairIndex) {
  return pairIndex * 2 < digits.length ? readBase91(digits, pairIndex * 2, 2) : null
}

/** Copies base-91 telemetry (`|ss1122334455bb|`) from `text` to `packet`. Returns `text` without it. */
export function extractCommentTelemetry(packet, text) {
  const match = text.includes('|') && COMMENT_TELEMETRY_PATTERN.exec(text)
  if (!match) return text

  const digits = match[1]
  const bits = readPair(digits, 1 + ANALOG_CHANNEL_COUNT)
  packet.telemetry = {
    seq: readPair(digits, 0),
    analog: ANALOG_CHANNEL_INDEXES.map(index => readPair(digits, 1 + index)),
    // The first channel is the least significant bit.
    digital: bits === null ? null : DIGITAL_CHANNEL_INDEXES.map(index => (bits & (1 << index)) !== 0)
  }
  return removeMatch(match)
}
