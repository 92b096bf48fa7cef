import { SECOND_MS } from '@widepath/domain'
import { getFirestore } from 'firebase-admin/firestore'
import * as logger from 'firebase-functions/logger'
import { onSchedule } from 'firebase-functions/scheduler'
import { onTaskDispatched } from 'firebase-functions/tasks'

import { isLeaseActive } from './lease.js'
import { createRelayDatabase } from './relayDatabase.js'
import { RELAY_INTERVALS } from './relayIntervals.js'
import { enqueueRelay, RELAY_MEMORY_MIB, RELAY_TIMEOUT_SECONDS } from './relayTasks.js'
import { runRelay } from './runRelay.js'

const RELAY_OPTIONS = {
  timeoutSeconds: RELAY_TIMEOUT_SECONDS,
  memory: `${RELAY_MEMORY_MIB}MiB`,
  cpu: 1,
  // A successor loads every station, which would delay its predecessor on a shared instance.
  concurrency: 1,
  // The watchdog restarts a failed relay.
  retryConfig: { maxAttempts: 1 }
}
const WATCHDOG_OPTIONS = { schedule: 'every 1 minutes', timeoutSeconds: 60 }

/** A function's timeout ends its request but not its code, which would keep its socket and continue to retry. */
function createTimeoutSignal({ timeoutSeconds }) {
  return AbortSignal.timeout(timeoutSeconds * SECOND_MS)
}

function connectDatabase(signal) {
  return createRelayDatabase(getFirestore(), { retryDelayMs: RELAY_INTERVALS.databaseRetryDelayMs, logger, signal })
}

export function createRelayFunctions({ getFeedSettings, timing, onAcksStored }) {
  async function handleRelayTask({ data: { predecessorId } }) {
    const signal = createTimeoutSignal(RELAY_OPTIONS)
    const outcome = await runRelay({
      database: connectDatabase(signal),
      feedSettings: getFeedSettings(),
      intervals: { ...RELAY_INTERVALS, duplicateWindowMs: timing.duplicateWindowMs },
      predecessorId,
      enqueueSuccessor: enqueueRelay,
      onAcksStored,
      logger,
      signal
    })
    logger.info('Relay stopped', { outcome })
  }

  async function restartExpiredRelay() {
    const leaseState = await connectDatabase(createTimeoutSignal(WATCHDOG_OPTIONS)).fetchLease()
    if (!isLeaseActive(leaseState)) await enqueueRelay()
  }

  return {
    runRelay: onTaskDispatched(RELAY_OPTIONS, handleRelayTask),
    superviseRelay: onSchedule(WATCHDOG_OPTIONS, restartExpiredRelay)
  }
}
