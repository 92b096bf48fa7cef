import { removeZeroSsid } from '../callsign.js'
import { parseHeader } from './header.js'

export function parsePacket(line) {
  const header = parseHeader(line)
  if (!header) return null
  const senderId = removeZeroSsid(header.source)
  return {
    raw: line,
    type: 'other',
    sourceCallsign: header.source,
    senderId,
    stationId: senderId,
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
    thirdPartyGateway: null,
    isArchivable: !header.payload.includes('!x!')
  }
}
