import { decodePositionReport, decodeTimestampedReport } from './position.js'

const OBJECT_PATTERN = /^;([ -~]{9})([*_])/
const ITEM_PATTERN = /^\)([ "-^`-~]{3,9})([!_])/
const KILLED_MARKER = '_'

function decodeNamedReport(packet, pattern, decodeReport) {
  const match = pattern.exec(packet.payload)
  const name = match?.[1].trim()
  if (!name) return

  decodeReport(packet, packet.payload.slice(match[0].length))
  const isKilled = match[2] === KILLED_MARKER
  // Removing an object needs only its name.
  if (packet.position || isKilled) {
    packet.stationId = name
    packet.object = { ownerCallsign: packet.senderId, isKilled }
  }
}

export function decodeObject(packet) {
  decodeNamedReport(packet, OBJECT_PATTERN, decodeTimestampedReport)
}

export function decodeItem(packet) {
  decodeNamedReport(packet, ITEM_PATTERN, decodePositionReport)
}
