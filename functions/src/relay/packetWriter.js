import { extractAck } from '@widepath/domain'

import { buildInboxWrites, buildPacketWrite, buildStationWrite } from './documentWrites.js'
import { isInvalidDataError } from './relayDatabase.js'

const MAX_PACKETS_PER_BATCH = 240

/** Stores the packets of `intake` with their stations, messages and acks, one atomic batch at a time. */
export function createPacketWriter({ intake, stationCache, database, commitWrites, onAcksStored, logger }) {
  let uncommittedEntries = []
  let ackReports = Promise.resolve()

  // Not awaited: a slow or failing `onAcksStored` must not delay the feed.
  function reportAcks(entries) {
    const acks = entries.map(({ packet }) => extractAck(packet)).filter(Boolean)
    if (acks.length === 0) return
    ackReports = ackReports
      .then(() => onAcksStored(acks))
      .catch(error => logger.error('onAcksStored failed', { ackCount: acks.length, cause: error.message }))
  }

  async function commitEntries(entries) {
    const stations = await stationCache.mergeEntries(entries)
    await commitWrites([
      ...entries.flatMap(buildInboxWrites),
      ...entries.filter(({ packet }) => packet.isArchivable).map(buildPacketWrite),
      ...stations.map(buildStationWrite)
    ])
    stations.forEach(stationCache.setStation)
    reportAcks(entries)
  }

  /** Bisects a batch that Firestore refuses, so that only the invalid packet is lost. */
  async function commitValidEntries(entries) {
    try {
      await commitEntries(entries)
    } catch (error) {
      if (!isInvalidDataError(error)) throw error
      if (entries.length === 1) {
        logger.error('Firestore refused a packet', { stationId: entries[0].packet.stationId, cause: error.message })
        return
      }
      const middleIndex = Math.floor(entries.length / 2)
      await commitValidEntries(entries.slice(0, middleIndex))
      await commitValidEntries(entries.slice(middleIndex))
    }
  }

  async function storeNextBatch() {
    uncommittedEntries = intake.takeEntries(MAX_PACKETS_PER_BATCH)
    if (uncommittedEntries.length > 0) await commitValidEntries(uncommittedEntries)
    uncommittedEntries = []
  }

  async function storeAllPackets() {
    while (intake.getQueueSize() > 0) await storeNextBatch()
  }

  /** Stores, without the lease, the pending messages and acks that arrived before `untilAt`. */
  async function storePendingMessages(untilAt) {
    const entries = [...uncommittedEntries, ...intake.takeEntries(Infinity)].filter(
      ({ packet, receivedAt }) => packet.message && receivedAt < untilAt
    )
    if (entries.length > 0) await database.commitWrites(entries.flatMap(buildInboxWrites))
    reportAcks(entries)
  }

  return {
    storeNextBatch,
    storeAllPackets,
    storePendingMessages,
    hasFullBatch: () => intake.getQueueSize() >= MAX_PACKETS_PER_BATCH,
    waitForAckReports: () => ackReports
  }
}
