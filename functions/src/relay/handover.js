import { setTimeout as sleep } from 'node:timers/promises'

import { isLeaseActive } from './lease.js'

export function isHeldByUnrelatedRelay(leaseState, { relayId, predecessorId }) {
  return isLeaseActive(leaseState) && ![relayId, predecessorId].includes(leaseState.ownerId)
}

/** Resolves with true once the lease has been transferred or has expired, and with false if another relay gets it. */
async function waitForLease(relay) {
  const { relayId, lease, feed, intervals } = relay
  for (;;) {
    const leaseState = await lease.fetchState()
    if (leaseState.ownerId === relayId) return true
    if (isHeldByUnrelatedRelay(leaseState, relay)) return false

    if (!isLeaseActive(leaseState)) {
      await lease.tryAcquire(feed.getConnectedAt() ?? Date.now())
    } else if (feed.isConnected() && !lease.isHandoverRequested()) {
      await lease.requestHandover(leaseState.ownerId)
    } else {
      await sleep(intervals.batchIntervalMs)
    }
  }
}

/** Loads the stored state and obtains the lease, while the feed fills the queue. Resolves with whether it succeeded. */
export async function takeOverLease(relay) {
  const { lease, pipeline } = relay
  const lastCommitAt = lease.getState().version?.toMillis()
  await pipeline.stationCache.loadActiveStations()
  if (!(await waitForLease(relay))) return false

  const { duplicateKeys } = lease.getState()
  if (duplicateKeys) pipeline.intake.importDuplicateKeys(duplicateKeys)
  // The previous owner kept writing during the load.
  if (lastCommitAt) await pipeline.stationCache.loadUpdatedStations(lastCommitAt)
  await pipeline.tileWriter.loadStoredTiles()
  return true
}

/** Stores everything received, then passes the lease on with the keys by which the successor skips those packets. */
export async function handOverLease({ lease, feed, pipeline, intervals }) {
  const closeAt = Date.now() + intervals.handoverOverlapMs
  while (Date.now() < closeAt) {
    await pipeline.packetWriter.storeNextBatch()
    await sleep(intervals.batchIntervalMs)
  }
  feed.close()
  await pipeline.packetWriter.storeAllPackets()
  await lease.transferToSuccessor(pipeline.intake.exportDuplicateKeys())
}
