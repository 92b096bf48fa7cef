import { useSyncExternalStore } from 'react'

const POLL_INTERVAL_MS = 500

function subscribeToInterval(onChange) {
  const timer = setInterval(onChange, POLL_INTERVAL_MS)
  return () => clearInterval(timer)
}

/** Follows a value of a fake that reports no changes. `getValue` must return the same identity while it is unchanged. */
export function usePolledValue(getValue) {
  return useSyncExternalStore(subscribeToInterval, getValue)
}
