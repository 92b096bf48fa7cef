import { SERVER_ID } from '../networkIds.js'

// 512 bytes, less CR and LF.
const MAX_LINE_BYTES = 510
const DROPPED_SOURCE_PATTERN = /^(N0CALL|NOCALL|SERVER)(-|$)/
const DROPPED_PATH_PATTERN = /^(NOGATE|RFONLY|TCPXX|qAZ)\*?$/
const LOOPED_THIRD_PARTY_PATTERN = /^\}[^:]*TCPIP/

/** Returns `line` with its q-construct, as APRS-IS distributes it, or null when APRS-IS drops it. */
export function admitPacket(line, loginId) {
  const match = /^(([^>]+)>([^:]+)):(.+)$/s.exec(line)
  if (!match) return null
  const [, header, source, addresses, payload] = match
  const path = addresses.split(',').slice(1)
  if (DROPPED_SOURCE_PATTERN.test(source)) return null
  if (path.some(address => DROPPED_PATH_PATTERN.test(address))) return null
  if (LOOPED_THIRD_PARTY_PATTERN.test(payload)) return null

  const qConstruct = source === loginId ? `qAC,${SERVER_ID}` : `qAR,${loginId}`
  const admittedLine = `${header},${qConstruct}:${payload}`
  return Buffer.byteLength(admittedLine) <= MAX_LINE_BYTES ? admittedLine : null
}
