import { parsePacket } from '@widepath/aprs'
import { createDuplicateFilter, getDuplicateKey } from '@widepath/domain'
import { hash } from 'node:crypto'

import { createPacketQueue } from './packetQueue.js'

// Two minutes at the network's design rate. As JSON, this many digests fit in the 1 MiB lease document.
const HANDOVER_KEY_COUNT = 25_000
// Bounds memory by shortening the window above five times the design rate. APRS-IS removes duplicates too.
const MAX_KEY_COUNT = 32_000
const DIGEST_LENGTH = 12

function getDuplicateDigest(packet) {
  return hash('sha256', getDuplicateKey(packet), 'base64url').slice(0, DIGEST_LENGTH)
}

// The payload of a message starts with a colon, so most lines are excluded without parsing.
function isMessageLine(line) {
  return line.includes('::') && parsePacket(line)?.type === 'message'
}

/**
 * Queues lines, and returns them as `{ packet, receivedAt, sequenceNumber }` without duplicates.
 * They are parsed when dequeued, since a parsed packet takes several times the memory of its line.
 */
export function createPacketIntake({ queueCapacity, duplicateWindowMs, logger }) {
  const queue = createPacketQueue(queueCapacity)
  const duplicateFilter = createDuplicateFilter(duplicateWindowMs, {
    minKeyCount: HANDOVER_KEY_COUNT,
    maxKeyCount: MAX_KEY_COUNT
  })
  let lineCount = 0

  function receiveLine(line, receivedAt) {
    queue.addEntry({ line, receivedAt, sequenceNumber: lineCount++, isMessage: isMessageLine(line) })
  }

  // Duplicates are removed when dequeued, because a successor queues packets before it has its predecessor's keys.
  function takeEntries(maxCount) {
    const droppedCount = queue.takeDroppedCount()
    if (droppedCount > 0) logger.warn('Packet queue overflowed', { droppedCount, queueCapacity })
    return queue
      .takeEntries(maxCount)
      .map(({ line, receivedAt, sequenceNumber }) => ({ packet: parsePacket(line), receivedAt, sequenceNumber }))
      .filter(({ packet, receivedAt }) => packet && duplicateFilter.acceptKey(getDuplicateDigest(packet), receivedAt))
  }

  return {
    receiveLine,
    takeEntries,
    getQueueSize: queue.getSize,
    exportDuplicateKeys: () => JSON.stringify(duplicateFilter.exportEntries().slice(-HANDOVER_KEY_COUNT)),
    importDuplicateKeys: json => duplicateFilter.importEntries(JSON.parse(json))
  }
}
