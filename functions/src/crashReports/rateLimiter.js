import { HOUR_MS } from '@widepath/domain'
import { HttpsError } from 'firebase-functions/https'

const MAX_HOURLY_COUNT_PER_CLIENT = 20
const MAX_HOURLY_COUNT = 1000

function createLimitError(limitDescription) {
  return new HttpsError('resource-exhausted', `crash reports are limited to ${limitDescription}`)
}

/** Counts reports in fixed one-hour windows. The total limit also bounds the number of addresses in memory. */
export function createRateLimiter() {
  const countsByAddress = new Map()
  let totalCount = 0
  let windowEndsAt = 0

  function startWindow() {
    countsByAddress.clear()
    totalCount = 0
    windowEndsAt = Date.now() + HOUR_MS
  }

  /** Counts one report, or throws `resource-exhausted` if it exceeds a limit. */
  function consumeQuota(clientAddress) {
    if (Date.now() >= windowEndsAt) startWindow()

    const clientCount = countsByAddress.get(clientAddress) ?? 0
    if (clientCount >= MAX_HOURLY_COUNT_PER_CLIENT) {
      throw createLimitError(`${MAX_HOURLY_COUNT_PER_CLIENT} per hour per client`)
    }
    if (totalCount >= MAX_HOURLY_COUNT) throw createLimitError(`${MAX_HOURLY_COUNT} per hour`)

    countsByAddress.set(clientAddress, clientCount + 1)
    totalCount += 1
  }

  return { consumeQuota }
}
