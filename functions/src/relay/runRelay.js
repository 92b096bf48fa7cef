import { randomUUID } from 'node:crypto'

import { connectToFeed } from './feedConnection.js'
import { handOverLease, isHeldByUnrelatedRelay, takeOverLease } from './handover.js'
import { createLease, LeaseLostError } from './lease.js'
import { createPipeline } from './pipeline.js'
import { runWriteLoop } from './writeLoop.js'

async function relayUntilHandover(relay) {
  try {
    if (!(await takeOverLease(relay))) return 'redundant'
    await runWriteLoop(relay)
    await handOverLease(relay)
    return 'handedOver'
  } catch (error) {
    if (!(error instanceof LeaseLostError)) throw error
    // The new owner has not received what arrived before its own login.
    await relay.pipeline.packetWriter.storePendingMessages(relay.lease.getState().feedStartedAt ?? Infinity)
    return 'leaseLost'
  }
}

/**
 * Relays APRS-IS into `database` and resolves with the reason for stopping: 'handedOver', 'leaseLost', or 'redundant'
 * if a relay other than `predecessorId` is running. Rejects when `signal` aborts.
 *
 * `options` is `{ database, feedSettings, intervals, predecessorId, enqueueSuccessor, onAcksStored, logger, signal }`,
 * and optionally `queueCapacity`.
 */
export async function runRelay(options) {
  const { database, feedSettings, predecessorId, intervals, logger } = options
  const startedAt = Date.now()
  const relayId = randomUUID()
  const lease = createLease(database, { relayId, leaseDurationMs: intervals.leaseDurationMs })
  if (isHeldByUnrelatedRelay(await lease.fetchState(), { relayId, predecessorId })) return 'redundant'

  const pipeline = createPipeline({ ...options, commitWrites: lease.commitWrites })
  const feed = connectToFeed(feedSettings, {
    silenceTimeoutMs: intervals.silenceTimeoutMs,
    logger,
    onLine: pipeline.intake.receiveLine
  })
  try {
    return await relayUntilHandover({ ...options, relayId, startedAt, lease, pipeline, feed })
  } finally {
    feed.close()
    await pipeline.packetWriter.waitForAckReports()
  }
}
