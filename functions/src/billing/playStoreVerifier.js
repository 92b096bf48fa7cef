import { APPLICATION_ID, SECOND_MS } from '@widepath/domain'
import * as logger from 'firebase-functions/logger'

import { createRefusalError, createStoreUnavailableError } from './billingErrors.js'

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS

// Play returns 410 for a token that expired long ago. 401 and 403 concern the server's credentials, not the token.
const INVALID_TOKEN_STATUSES = [400, 404, 410]

// A canceled subscription does not renew, but stays paid for until its expiry time.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED'
]

/** Creates the verifier of Google Play purchase tokens, which calls the Play Developer API with `authClient`. */
export function createPlayStoreVerifier({ authClient, apiOrigin }) {
  const tokensUrl = `${apiOrigin}/androidpublisher/v3/applications/${APPLICATION_ID}/purchases/subscriptionsv2/tokens`

  async function fetchSubscription(purchaseToken) {
    try {
      const url = `${tokensUrl}/${encodeURIComponent(purchaseToken)}`
      const response = await authClient.request({ url, timeout: REQUEST_TIMEOUT_MS })
      return response.data
    } catch (error) {
      // The same call also fetches the access token, and a failure of that request says nothing about the purchase.
      const isPlayResponse = String(error.config?.url).startsWith(tokensUrl)
      if (isPlayResponse && INVALID_TOKEN_STATUSES.includes(error.status)) throw createRefusalError('unknownPurchase')

      // The error message can contain the URL, and with it the purchase token.
      logger.error('Play Developer API request failed', { status: error.status, code: error.code })
      throw createStoreUnavailableError('playStore')
    }
  }

  return async function verifyPurchaseToken(purchaseToken) {
    const { subscriptionState, lineItems, testPurchase } = await fetchSubscription(purchaseToken)
    if (subscriptionState === 'SUBSCRIPTION_STATE_EXPIRED') throw createRefusalError('expired')
    if (!ENTITLED_STATES.includes(subscriptionState)) throw createRefusalError('inactive')

    const [{ productId, expiryTime }] = lineItems
    return {
      subscriptionId: purchaseToken,
      productId,
      expiresAt: Date.parse(expiryTime),
      isTestPurchase: Boolean(testPurchase)
    }
  }
}
