import { DAY_MS, PRODUCT_IDS } from '@widepath/domain'

const TOKEN_PATTERN = /^fake:(.+):(.+):(\d+)$/
const PLAN_DURATIONS_MS = { yearly: 365 * DAY_MS, monthly: 30 * DAY_MS }

/** The fake verifiers reject this receipt as the real ones do when the store is unreachable. */
export const UNVERIFIABLE_PURCHASE_RECEIPT = { store: 'playStore', token: 'fake:unverifiable' }

/** Builds a receipt that only the fake verifiers accept. */
export function buildFakePurchaseReceipt({
  plan = 'yearly',
  subscriptionId = 'subscription-1',
  expiresAt = Date.now() + PLAN_DURATIONS_MS[plan]
} = {}) {
  return { store: 'appStore', token: `fake:${subscriptionId}:${PRODUCT_IDS[plan]}:${expiresAt}` }
}

/** Returns `{ subscriptionId, productId, expiresAt }`, or null for a token that the fake store did not issue. */
export function parseFakePurchaseToken(token) {
  const match = TOKEN_PATTERN.exec(token)
  if (!match) return null

  const [, subscriptionId, productId, expiresAt] = match
  return { subscriptionId, productId, expiresAt: Number(expiresAt) }
}
