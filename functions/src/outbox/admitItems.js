import {
  buildFailedDelivery,
  DAY_MS,
  getValidationError,
  MAX_PACKETS_PER_MINUTE,
  MINUTE_MS,
  OUTBOX_ITEM_SCHEMA
} from '@widepath/domain'
import { getFirestore, Timestamp } from 'firebase-admin/firestore'

import { updateItems } from './outboxDocuments.js'

const RETENTION_MS = { message: 30 * DAY_MS, ack: DAY_MS, beacon: DAY_MS }

function getContentFailureReason(item) {
  const errorCode = getValidationError(OUTBOX_ITEM_SCHEMA, item)
  if (errorCode === null) return null
  return errorCode === 'forbiddenCharacter' ? errorCode : 'invalidContent'
}

/** Counts up to `requestedCount` packets against the sliding window of a callsign, and returns how many fit. */
function reservePackets(callsign, requestedCount) {
  const windowReference = getFirestore().collection('outboxRateLimits').doc(callsign)

  return getFirestore().runTransaction(async transaction => {
    const storedTimes = (await transaction.get(windowReference)).get('admissionTimes') ?? []
    const now = Date.now()
    const recentTimes = storedTimes.filter(admittedAt => admittedAt > now - MINUTE_MS)
    const grantedCount = Math.min(requestedCount, MAX_PACKETS_PER_MINUTE - recentTimes.length)
    transaction.set(windowReference, {
      admissionTimes: [...recentTimes, ...Array(grantedCount).fill(now)],
      expiresAt: Timestamp.fromMillis(now + MINUTE_MS)
    })
    return grantedCount
  })
}

/** Fails the new items that are invalid or over the rate limit. Returns the other `items`, in their order. */
export async function admitItems(callsign, items) {
  const newItems = items.filter(item => !item.isAdmitted)
  if (newItems.length === 0) return items

  const validItems = newItems.filter(item => getContentFailureReason(item) === null)
  const grantedCount = await reservePackets(callsign, validItems.length)
  const admittedIds = new Set(validItems.slice(0, grantedCount).map(item => item.id))

  await updateItems(newItems, item => {
    const expiresAt = item.createdAt + RETENTION_MS[item.kind]
    if (admittedIds.has(item.id)) return { expiresAt, isAdmitted: true }
    return { expiresAt, ...buildFailedDelivery(getContentFailureReason(item) ?? 'rateLimited') }
  })
  return items.filter(item => item.isAdmitted || admittedIds.has(item.id))
}
