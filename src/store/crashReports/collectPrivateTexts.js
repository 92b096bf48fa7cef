const PRIVATE_SLICE_NAMES = ['profile', 'messages', 'outbox', 'tracks']
const FREE_TEXT_KEY_PATTERN = /text|draft|comment|name/i

function collectFreeTexts(value, isFreeText) {
  if (typeof value === 'string') return isFreeText ? [value] : []
  if (value === null || typeof value !== 'object') return []
  return Object.entries(value).flatMap(([key, child]) =>
    collectFreeTexts(child, isFreeText || FREE_TEXT_KEY_PATTERN.test(key))
  )
}

/** Returns the free text in the state that no pattern can recognize: messages, drafts, the comment and track names. */
export function collectPrivateTexts(state) {
  return PRIVATE_SLICE_NAMES.flatMap(sliceName => collectFreeTexts(state[sliceName], false))
}
