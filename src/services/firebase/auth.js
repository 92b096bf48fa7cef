import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth'
import { httpsCallable } from 'firebase/functions'

import { convertFirebaseError } from './firebaseErrors'

const CALL_TIMEOUT_MS = 30_000

export function createAuth({ auth, functions }) {
  const createAuthToken = httpsCallable(functions, 'createAuthToken', { timeout: CALL_TIMEOUT_MS })

  /** Reports the user id, or null, once the stored session is restored and on each change. It needs no network. */
  function subscribeToUserId(onChange) {
    return onAuthStateChanged(auth, user => onChange(user?.uid ?? null))
  }

  /** `receiptStatus` is 'verified', 'refused' or 'unverifiable', and null without a `purchaseReceipt`. */
  async function signIn({ callsign, passcode, purchaseReceipt }) {
    try {
      const { data } = await createAuthToken({ callsign, passcode, purchaseReceipt })
      const { user } = await signInWithCustomToken(auth, data.token)
      const { claims } = await user.getIdTokenResult()
      return {
        userId: user.uid,
        premiumExpiresAt: claims.premiumExpiresAt ?? null,
        entitlement: data.entitlement,
        receiptStatus: data.receiptStatus
      }
    } catch (error) {
      throw convertFirebaseError(error)
    }
  }

  return { subscribeToUserId, signIn, signOut: () => signOut(auth) }
}
