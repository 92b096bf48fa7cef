import { parseStationId } from '@widepath/aprs'

import { createSimulatedError } from './createSimulatedError.js'

function createFakeCollection(collectionName) {
  const records = []
  const subscriptions = new Set()

  function notifySubscriber(subscription) {
    const { callsign, sinceAt, deliveredCount, onChange } = subscription
    const newRecords = records
      .slice(deliveredCount)
      .filter(record => record.addresseeCallsign === callsign && record.receivedAt >= sinceAt)
      .sort((first, second) => first.receivedAt - second.receivedAt)
    subscription.deliveredCount = records.length
    onChange({ [collectionName]: newRecords, isFromCache: false })
  }

  return {
    subscribe(filter, listener) {
      const subscription = { ...filter, ...listener, deliveredCount: 0 }
      subscriptions.add(subscription)
      Promise.resolve().then(() => subscriptions.has(subscription) && notifySubscriber(subscription))
      return () => subscriptions.delete(subscription)
    },

    addRecord(fields) {
      const record = {
        id: `${collectionName}-${records.length + 1}`,
        addresseeCallsign: parseStationId(fields.addressee).callsign,
        receivedAt: Date.now(),
        ...fields
      }
      records.push(record)
      Array.from(subscriptions).forEach(notifySubscriber)
      return record
    },

    failSubscriptions(error) {
      const endedSubscriptions = [...subscriptions]
      subscriptions.clear()
      endedSubscriptions.forEach(({ onError }) => onError(error))
    }
  }
}

export function createFakeInbox() {
  const messages = createFakeCollection('messages')
  const acks = createFakeCollection('acks')

  return {
    subscribeToMessages: messages.subscribe,
    subscribeToAcks: acks.subscribe,

    /** Stores `{ sender, addressee, text }` with optional `msgNo`, `ackId`, `replyAckNo` and `receivedAt`. */
    addMessage: ({ msgNo = null, ...fields }) =>
      messages.addRecord({ msgNo, ackId: msgNo, replyAckNo: null, ...fields }),
    /** Stores `{ sender, addressee, msgNo }` with optional `isRejection` and `receivedAt`. */
    addAck: fields => acks.addRecord({ isRejection: false, ...fields }),
    /** Ends every subscription with an error, as Firestore does. */
    failSubscriptions(code) {
      const error = createSimulatedError(code)
      messages.failSubscriptions(error)
      acks.failSubscriptions(error)
    }
  }
}
