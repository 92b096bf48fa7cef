export function createPurchaseVerifiers() {
  return {}
}
export function redeemPurchase() {
  return {}
}
