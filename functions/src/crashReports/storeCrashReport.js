import { DAY_MS } from '@widepath/domain'
import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore'

import { parseCrashReport } from './parseCrashReport.js'

const RETENTION_MS = 30 * DAY_MS

// Google's front end appends the peer's address to X-Forwarded-For. Earlier entries are chosen by the client.
function getClientAddress({ headers, socket }) {
  const forwardedAddresses = headers['x-forwarded-for']?.split(',')
  return forwardedAddresses?.at(-1).trim() ?? socket.remoteAddress
}

/** Stores the report of a callable request, without the caller's uid or address. */
export async function storeCrashReport({ data, rawRequest }, rateLimiter) {
  const { id, occurredAt, ...details } = parseCrashReport(data)
  rateLimiter.consumeQuota(getClientAddress(rawRequest))

  // The client's random id makes a repeated upload idempotent.
  const reportReference = getFirestore().collection('crashReports').doc(`report-${id}`)
  await reportReference.set({
    ...details,
    occurredAt: Timestamp.fromMillis(occurredAt),
    receivedAt: FieldValue.serverTimestamp(),
    expiresAt: Timestamp.fromMillis(Date.now() + RETENTION_MS)
  })
}
