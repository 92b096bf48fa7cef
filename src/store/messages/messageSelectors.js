import { createSelector } from '@reduxjs/toolkit'

import { selectChunks } from './messagesSlice'
import { selectCanAddRfPath } from '../outbox'
import { selectPermissionStatus } from '../permissions'
import { selectNotifyMessages } from '../settings'

/** 'loading', 'loaded' or 'failed' */
export const selectMessagesLoadStatus = state => state.messages.loadStatus
export const selectAreMessagesLoaded = state => selectMessagesLoadStatus(state) === 'loaded'
export const selectMessageBanner = state => state.messages.banner

const selectDraftByPeer = state => state.messages.draftByPeer
export const selectDraft = (state, peer) => selectDraftByPeer(state)[peer] ?? ''

/** Includes deleted messages, which still reserve their number and suppress their copies. */
export const selectStoredMessages = createSelector([selectChunks], chunks => [].concat(...chunks))

export const selectMessageById = (state, id) => selectStoredMessages(state).findLast(message => message.id === id)

/** Returns the messages exchanged with `peer`, oldest first. */
export const selectConversationMessages = createSelector(
  [selectStoredMessages, (_state, peer) => peer],
  (messages, peer) => messages.filter(message => message.peer === peer && !message.isDeleted)
)

const selectSummaryByPeer = createSelector([selectStoredMessages], messages => {
  const summaryByPeer = new Map()
  for (const message of messages) {
    if (message.isDeleted) continue
    if (!summaryByPeer.has(message.peer)) summaryByPeer.set(message.peer, { peer: message.peer, unreadCount: 0 })
    const summary = summaryByPeer.get(message.peer)
    summary.lastMessage = message
    if (message.isUnread) summary.unreadCount += 1
  }
  return summaryByPeer
})

/** Returns `{ peer, lastMessage, unreadCount }` for each conversation: those with only a draft, then newest first. */
export const selectConversations = createSelector(
  [selectSummaryByPeer, selectDraftByPeer],
  (summaryByPeer, draftByPeer) => {
    const draftPeers = Object.keys(draftByPeer).filter(peer => !summaryByPeer.has(peer))
    const summaries = [...summaryByPeer.values()]
    summaries.sort((first, second) => second.lastMessage.createdAt - first.lastMessage.createdAt)
    return [...draftPeers.map(peer => ({ peer, lastMessage: null, unreadCount: 0 })), ...summaries]
  }
)

export const selectUnreadCount = createSelector([selectSummaryByPeer], summaryByPeer =>
  [...summaryByPeer.values()].reduce((total, { unreadCount }) => total + unreadCount, 0)
)

export const selectCanRetry = (state, { id, status }) =>
  status === 'failed' || status === 'rejected' || (status === 'queued' && selectCanAddRfPath(state, id))

export const selectNeedsNotificationOffer = state =>
  selectNotifyMessages(state) &&
  selectPermissionStatus(state, 'notifications') === 'requestable' &&
  !state.messages.hasClosedNotificationOffer
