import { registerAlertListeners } from './alertListeners'
import { registerHistoryListeners } from './historyListeners'
import { registerInboxListeners } from './inboxListeners'
import { messagesSlice } from './messagesSlice'

export { deleteConversation, deleteMessage } from './actions/deletionActions'
export { loadHistory } from './actions/loadHistory'
export { retryMessage, sendDraft, sendMessage } from './actions/outgoingActions'
export { isPending } from './messageRecords'
export * from './messageSelectors'
export {
  closeConversation,
  closeNotificationOffer,
  dismissBanner,
  markConversationRead,
  openConversation,
  setDraft
} from './messagesSlice'

function registerListeners(startListening) {
  registerHistoryListeners(startListening)
  registerInboxListeners(startListening)
  registerAlertListeners(startListening)
}

export const messagesDomain = {
  slice: messagesSlice,
  persistOptions: { whitelist: ['cursorByKey', 'draftByPeer', 'hasClosedNotificationOffer'] },
  registerListeners
}
