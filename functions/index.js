import { PROTOCOL_TIMING } from '@widepath/domain'
import { initializeApp } from 'firebase-admin/app'
import { defineString } from 'firebase-functions/params'

import { createPurchaseVerifiers } from './src/billing/index.js'
import { createFunctions } from './src/createFunctions.js'

// The full-feed port ignores filters. The filtered port accepts a filter and transmissions.
const FULL_FEED_PORT = 10152
const FILTERED_PORT = 14580

const hostParameter = defineString('APRS_IS_HOST', { default: 'rotate.aprs2.net' })
const loginParameter = defineString('APRS_IS_LOGIN', { description: 'Callsign-SSID of the receive-only login' })
const filterParameter = defineString('APRS_IS_FILTER', { default: '', description: 'Empty for the full feed' })

function getFeedSettings() {
  const filter = filterParameter.value()
  return {
    host: hostParameter.value(),
    port: filter ? FILTERED_PORT : FULL_FEED_PORT,
    loginCallsign: loginParameter.value(),
    filter
  }
}

initializeApp()

export const {
  runRelay,
  superviseRelay,
  drainOutbox,
  retryOutbox,
  superviseOutbox,
  createAuthToken,
  storeCrashReport
} = createFunctions({
  getFeedSettings,
  getTransmitServer: () => ({ host: hostParameter.value(), port: FILTERED_PORT }),
  purchaseVerifiers: createPurchaseVerifiers(),
  timing: PROTOCOL_TIMING
})
