export { createPurchaseVerifiers } from './purchaseVerifiers.js'
export { redeemPurchase } from './redeemPurchase.js'
