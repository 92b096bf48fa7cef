import { createAuthFunctions } from './auth/index.js'
import { createCrashReportFunctions } from './crashReports/index.js'
import { applyAcks, createOutboxFunctions } from './outbox/index.js'
import { createRelayFunctions } from './relay/index.js'

/**
 * Creates every Cloud Function. The caller has initialized the Firebase Admin app.
 *
 * `getFeedSettings` returns `{ host, port, loginCallsign, filter }` and `getTransmitServer` returns `{ host, port }`.
 * Both are functions because deployment parameters have no value until a Cloud Function runs.
 */
export function createFunctions({ getFeedSettings, getTransmitServer, purchaseVerifiers, timing }) {
  return {
    ...createRelayFunctions({ getFeedSettings, timing, onAcksStored: applyAcks }),
    ...createOutboxFunctions({ getTransmitServer, timing }),
    ...createAuthFunctions({ purchaseVerifiers }),
    ...createCrashReportFunctions()
  }
}
