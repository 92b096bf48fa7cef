import { formatStationId } from '@widepath/aprs'
import { MINUTE_MS } from '@widepath/domain'
import { getFirestore, Timestamp } from 'firebase-admin/firestore'
import { randomUUID } from 'node:crypto'

const LOCK_DURATION_MS = MINUTE_MS

function acquireLock(lockReference, ownerId) {
  return getFirestore().runTransaction(async transaction => {
    const lock = await transaction.get(lockReference)
    if (lock.exists && lock.get('expiresAt').toMillis() > Date.now()) return false
    transaction.set(lockReference, { ownerId, expiresAt: Timestamp.fromMillis(Date.now() + LOCK_DURATION_MS) })
    return true
  })
}

function releaseLock(lockReference, ownerId) {
  return getFirestore().runTransaction(async transaction => {
    const lock = await transaction.get(lockReference)
    if (lock.get('ownerId') === ownerId) transaction.delete(lockReference)
  })
}

/**
 * Runs `task` while holding the lock of a callsign-SSID: APRS-IS disconnects a verified login when a second one
 * arrives. Returns false, without running `task`, when another invocation holds the lock.
 */
export async function runWithSenderLock(sender, task) {
  const lockReference = getFirestore().collection('outboxLocks').doc(formatStationId(sender))
  const ownerId = randomUUID()
  if (!(await acquireLock(lockReference, ownerId))) return false

  try {
    await task()
  } finally {
    await releaseLock(lockReference, ownerId)
  }
  return true
}
