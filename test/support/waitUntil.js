import { setTimeout as sleep } from 'node:timers/promises'

const POLL_INTERVAL_MS = 50

/** Polls `getValue` on the real clock and resolves with its first truthy result. */
export async function waitUntil(getValue, { timeoutMs = 60_000 } = {}) {
  const deadlineAt = Date.now() + timeoutMs
  while (Date.now() < deadlineAt) {
    const value = await getValue()
    if (value) return value
    await sleep(POLL_INTERVAL_MS)
  }
  throw new Error(`Condition not met within timeoutMs ${timeoutMs}: ${getValue}`)
}
