export function createFakePurchaseVerifiers() {
  return {}
}
