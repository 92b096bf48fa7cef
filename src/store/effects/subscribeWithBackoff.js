import { getBackoffDelayMs } from '@widepath/domain'

/**
 * Opens a Firestore listener with `subscribe({ onChange, onError })` and reopens it after each error, with a delay of
 * 2, 4, 8… up to 60 s. A snapshot from the server resets the delay. Returns the unsubscribe function.
 */
export function subscribeWithBackoff(subscribe, { onChange, onError }) {
  let attemptIndex = 0
  let timerId
  let unsubscribe

  function handleChange(snapshot) {
    if (!snapshot.isFromCache) attemptIndex = 0
    onChange(snapshot)
  }

  function handleError(error) {
    clearTimeout(timerId)
    timerId = setTimeout(openListener, getBackoffDelayMs(attemptIndex))
    attemptIndex += 1
    onError?.(error)
  }

  function openListener() {
    unsubscribe?.()
    unsubscribe = subscribe({ onChange: handleChange, onError: handleError })
  }

  openListener()
  return () => {
    clearTimeout(timerId)
    unsubscribe()
  }
}
