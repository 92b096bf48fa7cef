import { onCall } from 'firebase-functions/https'

import { createRateLimiter } from './rateLimiter.js'
import { storeCrashReport } from './storeCrashReport.js'

export function createCrashReportFunctions() {
  const rateLimiter = createRateLimiter()
  return {
    // A single instance makes the in-memory rate limits global, so no client address has to be stored.
    storeCrashReport: onCall({ maxInstances: 1 }, request => storeCrashReport(request, rateLimiter))
  }
}
