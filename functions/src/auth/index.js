import { onCall } from 'firebase-functions/https'

import { createAuthToken } from './createAuthToken.js'

export function createAuthFunctions({ purchaseVerifiers }) {
  return { createAuthToken: onCall(request => createAuthToken(request.data, purchaseVerifiers)) }
}
