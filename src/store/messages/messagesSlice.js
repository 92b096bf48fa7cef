import { createSlice, original } from '@reduxjs/toolkit'

// A change rewrites one whole chunk, which is about 60 KB at this size.
const CHUNK_MESSAGE_COUNT = 200

/** Applies `changes` to the matching messages. Every other chunk keeps its identity, so it is not written again. */
function changeMessages(state, isMatch, changes) {
  original(state.chunks).forEach((chunk, chunkIndex) => {
    if (!chunk.some(isMatch)) return
    state.chunks[chunkIndex] = chunk.map(message => (isMatch(message) ? { ...message, ...changes } : message))
  })
}

function markRead(state, { payload: peer }) {
  changeMessages(state, message => message.isUnread && message.peer === peer, { isUnread: false })
}

export const messagesSlice = createSlice({
  name: 'messages',
  initialState: {
    loadStatus: 'loading',
    // The messages of all conversations in order of arrival, including those marked `isDeleted`.
    chunks: [[]],
    cursorByKey: {},
    // A peer is a normalized station id. It is upper case, so it cannot name a property of Object.prototype.
    draftByPeer: {},
    visiblePeer: null,
    banner: null,
    hasClosedNotificationOffer: false
  },
  reducers: {
    setLoadStatus(state, { payload: loadStatus }) {
      state.loadStatus = loadStatus
    },
    restoreChunks(state, { payload: chunks }) {
      state.chunks = chunks
    },
    appendMessages({ chunks }, { payload: messages }) {
      for (const message of messages) {
        if (chunks[chunks.length - 1].length >= CHUNK_MESSAGE_COUNT) chunks.push([])
        chunks[chunks.length - 1].push(message)
      }
    },
    updateMessage(state, { payload: { id, ...changes } }) {
      changeMessages(state, message => message.id === id, changes)
    },
    markConversationRead: markRead,
    markConversationDeleted(state, { payload: peer }) {
      changeMessages(state, message => message.peer === peer && !message.isDeleted, { isDeleted: true })
      delete state.draftByPeer[peer]
    },
    /** An incoming message created after `cutoffAt` keeps its text, which identifies a copy that the server still has. */
    eraseDeletedTexts(state, { payload: cutoffAt }) {
      const isErasable = ({ isDeleted, text, direction, createdAt }) =>
        isDeleted && text !== null && (direction === 'out' || createdAt < cutoffAt)
      changeMessages(state, isErasable, { text: null })
    },
    openConversation(state, action) {
      state.visiblePeer = action.payload
      state.banner = null
      markRead(state, action)
    },
    closeConversation(state, { payload: peer }) {
      if (state.visiblePeer === peer) state.visiblePeer = null
    },
    setCursor(state, { payload: { key, cursor } }) {
      state.cursorByKey[key] = cursor
    },
    setDraft(state, { payload: { peer, text } }) {
      if (text === '') delete state.draftByPeer[peer]
      else state.draftByPeer[peer] = text
    },
    showBanner(state, { payload: alert }) {
      state.banner = alert
    },
    dismissBanner(state) {
      state.banner = null
    },
    closeNotificationOffer(state) {
      state.hasClosedNotificationOffer = true
    }
  }
})

export const {
  setLoadStatus,
  restoreChunks,
  appendMessages,
  updateMessage,
  markConversationRead,
  markConversationDeleted,
  eraseDeletedTexts,
  openConversation,
  closeConversation,
  setCursor,
  setDraft,
  showBanner,
  dismissBanner,
  closeNotificationOffer
} = messagesSlice.actions

export const selectChunks = state => state.messages.chunks
export const selectCursor = (state, key) => state.messages.cursorByKey[key] ?? null
export const selectVisiblePeer = state => state.messages.visiblePeer
