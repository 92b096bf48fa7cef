import { doc, onSnapshot, runTransaction, serverTimestamp } from 'firebase/firestore'

import { convertFirebaseError } from './firebaseErrors'

// A duration instead of a deadline keeps the expiry of an item independent of the phone's clock.
function buildDocument({ kind, callsign, ssid, content, sequenceNumber, staleAt }) {
  const validForMs = staleAt === null ? null : Math.max(Math.floor(staleAt - Date.now()), 0)
  return { kind, callsign, ssid, content, sequenceNumber, validForMs, status: 'queued', dueAt: serverTimestamp() }
}

function decodeDelivery(snapshot) {
  if (!snapshot.exists()) return null
  const { status, failureReason = null, transmitCount = 0 } = snapshot.data()
  return { status, failureReason, transmitCount }
}

export function createOutbox(firestore) {
  const getReference = itemId => doc(firestore, 'outbox', itemId)

  /** A transaction fails while offline, whereas a plain write waits inside the SDK and cannot be withdrawn. */
  async function runSingleTransaction(updateFunction) {
    try {
      await runTransaction(firestore, updateFunction, { maxAttempts: 1 })
    } catch (error) {
      throw convertFirebaseError(error)
    }
  }

  function createIfAbsent(item) {
    return runSingleTransaction(async transaction => {
      const snapshot = await transaction.get(getReference(item.id))
      if (!snapshot.exists()) transaction.set(snapshot.ref, buildDocument(item))
    })
  }

  /** Creates the document of `item` unless it exists, so a repeated call transmits nothing more. */
  async function submitItem(item) {
    try {
      await createIfAbsent(item)
    } catch (error) {
      if (error.code !== 'permissionDenied') throw error
      // An earlier attempt can commit between this read and write. The rules then deny the write as an update.
      await createIfAbsent(item)
    }
  }

  /** Deletes the document, if there is one, which cancels its transmission and retries. */
  function withdrawItem(itemId) {
    return runSingleTransaction(async transaction => transaction.delete(getReference(itemId)))
  }

  /** Reports `{ delivery, isFromCache }`. `delivery` is `{ status, failureReason, transmitCount }`, or null if absent. */
  function subscribeToDelivery(itemId, { onChange, onError }) {
    return onSnapshot(
      getReference(itemId),
      { includeMetadataChanges: true },
      snapshot => onChange({ delivery: decodeDelivery(snapshot), isFromCache: snapshot.metadata.fromCache }),
      error => onError(convertFirebaseError(error))
    )
  }

  return { submitItem, withdrawItem, subscribeToDelivery }
}
