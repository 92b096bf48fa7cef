import { nanoid } from '@reduxjs/toolkit'
import { normalizeStationId } from '@widepath/aprs'

const DEFAULT_FIELDS = { failureReason: null, retries: 0, repeatedBy: [], isUnread: false, isDeleted: false }

export const isPending = ({ status }) => status === 'queued' || status === 'sent'

/** Returns the message fields of a status report of the outbox. */
export function getDeliveryFields({ id, status, failureReason, retries, via, repeatedBy }) {
  return { id, status, failureReason, retries, via, repeatedBy }
}

export function buildOutgoingMessage(fields, report) {
  return { ...DEFAULT_FIELDS, ...fields, ...getDeliveryFields(report), direction: 'out' }
}

/** `ownStationId` is the addressee, which can be another SSID of the user's callsign. */
export function buildIncomingMessage({ sender, addressee, text, msgNo, receivedAt }, { via, visiblePeer }) {
  const peer = normalizeStationId(sender)
  return {
    ...DEFAULT_FIELDS,
    id: nanoid(),
    direction: 'in',
    status: 'received',
    peer,
    ownStationId: addressee,
    text,
    msgNo,
    via,
    createdAt: receivedAt,
    isUnread: peer !== visiblePeer
  }
}
