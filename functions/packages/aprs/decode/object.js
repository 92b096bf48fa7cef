import { decodePositionReport, TIMESTAMP_LENGTH } from './position.js'

const OBJECT_PATTERN = /^;([ -~]{9})([*_])/
const ITEM_PATTERN = /^\)([ "-^`-~]{3,9})([!_])/
const KILLED_MARKER = '_'

function decodeNamedReport(packet, pattern, timestampLength) {
  const match = pattern.exec(packet.payload)
  const name = match?.[1].trim()
  if (!name) return

  decodePositionReport(packet, packet.payload.slice(match[0].length + timestampLength))
  const isKilled = match[2] === KILLED_MARKER
  // Removing an object needs only its name.
  if (packet.position || isKilled) {
    packet.stationId = name
    packet.object = { ownerCallsign: packet.senderId, isKilled }
  }
}

export function decodeObject(packet) {
  decodeNamedReport(packet, OBJECT_PATTERN, TIMESTAMP_LENGTH)
}

export function decodeItem(packet) {
  decodeNamedReport(packet, ITEM_PATTERN, 0)
}
