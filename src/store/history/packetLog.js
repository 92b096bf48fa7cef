import { LOG_KINDS } from './logKinds'

export const compareNewestFirst = (first, second) => second.receivedAt - first.receivedAt

/**
 * Returns a log whose packets, newest first, are no older than `sinceAt`. It retains those of `previousLog`, if any.
 * `serverPackets` has no gap: it holds every packet from `completeSinceAt` up to its newest one.
 */
export function createLog({ kind, stationId, sinceAt }, previousLog, rfPackets) {
  const serverPackets = previousLog?.serverPackets.filter(packet => packet.receivedAt >= sinceAt) ?? []
  const log = {
    kind,
    stationId,
    sinceAt,
    serverPackets,
    rfPackets: [],
    completeSinceAt: serverPackets.length > 0 ? Math.max(previousLog.completeSinceAt, sinceAt) : Infinity,
    loadStatus: 'loading',
    pageStatus: 'idle'
  }
  return addRfPackets(log, rfPackets)
}

// Packets that were not loaded can share the timestamp of the oldest loaded one.
const getTimeAfterOldest = packets => packets.at(-1).receivedAt + 1

function getCompleteSinceAt({ packets, sinceAt, limit }) {
  return packets.length < limit ? sinceAt : getTimeAfterOldest(packets)
}

export function truncateLog(log, maxPacketCount = LOG_KINDS[log.kind].maxPacketCount) {
  if (log.serverPackets.length <= maxPacketCount) return log
  const serverPackets = log.serverPackets.slice(0, maxPacketCount)
  return { ...log, serverPackets, completeSinceAt: getTimeAfterOldest(serverPackets) }
}

/** Merges the listener's `result`, `{ packets, sinceAt, limit }`. Known packets keep their identity. */
export function mergeNewestPackets(log, result) {
  const knownPacketById = new Map(log.serverPackets.slice(0, result.limit).map(packet => [packet.id, packet]))
  // Without a packet in common, more packets arrived than the listener reads, and those between are missing.
  if (!result.packets.some(packet => knownPacketById.has(packet.id))) {
    return { ...log, serverPackets: result.packets, completeSinceAt: getCompleteSinceAt(result) }
  }

  const resultIds = new Set(result.packets.map(packet => packet.id))
  const newestPackets = result.packets.map(packet => knownPacketById.get(packet.id) ?? packet)
  const olderPackets = log.serverPackets.filter(packet => !resultIds.has(packet.id))
  return truncateLog({ ...log, serverPackets: newestPackets.concat(olderPackets) })
}

/** Appends a page, `{ packets, sinceAt, limit, before }`, unless the log no longer ends with the packet `before`. */
export function appendOlderPackets(log, page) {
  if (log.serverPackets.at(-1)?.id !== page.before.id) return log
  return { ...log, serverPackets: log.serverPackets.concat(page.packets), completeSinceAt: getCompleteSinceAt(page) }
}

/** Returns the newest `maxPacketCount` packets of both lists, each once. */
export function mergeRfPackets(knownPackets, addedPackets, maxPacketCount) {
  const addedIds = new Set(addedPackets.map(packet => packet.id))
  return addedPackets
    .concat(knownPackets.filter(packet => !addedIds.has(packet.id)))
    .sort(compareNewestFirst)
    .slice(0, maxPacketCount)
}

/** Adds those of the RF `packets` that belong to the log. */
export function addRfPackets(log, packets) {
  const ownPackets = packets.filter(packet => packet.stationId === log.stationId && packet.receivedAt >= log.sinceAt)
  if (ownPackets.length === 0) return log
  return { ...log, rfPackets: mergeRfPackets(log.rfPackets, ownPackets, LOG_KINDS[log.kind].maxPacketCount) }
}
