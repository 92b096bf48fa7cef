import { setTimeout as sleep } from 'node:timers/promises'

// Covers a cold start of a Cloud Function and a scaled ack timeout on a loaded 2-core machine.
export const WAIT_TIMEOUT_MS = 100_000

const POLL_INTERVAL_MS = 50

/** Polls `getValue` on the real clock and resolves with its first truthy result. */
export async function waitUntil(getValue, { timeoutMs = WAIT_TIMEOUT_MS } = {}) {
  const deadlineAt = Date.now() + timeoutMs
  while (Date.now() < deadlineAt) {
    const value = await getValue()
    if (value) return value
    await sleep(POLL_INTERVAL_MS)
  }
  throw new Error(`Condition not met within timeoutMs ${timeoutMs}: ${getValue}`)
}
