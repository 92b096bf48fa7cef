const INITIAL_BACKOFF_MS = 2000
const MAX_BACKOFF_MS = 60_000

/** Returns the delay before a reconnect: 2, 4, 8… up to 60 s. `attemptIndex` counts from 0. */
export function getBackoffDelayMs(attemptIndex) {
  return Math.min(INITIAL_BACKOFF_MS * 2 ** attemptIndex, MAX_BACKOFF_MS)
}
