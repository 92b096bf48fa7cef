import { setTimeout as sleep, setImmediate as yieldToEventLoop } from 'node:timers/promises'

import { buildHeartbeatWrite } from './documentWrites.js'
import { createPeriodicJob } from './periodicJob.js'

function createHeartbeatJob({ feed, lease, intervals }) {
  let dueAt = 0
  let wasConnected
  return async function publishHeartbeatIfDue() {
    const isConnected = feed.isConnected()
    if (Date.now() < dueAt && isConnected === wasConnected) return
    dueAt = Date.now() + intervals.heartbeatIntervalMs
    wasConnected = isConnected
    await lease.commitWrites([buildHeartbeatWrite(isConnected)])
  }
}

function createSuccessorJob({ relayId, startedAt, enqueueSuccessor, intervals, logger }) {
  // Not awaited: a slow task queue must not delay the feed. The job repeats until a successor is ready.
  function requestSuccessor() {
    enqueueSuccessor(relayId).catch(error => logger.error('Enqueueing the successor failed', { cause: error.message }))
  }
  return createPeriodicJob(requestSuccessor, {
    firstDueAt: startedAt + intervals.handoverDelayMs,
    intervalMs: intervals.successorRetryIntervalMs
  })
}

/** Returns the lease owner's jobs. Each is called once for every batch, and does its work only if it is due. */
export function createWriteJobs(relay) {
  const { pipeline, intervals } = relay
  return [
    pipeline.packetWriter.storeNextBatch,
    createHeartbeatJob(relay),
    createPeriodicJob(pipeline.stationCache.removeExpiredStations, { intervalMs: intervals.expiryCheckIntervalMs }),
    createPeriodicJob(pipeline.tileWriter.storeDueTiles, { intervalMs: intervals.tileCheckIntervalMs }),
    createSuccessorJob(relay)
  ]
}

/** Makes the lease owner's commits, one at a time, until a successor requests the handover. */
export async function runWriteLoop(relay) {
  const { pipeline, lease, intervals, signal } = relay
  const jobs = createWriteJobs(relay)
  while (!lease.isHandoverRequested()) {
    signal.throwIfAborted()
    const nextBatchAt = Date.now() + intervals.batchIntervalMs
    for (const runJob of jobs) await runJob()
    if (pipeline.packetWriter.hasFullBatch()) await yieldToEventLoop()
    else await sleep(Math.max(0, nextBatchAt - Date.now()))
  }
}
