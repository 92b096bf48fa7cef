import { parseStationId } from '@widepath/aprs'

import { DAY_MS } from '../durations.js'

/** How long the server keeps a message for a phone that is off. */
export const MESSAGE_RETENTION_MS = 30 * DAY_MS

function getAddressFields({ senderId, message: { addresseeId } }) {
  return { sender: senderId, addressee: addresseeId, addresseeCallsign: parseStationId(addresseeId).callsign }
}

/** Returns the ack, rej or reply-ack that `packet` carries, or null. */
export function extractAck(packet) {
  if (!packet.message) return null
  const { ackNo, rejNo, replyAckNo } = packet.message
  const msgNo = ackNo ?? rejNo ?? replyAckNo
  return msgNo ? { ...getAddressFields(packet), msgNo, isRejection: rejNo !== null } : null
}

/** Removes leading zeros, with which the two-character reply-ack field pads a number. */
export function normalizeMessageNumber(msgNo) {
  return msgNo.replace(/^0+/, '')
}

/** Returns the text message that `packet` carries, or null. A bulletin is not a message. */
export function extractMessage(packet) {
  if (!packet.message) return null
  const { text, msgNo, ackId, replyAckNo, ackNo, rejNo, isBulletin } = packet.message
  if (isBulletin || ackNo !== null || rejNo !== null) return null
  return { ...getAddressFields(packet), text, msgNo, ackId, replyAckNo }
}
