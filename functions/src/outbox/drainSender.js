import { formatStationId } from '@widepath/aprs'
import { buildFailedDelivery, getTimeoutReason, isDeliveryPending, SECOND_MS } from '@widepath/domain'

import { admitItems } from './admitItems.js'
import { fetchItemsDueBefore, fetchPendingItems, updateItems } from './outboxDocuments.js'
import { scheduleDrain } from './retryTasks.js'
import { runWithSenderLock } from './senderLock.js'
import { transmitItems } from './transmitItems.js'

// An item that is due for less than this probably has a pending trigger or task.
const OVERDUE_THRESHOLD_MS = 15 * SECOND_MS

function isSupersededBeacon(item, items) {
  return item.kind === 'beacon' && item.id !== items.findLast(({ kind }) => kind === 'beacon').id
}

/** Fails the items that timed out or were superseded, and returns the others. */
async function failTimedOutItems(items, now) {
  const getFailureReason = item => (isSupersededBeacon(item, items) ? 'expired' : getTimeoutReason(item, now))

  await updateItems(items.filter(getFailureReason), item =>
    isDeliveryPending(item) ? buildFailedDelivery(getFailureReason(item)) : null
  )
  return items.filter(item => getFailureReason(item) === null)
}

async function processPendingItems(sender, settings) {
  const admittedItems = await admitItems(sender.callsign, await fetchPendingItems(sender))
  const now = Date.now()
  const items = await failTimedOutItems(admittedItems, now)
  if (!items.some(item => item.dueAt <= now)) return

  // Queued items in backoff are included, so that a newer item is never transmitted before them.
  const dueItems = items.filter(item => item.dueAt <= now || item.status === 'queued')
  await transmitItems(sender, dueItems, settings)
}

/**
 * Runs every due step for `sender` (`{ callsign, ssid }`), then schedules the next one. It is idempotent.
 *
 * An invocation that fails to acquire the lock can return: the holder reads the pending items again after releasing it.
 */
export async function drainSender(sender, settings) {
  for (;;) {
    const items = await fetchPendingItems(sender)
    if (items.length === 0) return

    // The `dueAt` of a new item comes from the Firestore clock, which can be ahead of this one.
    const nextDueAt = Math.min(...items.map(item => (item.isAdmitted ? item.dueAt : 0)))
    if (nextDueAt > Date.now()) return scheduleDrain(sender, nextDueAt)

    const wasLockAcquired = await runWithSenderLock(sender, () => processPendingItems(sender, settings))
    if (!wasLockAcquired) return
  }
}

/** Recovers the senders whose trigger or task was lost, or whose lock holder crashed. */
export async function drainOverdueSenders(settings) {
  const items = await fetchItemsDueBefore(Date.now() - OVERDUE_THRESHOLD_MS)
  const senders = new Map(items.map(({ callsign, ssid }) => [formatStationId({ callsign, ssid }), { callsign, ssid }]))

  const results = await Promise.allSettled(Array.from(senders.values(), sender => drainSender(sender, settings)))
  const errors = results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason)
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} of ${senders.size} senders failed to drain`)
}
