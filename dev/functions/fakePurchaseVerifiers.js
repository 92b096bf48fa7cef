import { createRefusalError, createStoreUnavailableError } from '../../functions/src/billing/billingErrors.js'
import { parseFakePurchaseToken, UNVERIFIABLE_PURCHASE_RECEIPT } from '../fakes/purchaseReceipts.js'

function createFakeVerifier(store) {
  return async function verifyFakeToken(token) {
    if (token === UNVERIFIABLE_PURCHASE_RECEIPT.token) throw createStoreUnavailableError(store)

    const subscription = parseFakePurchaseToken(token)
    if (!subscription) throw createRefusalError('invalidSignature')
    return { ...subscription, isTestPurchase: true }
  }
}

/** Accepts the unsigned tokens of the fake store. The product and expiry checks are the production ones. */
export function createFakePurchaseVerifiers() {
  return { appStore: createFakeVerifier('appStore'), playStore: createFakeVerifier('playStore') }
}
