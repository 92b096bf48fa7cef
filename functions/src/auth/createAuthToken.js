import { CALLSIGN_SCHEMA, DAY_MS, isPasscodeValid, PASSCODE_SCHEMA } from '@widepath/domain'
import { getAuth } from 'firebase-admin/auth'
import { HttpsError } from 'firebase-functions/https'
import * as logger from 'firebase-functions/logger'
import * as v from 'valibot'

import { redeemPurchase } from '../billing/index.js'

// A claim cannot be revoked, so this bounds how long a refunded subscription keeps working.
const MAX_PREMIUM_CLAIM_DURATION_MS = 7 * DAY_MS

const CREDENTIALS_SCHEMA = v.pipe(
  v.object(
    {
      callsign: v.nullish(CALLSIGN_SCHEMA, null),
      passcode: v.nullish(PASSCODE_SCHEMA, null),
      purchaseReceipt: v.nullish(v.unknown(), null)
    },
    'credentialsRequired'
  ),
  v.check(({ callsign, purchaseReceipt }) => callsign !== null || purchaseReceipt !== null, 'credentialsRequired')
)

function parseCredentials(data) {
  const { output, issues } = v.safeParse(CREDENTIALS_SCHEMA, data, { abortEarly: true })
  if (issues) throw new HttpsError('invalid-argument', `Invalid credentials: ${issues[0].message}`)
  if (output.callsign !== null && !isPasscodeValid(output)) {
    throw new HttpsError('permission-denied', 'passcode does not match callsign', { reason: 'invalidPasscode' })
  }
  return output
}

/** A receipt that is refused or unverifiable is an error only when it is the sole credential. */
async function checkReceipt({ callsign, purchaseReceipt }, purchaseVerifiers) {
  if (purchaseReceipt === null) return { receiptStatus: null, subscription: null }

  try {
    return { receiptStatus: 'verified', subscription: await redeemPurchase(purchaseReceipt, purchaseVerifiers) }
  } catch (error) {
    if (callsign === null) throw error
    if (!(error instanceof HttpsError)) logger.error(`redeemPurchase failed: ${error.message}`)
    return { receiptStatus: error.code === 'permission-denied' ? 'refused' : 'unverifiable', subscription: null }
  }
}

/**
 * Exchanges `{ callsign, passcode, purchaseReceipt }` for a custom token.
 *
 * Anyone can compute a passcode, so the claims are set on this token only and never on the account of the callsign.
 */
export async function createAuthToken(data, purchaseVerifiers) {
  const credentials = parseCredentials(data)
  const { receiptStatus, subscription } = await checkReceipt(credentials, purchaseVerifiers)

  const claims = { isOperator: credentials.callsign !== null }
  if (subscription) {
    claims.premiumExpiresAt = Math.min(subscription.expiresAt, Date.now() + MAX_PREMIUM_CLAIM_DURATION_MS)
  }
  return {
    token: await getAuth().createCustomToken(credentials.callsign ?? subscription.subscriberId, claims),
    entitlement: subscription && { plan: subscription.plan, expiresAt: subscription.expiresAt },
    receiptStatus
  }
}
