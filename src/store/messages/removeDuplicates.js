import { MINUTE_MS } from '@widepath/domain'

const NUMBERED_DUPLICATE_WINDOW_MS = 30 * MINUTE_MS

// The text is part of the key because radios reuse numbers.
const getMessageKey = ({ peer, ownStationId, msgNo, text }) => `${peer}>${ownStationId}{${msgNo ?? ''}:${text}`

/**
 * Returns those of the incoming `messages` (oldest first) that repeat neither each other nor one of `storedMessages`.
 * It compares reception times, not the current time: the server's copy of an RF message can be read days later.
 */
export function removeDuplicates(messages, storedMessages, timing) {
  const receptionTimesByKey = new Map()
  const getReceptionTimes = message => receptionTimesByKey.get(getMessageKey(message)) ?? []

  function recordReception(message) {
    receptionTimesByKey.set(getMessageKey(message), [...getReceptionTimes(message), message.createdAt])
  }

  function isDuplicate(message) {
    // An unnumbered message is never retried, so only the copies of one packet are duplicates.
    const windowMs = message.msgNo === null ? timing.duplicateWindowMs : NUMBERED_DUPLICATE_WINDOW_MS
    return getReceptionTimes(message).some(receivedAt => Math.abs(message.createdAt - receivedAt) < windowMs)
  }

  const windowStartAt = messages[0].createdAt - NUMBERED_DUPLICATE_WINDOW_MS
  storedMessages
    .filter(({ createdAt, direction }) => createdAt > windowStartAt && direction === 'in')
    .forEach(recordReception)

  const newMessages = []
  for (const message of messages) {
    if (isDuplicate(message)) continue
    recordReception(message)
    newMessages.push(message)
  }
  return newMessages
}
