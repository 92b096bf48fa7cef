import { registerPremiumListeners } from './premiumListeners'
import { premiumSlice } from './premiumSlice'

export * from './actions/billingActions'
export * from './actions/paywallActions'
export * from './premiumSlice'

export const premiumDomain = {
  slice: premiumSlice,
  persistOptions: { whitelist: ['purchaseReceipt', 'entitlement'] },
  registerListeners: registerPremiumListeners
}
