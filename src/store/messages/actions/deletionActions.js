import { showNotice } from '../../notices'
import { cancelOutboxItem } from '../../outbox'
import { isPending } from '../messageRecords'
import { selectConversationMessages, selectMessageById } from '../messageSelectors'
import { markConversationDeleted, updateMessage } from '../messagesSlice'

const cancelDelivery =
  id =>
  (dispatch, _getState, { flushStorage }) => {
    dispatch(cancelOutboxItem(id))
    // Writes are ordered, so a killed app cannot store the deletion and still transmit the message.
    flushStorage()
    dispatch(updateMessage({ id, status: 'failed', failureReason: 'cancelled' }))
  }

/** Deletes a message and stops its retries. Undo restores it without transmitting. */
export const deleteMessage = id => (dispatch, getState) => {
  if (isPending(selectMessageById(getState(), id))) dispatch(cancelDelivery(id))
  dispatch(updateMessage({ id, isDeleted: true }))

  const button = { labelKey: 'common.undo', action: updateMessage({ id, isDeleted: false }) }
  dispatch(showNotice({ messageKey: 'messages.deleted', button }))
}

export const deleteConversation = peer => (dispatch, getState) => {
  const pendingMessages = selectConversationMessages(getState(), peer).filter(isPending)
  pendingMessages.forEach(({ id }) => dispatch(cancelDelivery(id)))
  dispatch(markConversationDeleted(peer))
}
