import { DAY_MS } from '@widepath/domain'

import { buildFakePurchaseReceipt } from './purchaseReceipts'
import { receivePurchaseVerification, setPurchaseReceipt } from '../../src/store/premium'

/** Gives an app on fake services a verified yearly subscription at once, without a purchase or a sign-in. */
export function grantPremium({ store, services }, { expiresAt = Date.now() + 365 * DAY_MS } = {}) {
  const plan = 'yearly'
  const purchaseReceipt = buildFakePurchaseReceipt({ plan, expiresAt })
  services.billing.setEntitlement({ plan, purchaseReceipt })
  store.dispatch(setPurchaseReceipt(purchaseReceipt))
  store.dispatch(receivePurchaseVerification({ purchaseReceipt, entitlement: { plan, expiresAt } }))
}
