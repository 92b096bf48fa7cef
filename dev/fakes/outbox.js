import { encodeOutboxItem } from '@widepath/domain'

import { createSimulatedError } from './createSimulatedError.js'

const QUEUED_DELIVERY = { status: 'queued', failureReason: null, transmitCount: 0 }
const SENT_DELIVERY = { status: 'sent', failureReason: null, transmitCount: 1 }

/** Marks each submitted item as sent at once, unless `setAutoSend(false)` was called. It never retries or acks. */
export function createFakeOutbox() {
  const deliveries = new Map()
  const subscriptions = new Set()
  const submittedItems = []
  let isAutoSendEnabled = true
  let errorCode = null

  function notifySubscribers(itemId) {
    for (const subscription of [...subscriptions]) {
      if (subscription.itemId !== itemId) continue
      subscription.onChange({ delivery: deliveries.get(itemId) ?? null, isFromCache: false })
    }
  }

  return {
    async submitItem(item) {
      if (errorCode) throw createSimulatedError(errorCode)
      if (deliveries.has(item.id)) return
      submittedItems.push(item)
      deliveries.set(item.id, isAutoSendEnabled ? SENT_DELIVERY : QUEUED_DELIVERY)
      notifySubscribers(item.id)
    },

    async withdrawItem(itemId) {
      if (errorCode) throw createSimulatedError(errorCode)
      deliveries.delete(itemId)
      notifySubscribers(itemId)
    },

    subscribeToDelivery(itemId, listener) {
      const subscription = { itemId, ...listener }
      subscriptions.add(subscription)
      Promise.resolve().then(() => notifySubscribers(itemId))
      return () => subscriptions.delete(subscription)
    },

    /** Every item ever created, in order: `{ id, kind, callsign, ssid, content }`. */
    getSubmittedItems: () => [...submittedItems],
    getSubmittedLines: () => submittedItems.map(item => encodeOutboxItem(item, ['TCPIP*'])),
    hasItem: itemId => deliveries.has(itemId),
    /** Updates an item as the server would. `changes` has `status`, `failureReason` or `transmitCount`. */
    updateDelivery(itemId, changes) {
      deliveries.set(itemId, { ...deliveries.get(itemId), ...changes })
      notifySubscribers(itemId)
    },
    setAutoSend(isEnabled) {
      isAutoSendEnabled = isEnabled
    },
    /** Makes requests reject with `code` ('unavailable' or 'permissionDenied'), or succeed again for null. */
    setErrorCode(code) {
      errorCode = code
    },
    failSubscriptions(code) {
      const endedSubscriptions = [...subscriptions]
      subscriptions.clear()
      endedSubscriptions.forEach(({ onError }) => onError(createSimulatedError(code)))
    }
  }
}
