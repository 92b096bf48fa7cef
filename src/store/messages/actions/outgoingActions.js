import { nanoid } from '@reduxjs/toolkit'

import { getServerNow } from '../../connection'
import { showNotice } from '../../notices'
import { enqueueMessage, selectOutboxStatus } from '../../outbox'
import { selectOwnStationId } from '../../profile'
import { buildOutgoingMessage, getDeliveryFields } from '../messageRecords'
import { selectAreMessagesLoaded, selectDraft, selectMessageById, selectStoredMessages } from '../messageSelectors'
import { appendMessages, setDraft, updateMessage } from '../messagesSlice'

const MAX_MESSAGE_NUMBER = 99_999

function getNextMessageNumber(state, peer) {
  const lastMessage = selectStoredMessages(state).findLast(
    message => message.direction === 'out' && message.peer === peer
  )
  return String((Number(lastMessage?.msgNo ?? 0) % MAX_MESSAGE_NUMBER) + 1)
}

const refuseMessage = reason => dispatch => {
  dispatch(showNotice({ messageKey: `transmit.reasons.${reason}` }))
  return { isQueued: false, reason }
}

/** Queues `text` for the normalized station id `peer`. Returns `{ isQueued, reason }`. */
export const sendMessage =
  ({ peer, text }) =>
  (dispatch, getState, { flushStorage }) => {
    const state = getState()
    if (!selectAreMessagesLoaded(state)) return dispatch(refuseMessage('historyNotLoaded'))

    const content = { id: nanoid(), text: text.trim(), msgNo: getNextMessageNumber(state, peer) }
    const result = dispatch(enqueueMessage({ ...content, addressee: peer }))
    if (!result.isQueued) return dispatch(refuseMessage(result.reason))

    const fields = { ...content, peer, ownStationId: selectOwnStationId(state), createdAt: getServerNow(state) }
    dispatch(appendMessages([buildOutgoingMessage(fields, selectOutboxStatus(getState(), content.id))]))
    flushStorage()
    return result
  }

/** The draft is read from the store, so a second tap before the next render finds nothing to send. */
export const sendDraft = peer => (dispatch, getState) => {
  const text = selectDraft(getState(), peer)
  if (text === '') return
  const { isQueued } = dispatch(sendMessage({ peer, text }))
  if (isQueued) dispatch(setDraft({ peer, text: '' }))
}

/** Queues a message again under its number, so that a peer whose ack was lost does not show it twice. */
export const retryMessage =
  id =>
  (dispatch, getState, { flushStorage }) => {
    const { peer, text, msgNo } = selectMessageById(getState(), id)
    const result = dispatch(enqueueMessage({ id, addressee: peer, text, msgNo }))
    if (!result.isQueued) return dispatch(refuseMessage(result.reason))

    dispatch(updateMessage({ id, ownStationId: selectOwnStationId(getState()) }))
    flushStorage()
    return result
  }

export const applyStatusReport = report => (dispatch, getState) => {
  const message = selectMessageById(getState(), report.id)
  if (message && message.status !== 'acked') dispatch(updateMessage(getDeliveryFields(report)))
}
