import { MINUTE_MS } from '../durations.js'
import { getAckWaitMs, MAX_RETRY_COUNT } from './retrySchedule.js'

/** Limit on the new packets of one callsign, all SSIDs together, that the server transmits. Retries do not count. */
export const MAX_PACKETS_PER_MINUTE = 30

/** How long each kind of item may wait for its transmission. A message has no limit. */
export const QUEUE_LIFETIME_MS = { message: null, ack: 30 * MINUTE_MS, beacon: MINUTE_MS }

/** Returns the delivery fields of an item after one more transmission. `dueAt` is null when no step follows. */
export function buildSentDelivery({ kind, transmitCount }, sentAt, timing) {
  return {
    status: 'sent',
    transmitCount: transmitCount + 1,
    sentAt,
    dueAt: kind === 'message' ? sentAt + getAckWaitMs(transmitCount + 1, timing) : null
  }
}

/** Returns whether an item still awaits a transmission or an ack. */
export function isDeliveryPending({ kind, status }) {
  return status === 'queued' || (status === 'sent' && kind === 'message')
}

export function buildAckDelivery({ isRejection }) {
  return { status: isRejection ? 'rejected' : 'acked', failureReason: null, dueAt: null }
}

export function buildFailedDelivery(failureReason) {
  return { status: 'failed', failureReason, dueAt: null }
}

/** Returns the failure reason of a pending item that has timed out at `now`, or null. */
export function getTimeoutReason({ staleAt, transmitCount, dueAt }, now) {
  if (staleAt !== null && staleAt <= now) return 'expired'
  return transmitCount > MAX_RETRY_COUNT && dueAt <= now ? 'noAck' : null
}
