import { GoogleAuth } from 'google-auth-library'

import { createAppStoreVerifier } from './appStoreVerifier.js'
import { createPlayStoreVerifier } from './playStoreVerifier.js'

// SHA-256 of "Apple Root CA - G3", valid until 2039 and published at https://www.apple.com/certificateauthority/.
const APPLE_ROOT_FINGERPRINT =
  '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79'

const PLAY_API_ORIGIN = 'https://androidpublisher.googleapis.com'
const PLAY_API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher'

/**
 * Creates one verifier per store. A verifier takes a purchase token and resolves to
 * `{ subscriptionId, productId, expiresAt, isTestPurchase }`, or rejects with an error from billingErrors.js.
 */
export function createPurchaseVerifiers() {
  return {
    appStore: createAppStoreVerifier({ rootFingerprint: APPLE_ROOT_FINGERPRINT }),
    playStore: createPlayStoreVerifier({
      authClient: new GoogleAuth({ scopes: PLAY_API_SCOPE }),
      apiOrigin: PLAY_API_ORIGIN
    })
  }
}
