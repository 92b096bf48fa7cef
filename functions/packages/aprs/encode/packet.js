import { TOCALL } from '../constants.js'
import { assertByteLength, assertMatch, assertSingleLine, assertStationId } from './fields.js'

// APRS-IS allows 512 bytes, including CRLF and the q-construct that the server adds.
const MAX_PACKET_BYTES = 498
const PATH_ELEMENT_PATTERN = /^[A-Za-z0-9-]{1,9}\*?$/

/** Returns a TNC2 line without a line ending. */
export function encodePacket({ source, destination = TOCALL, path = [], payload }) {
  assertStationId('source', source)
  assertStationId('destination', destination)
  path.forEach(element => assertMatch('path element', element, PATH_ELEMENT_PATTERN))
  assertSingleLine('payload', payload)

  const line = `${source}>${[destination, ...path].join(',')}:${payload}`
  assertByteLength('packet', line, MAX_PACKET_BYTES)
  return line
}
