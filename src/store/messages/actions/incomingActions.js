import { normalizeStationId } from '@widepath/aprs'
import { MINUTE_MS, normalizeMessageNumber } from '@widepath/domain'

import { getServerNow } from '../../connection'
import { enqueueAck, receiveAck } from '../../outbox'
import { selectCallsign, selectOwnStationId } from '../../profile'
import { selectIsForeground } from '../../runtime'
import { buildIncomingMessage, isPending } from '../messageRecords'
import { selectStoredMessages } from '../messageSelectors'
import { appendMessages, selectVisiblePeer, updateMessage } from '../messagesSlice'
import { removeDuplicates } from '../removeDuplicates'

const MAX_ACKED_MESSAGE_AGE_MS = 30 * MINUTE_MS
// The time of an outgoing message is the phone's estimate of the server's clock.
const CLOCK_TOLERANCE_MS = MINUTE_MS

// The network echoes a message that the user sends to another of their SSIDs.
function isIncoming(state, { sender, addresseeCallsign }) {
  return addresseeCallsign === selectCallsign(state) && normalizeStationId(sender) !== selectOwnStationId(state)
}

function isAckDue(state, { ackId, addressee, receivedAt }) {
  const isRecent = getServerNow(state) - receivedAt < MAX_ACKED_MESSAGE_AGE_MS
  return ackId !== null && addressee === selectOwnStationId(state) && isRecent
}

/** Stores the new messages among `records` (oldest first), and acks each copy. `source` is 'internet' or 'rf'. */
export const receiveMessages =
  (records, source) =>
  (dispatch, getState, { timing }) => {
    const state = getState()
    const incomingRecords = records.filter(record => isIncoming(state, record))
    if (incomingRecords.length === 0) return

    const visiblePeer = selectIsForeground(state) ? selectVisiblePeer(state) : null
    const messages = incomingRecords.map(record => buildIncomingMessage(record, { via: source, visiblePeer }))
    const newMessages = removeDuplicates(messages, selectStoredMessages(state), timing)
    if (newMessages.length > 0) dispatch(appendMessages(newMessages))

    for (const record of incomingRecords) {
      if (isAckDue(state, record)) dispatch(enqueueAck({ addressee: record.sender, ackId: record.ackId, source }))
    }
  }

/** Numbers restart after a reinstallation, so a stored ack that is older than `message` matches an earlier one. */
function isAckOutdated(state, ack, message) {
  // `createdAt` is in the future after a fast clock has been corrected.
  return ack.receivedAt + CLOCK_TOLERANCE_MS < Math.min(message.createdAt, getServerNow(state))
}

function findMessageByAck(state, ack) {
  const peer = normalizeStationId(ack.sender)
  const msgNo = normalizeMessageNumber(ack.msgNo)
  return selectStoredMessages(state).findLast(
    message =>
      message.msgNo === msgNo &&
      message.direction === 'out' &&
      message.peer === peer &&
      message.ownStationId === ack.addressee &&
      !isAckOutdated(state, ack, message)
  )
}

/** Applies an ack, rej or reply-ack, also to a failed message that is no longer in the outbox. */
export const applyAck = ack => (dispatch, getState) => {
  if (ack.addresseeCallsign !== selectCallsign(getState())) return
  const message = findMessageByAck(getState(), ack)
  if (!message || message.status === 'acked') return

  const { id, peer, msgNo } = message
  dispatch(receiveAck({ peer, msgNo, isRejection: ack.isRejection }))
  if (isPending(message)) return
  dispatch(updateMessage({ id, status: ack.isRejection ? 'rejected' : 'acked', failureReason: null }))
}
