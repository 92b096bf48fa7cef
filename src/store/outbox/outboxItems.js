import { nanoid } from '@reduxjs/toolkit'
import { isDeliveryPending, QUEUE_LIFETIME_MS } from '@widepath/domain'

const QUEUED_DELIVERY = { status: 'queued', failureReason: null, transmitCount: 0, sentAt: null, wasAttempted: false }

/**
 * Builds a queue item from `fields`, a result of OUTBOX_ITEM_SCHEMA, with one delivery for each key of `dueAtByPath`.
 *
 * `id` names the outbox document. `referenceId` is the caller's id; an item without one reports no status.
 * The `dueAt` of the internet delivery becomes null once the server has the item.
 * The lifetime of a beacon starts at `fixedAt`, the time of its position.
 */
export function buildItem(fields, { referenceId, dueAtByPath, queuedAt, fixedAt = queuedAt }) {
  const lifetimeMs = QUEUE_LIFETIME_MS[fields.kind]
  const deliveries = Object.entries(dueAtByPath).map(([path, dueAt]) => [path, { ...QUEUED_DELIVERY, dueAt }])
  return {
    ...fields,
    id: `${fields.callsign}_${nanoid()}`,
    referenceId,
    queuedAt,
    updatedAt: queuedAt,
    staleAt: lifetimeMs === null ? null : fixedAt + lifetimeMs,
    deliveries: Object.fromEntries(deliveries),
    repeatedBy: [],
    needsWithdrawal: false
  }
}

export function isPendingOnPath({ kind, deliveries }, path) {
  return path in deliveries && isDeliveryPending({ kind, status: deliveries[path].status })
}

export function getPendingPaths(item) {
  return Object.keys(item.deliveries).filter(path => isPendingOnPath(item, path))
}

/** Returns the paths on which the phone, not the server, takes the next step. */
export function getScheduledPaths(item) {
  return getPendingPaths(item).filter(path => item.deliveries[path].dueAt !== null)
}

/** An attempt whose response was lost may have created the document too. */
export function isPendingOnServer(item) {
  return isPendingOnPath(item, 'internet') && item.deliveries.internet.wasAttempted
}

export function isFinished(item) {
  return getPendingPaths(item).length === 0 && !item.needsWithdrawal
}

export function changeDelivery(item, path, changes) {
  return { ...item, deliveries: { ...item.deliveries, [path]: { ...item.deliveries[path], ...changes } } }
}

/** Starts `path` from its first transmission. An ack of an earlier attempt still counts. */
export function requeueDelivery(item, path, dueAt) {
  const wasAttempted = item.deliveries[path]?.wasAttempted ?? false
  return changeDelivery(item, path, { ...QUEUED_DELIVERY, wasAttempted, dueAt })
}

/** Gives `paths` a final `outcome` that the server does not know of, so a document there has to be withdrawn. */
export function endDeliveries(item, paths, outcome) {
  const needsWithdrawal = item.needsWithdrawal || (paths.includes('internet') && isPendingOnServer(item))
  return paths.reduce((endedItem, path) => changeDelivery(endedItem, path, outcome), { ...item, needsWithdrawal })
}

/** Moves the times of an item by `offsetMs`. Its true age is then unknown, so an item with a lifetime is stale. */
export function shiftItemTimes(item, offsetMs) {
  const shiftTime = time => (time ? time + offsetMs : time)
  const deliveries = Object.entries(item.deliveries).map(([path, delivery]) => [
    path,
    { ...delivery, sentAt: shiftTime(delivery.sentAt), dueAt: shiftTime(delivery.dueAt) }
  ])
  return {
    ...item,
    queuedAt: shiftTime(item.queuedAt),
    updatedAt: shiftTime(item.updatedAt),
    staleAt: item.staleAt === null ? null : shiftTime(item.queuedAt),
    deliveries: Object.fromEntries(deliveries)
  }
}
