import { getFirestore, readSnapshot, subscribeToWrites, Timestamp } from './memoryFirestore'

const getReference = itemId => getFirestore().collection('outbox').doc(itemId)

function readDelivery(itemId) {
  const snapshot = readSnapshot(getReference(itemId))
  if (!snapshot.exists) return null
  const { status, failureReason = null, transmitCount = 0 } = snapshot.data()
  return { status, failureReason, transmitCount }
}

/** The phone's outbox service on the in-memory Firestore. `onCreate(sender)` is the document trigger. */
export function createOutboxClient({ onCreate }) {
  return {
    submitItem: ({ id, kind, callsign, ssid, content, sequenceNumber, staleAt }) =>
      getFirestore().runTransaction(async transaction => {
        if (readDelivery(id)) return
        const validForMs = staleAt && staleAt - Date.now()
        const fields = { kind, callsign, ssid, content, sequenceNumber, validForMs, status: 'queued' }
        transaction.set(getReference(id), { ...fields, dueAt: Timestamp.fromMillis(Date.now()) })
        onCreate({ callsign, ssid })
      }),

    withdrawItem: itemId => getFirestore().runTransaction(transaction => transaction.delete(getReference(itemId))),

    subscribeToDelivery(itemId, { onChange }) {
      const reportDelivery = () => setTimeout(() => onChange({ delivery: readDelivery(itemId), isFromCache: false }))
      reportDelivery()
      return subscribeToWrites(({ id }) => id === itemId && reportDelivery())
    }
  }
}
