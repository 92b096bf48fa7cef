import { getFunctions } from 'firebase-admin/functions'

// The maximum for a task queue function.
export const RELAY_TIMEOUT_SECONDS = 1800
// V8 sizes its heap by the instance's memory. Half is for the relay's state, and half for the Firestore client.
export const RELAY_MEMORY_MIB = 512

/** Starts a relay. It takes over from `predecessorId`, and exits if any other relay is running. */
export function enqueueRelay(predecessorId = null) {
  return getFunctions()
    .taskQueue('runRelay')
    .enqueue({ predecessorId }, { dispatchDeadlineSeconds: RELAY_TIMEOUT_SECONDS })
}
