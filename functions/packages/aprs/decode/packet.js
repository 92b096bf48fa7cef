import { removeZeroSsid } from '../callsign.js'
import { parseHeader } from './header.js'
import { decodeMessage } from './message.js'
import { decodeMicE } from './micE.js'
import { decodeNmea } from './nmea.js'
import { decodeItem, decodeObject } from './object.js'
import { decodeBeaconText, decodePosition, decodeTimestampedPosition } from './position.js'
import { decodeStatus } from './status.js'
import { decodeTelemetry } from './telemetry.js'
import { decodeUltimeterLog, decodeUltimeterPacket } from './ultimeter.js'
import { decodePositionlessWeather } from './weather.js'

const THIRD_PARTY_IDENTIFIER = '}'
const NO_ARCHIVE_MARKER = '!x!'

// Keyed by the first character of the payload. A decoder fills in `packet`, or leaves it as type `other`.
const DECODERS_BY_IDENTIFIER = {
  '!': packet => (packet.payload.startsWith('!!') ? decodeUltimeterLog(packet) : decodePosition(packet)),
  $: packet => (packet.payload.startsWith('$ULTW') ? decodeUltimeterPacket(packet) : decodeNmea(packet)),
  '=': decodePosition,
  '/': decodeTimestampedPosition,
  '@': decodeTimestampedPosition,
  '`': decodeMicE,
  "'": decodeMicE,
  ';': decodeObject,
  ')': decodeItem,
  ':': decodeMessage,
  '>': decodeStatus,
  _: decodePositionlessWeather,
  T: decodeTelemetry
}

/** Returns the header of the innermost packet, which is `outerHeader` unless the payload is a third-party packet. */
function unwrapThirdParty(outerHeader) {
  let header = outerHeader
  while (header.payload[0] === THIRD_PARTY_IDENTIFIER) {
    const innerHeader = parseHeader(header.payload.slice(1))
    if (!innerHeader) break
    header = innerHeader
  }
  return header
}

function createPacket(line, outerHeader) {
  const header = unwrapThirdParty(outerHeader)
  return {
    raw: line,
    type: 'other',
    sourceCallsign: outerHeader.source,
    senderId: removeZeroSsid(header.source.toUpperCase()),
    stationId: header.source,
    destination: header.destination,
    path: header.path,
    payload: header.payload,
    comment: null,
    statusText: null,
    position: null,
    weather: null,
    telemetry: null,
    telemetryDefinition: null,
    message: null,
    object: null,
    thirdPartyGateway: header === outerHeader ? null : outerHeader.source,
    isArchivable: true
  }
}

/** Decodes a TNC2 line. Returns null for an invalid header and type `other` for an undecodable payload. Never throws. */
export function parsePacket(line) {
  const header = parseHeader(line)
  if (!header) return null

  const packet = createPacket(line, header)
  const decodePayload = DECODERS_BY_IDENTIFIER[packet.payload[0]] ?? decodeBeaconText
  decodePayload(packet)

  // Base-91 coordinates and telemetry can contain the marker by coincidence, so only a position's comment counts.
  const freeText = packet.position ? packet.comment : packet.payload
  packet.isArchivable = !freeText?.includes(NO_ARCHIVE_MARKER)
  return packet
}
