import { initializeApp } from 'firebase-admin/app'

import { createFunctions } from '../../functions/src/createFunctions.js'
import { LOOPBACK_HOST } from '../loopback.js'
import { scaleTiming } from '../scaleTiming.js'
import { createFakePurchaseVerifiers } from './fakePurchaseVerifiers.js'

const { GCLOUD_PROJECT, WIDEPATH_SIMULATOR_PORT, WIDEPATH_TIME_SCALE = 1 } = process.env
const simulatorAddress = { host: LOOPBACK_HOST, port: Number(WIDEPATH_SIMULATOR_PORT) }

// Without serviceAccountId, enqueueing a task queries the cloud metadata server.
initializeApp({ projectId: GCLOUD_PROJECT, serviceAccountId: `emulator@${GCLOUD_PROJECT}.iam.gserviceaccount.com` })

export const {
  runRelay,
  superviseRelay,
  drainOutbox,
  retryOutbox,
  superviseOutbox,
  createAuthToken,
  storeCrashReport
} = createFunctions({
  getFeedSettings: () => ({ ...simulatorAddress, loginCallsign: 'Q0RLY', filter: '' }),
  getTransmitServer: () => simulatorAddress,
  purchaseVerifiers: createFakePurchaseVerifiers(),
  timing: scaleTiming(Number(WIDEPATH_TIME_SCALE))
})
