import { encodePacket } from '@widepath/aprs'

import { SIMULATED_DESTINATION } from '../networkIds.js'

/**
 * A beacon is one periodic transmission: `{ source, path, rfPath, encodePayload({ sentAt, elapsedMs }), ...schedule }`.
 * Its last transmission before the start of the world is `ageMs` old. Earlier ones are `historyIntervalMs` apart and
 * at most `historyDurationMs` old. Later ones are `intervalMs` apart.
 */
function buildPacket({ source, path, rfPath, encodePayload }, startedAt, elapsedMs) {
  const sentAt = startedAt + elapsedMs
  const fields = { source, destination: SIMULATED_DESTINATION, payload: encodePayload({ sentAt, elapsedMs }) }
  return {
    line: encodePacket({ ...fields, path }),
    rfLine: rfPath ? encodePacket({ ...fields, path: rfPath }) : null,
    receivedAt: sentAt
  }
}

export function getBeaconHistory(beacon, startedAt) {
  const { ageMs, intervalMs, historyIntervalMs = intervalMs, historyDurationMs } = beacon
  const packetCount = Math.max(1, Math.ceil((historyDurationMs - ageMs) / historyIntervalMs))
  return Array.from({ length: packetCount }, (_, index) =>
    buildPacket(beacon, startedAt, -ageMs - index * historyIntervalMs)
  )
}

export function getBeaconPackets(beacon, startedAt, { afterAt, untilAt }) {
  const { ageMs, intervalMs, isSilent } = beacon
  if (isSilent) return []
  const packets = []
  const firstIndex = Math.floor((afterAt - startedAt + ageMs) / intervalMs) + 1
  for (let elapsedMs = firstIndex * intervalMs - ageMs; startedAt + elapsedMs <= untilAt; elapsedMs += intervalMs) {
    packets.push(buildPacket(beacon, startedAt, elapsedMs))
  }
  return packets
}
