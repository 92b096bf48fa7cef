import { Buffer } from 'buffer'

import { formatStationId, parseStationId } from '../callsign.js'
import { MAX_DIGIPEATER_COUNT, MAX_PAYLOAD_BYTES } from '../constants.js'
import { parseHeader } from '../decode/header.js'
import { assertByteLength, assertMatch, assertSingleLine } from '../encode/fields.js'

const CALLSIGN_BYTES = 6
const ADDRESS_BYTES = 7
const UI_CONTROL = 0x03
const POLL_FINAL_BIT = 0x10
const NO_LAYER_3_PROTOCOL_ID = 0xf0

// The last byte of an address. Its top bit means "command" in the destination and "repeated" in a digipeater.
const FLAG_BIT = 0x80
const RESERVED_BITS = 0x60
const SSID_BITS = 0x1e
const LAST_ADDRESS_BIT = 0x01

const ADDRESS_PATTERN = /^[A-Z0-9]{1,6}(-(\d|1[0-5]))?$/
const PADDED_CALLSIGN_PATTERN = /^[A-Z0-9]+ *$/
const LINE_BREAK_PATTERN = /[\r\n]/

function encodeAddress({ stationId, hasFlag }) {
  assertMatch('AX.25 address', stationId, ADDRESS_PATTERN)
  const { callsign, ssid } = parseStationId(stationId)
  const callsignBytes = Array.from(callsign.padEnd(CALLSIGN_BYTES), character => character.charCodeAt(0) << 1)
  return [...callsignBytes, (hasFlag ? FLAG_BIT : 0) | RESERVED_BITS | (ssid << 1)]
}

// TNC2 text marks only the last digipeater that repeated the frame; AX.25 flags it and all before it.
function parsePath(path) {
  if (path.length > MAX_DIGIPEATER_COUNT) {
    throw new RangeError(`path must have at most ${MAX_DIGIPEATER_COUNT} digipeaters, received ${path.length}`)
  }
  const lastRepeatedIndex = path.findLastIndex(element => element.endsWith('*'))
  return path.map((element, index) => ({ stationId: element.replace(/\*$/, ''), hasFlag: index <= lastRepeatedIndex }))
}

function formatPath(digipeaters) {
  const lastRepeatedIndex = digipeaters.findLastIndex(digipeater => digipeater.hasFlag)
  return digipeaters.map(({ stationId }, index) => (index === lastRepeatedIndex ? `${stationId}*` : stationId))
}

/** Converts a TNC2 line to a UI frame without flags or checksum, which the TNC adds. Returns a Uint8Array. */
export function encodeAx25Frame(line) {
  const header = parseHeader(line)
  if (!header) throw new RangeError(`line must be a TNC2 packet, received ${JSON.stringify(line)}`)
  assertSingleLine('line', line)
  assertByteLength('payload', header.payload, MAX_PAYLOAD_BYTES)

  const addressBytes = [
    { stationId: header.destination, hasFlag: true },
    { stationId: header.source, hasFlag: false },
    ...parsePath(header.path)
  ].flatMap(encodeAddress)
  addressBytes[addressBytes.length - 1] |= LAST_ADDRESS_BIT
  return Uint8Array.from([...addressBytes, UI_CONTROL, NO_LAYER_3_PROTOCOL_ID, ...Buffer.from(header.payload)])
}

function decodeAddress(bytes) {
  const callsign = Array.from(bytes.slice(0, CALLSIGN_BYTES), byte => String.fromCharCode(byte >> 1)).join('')
  if (!PADDED_CALLSIGN_PATTERN.test(callsign)) return null

  const lastByte = bytes[CALLSIGN_BYTES]
  const stationId = formatStationId({ callsign: callsign.trimEnd(), ssid: (lastByte & SSID_BITS) >> 1 })
  return { stationId, hasFlag: (lastByte & FLAG_BIT) !== 0 }
}

function decodeAddresses(bytes) {
  const addressCount = (bytes.findIndex(byte => byte & LAST_ADDRESS_BIT) + 1) / ADDRESS_BYTES
  if (!Number.isInteger(addressCount) || addressCount < 2 || addressCount > 2 + MAX_DIGIPEATER_COUNT) return null

  const addresses = Array.from({ length: addressCount }, (_, index) =>
    decodeAddress(bytes.slice(index * ADDRESS_BYTES, (index + 1) * ADDRESS_BYTES))
  )
  return addresses.includes(null) ? null : addresses
}

/** Converts a UI frame to a TNC2 line. Returns null for any other frame. */
export function decodeAx25Frame(bytes) {
  const addresses = decodeAddresses(bytes)
  if (!addresses) return null

  const controlIndex = addresses.length * ADDRESS_BYTES
  const isUiFrame = (bytes[controlIndex] & ~POLL_FINAL_BIT) === UI_CONTROL
  if (!isUiFrame || bytes[controlIndex + 1] !== NO_LAYER_3_PROTOCOL_ID) return null

  // iGates truncate at the first line break. Doing the same makes the RF and internet copies of a packet equal.
  const informationField = Buffer.from(bytes).toString('utf8', controlIndex + 2)
  const [payload] = informationField.split(LINE_BREAK_PATTERN, 1)
  const [destination, source, ...digipeaters] = addresses
  return `${source.stationId}>${[destination.stationId, ...formatPath(digipeaters)].join(',')}:${payload}`
}
