import { HttpsError } from 'firebase-functions/https'

/** The receipt gives no entitlement, and repeating the request will not change that. */
export function createRefusalError(reason) {
  return new HttpsError('permission-denied', `purchaseReceipt was refused: ${reason}`, { reason })
}

/** The receipt could not be checked, so the caller keeps its entitlement and retries. */
export function createStoreUnavailableError(store) {
  return new HttpsError('unavailable', `purchaseReceipt could not be verified: ${store} is unavailable`)
}
