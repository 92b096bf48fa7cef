import { findPlanByProductId } from '@widepath/domain'
import { createHash } from 'node:crypto'
import * as v from 'valibot'

import { createRefusalError } from './billingErrors.js'

// A signed App Store transaction, the longer kind of token, has about 6,000 characters.
const MAX_TOKEN_LENGTH = 16_384

const PURCHASE_RECEIPT_SCHEMA = v.object({
  store: v.picklist(['appStore', 'playStore']),
  token: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_TOKEN_LENGTH))
})

// Play's subscription id is the purchase token, a credential, so only a digest is stored or used as a uid.
function buildSubscriberId(store, subscriptionId) {
  const digest = createHash('sha256').update(`${store}:${subscriptionId}`).digest('hex')
  return `subscriber-${digest}`
}

/** Resolves to the subscription that `purchaseReceipt` proves, if it is a premium plan and has not expired. */
export async function verifyPurchase(purchaseReceipt, purchaseVerifiers) {
  if (!v.is(PURCHASE_RECEIPT_SCHEMA, purchaseReceipt)) throw createRefusalError('malformed')

  const { store, token } = purchaseReceipt
  const { subscriptionId, productId, expiresAt, isTestPurchase } = await purchaseVerifiers[store](token)
  const plan = findPlanByProductId(productId)
  if (!plan) throw createRefusalError('unknownProduct')

  const isCurrent = expiresAt > Date.now()
  if (!isCurrent) throw createRefusalError('expired')

  return { subscriberId: buildSubscriberId(store, subscriptionId), store, plan, expiresAt, isTestPurchase }
}
