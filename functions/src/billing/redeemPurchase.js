import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore'

import { verifyPurchase } from './verifyPurchase.js'

/** Verifies `purchaseReceipt` with its store and records the entitlement. Rejects as billingErrors.js describes. */
export async function redeemPurchase(purchaseReceipt, purchaseVerifiers) {
  const subscription = await verifyPurchase(purchaseReceipt, purchaseVerifiers)
  const { subscriberId, store, plan, expiresAt, isTestPurchase } = subscription

  const entitlementReference = getFirestore().collection('entitlements').doc(subscriberId)
  await entitlementReference.set({
    store,
    plan,
    isTestPurchase,
    expiresAt: Timestamp.fromMillis(expiresAt),
    verifiedAt: FieldValue.serverTimestamp()
  })
  return { subscriberId, plan, expiresAt }
}
