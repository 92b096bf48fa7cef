import { DAY_MS, findPlanByProductId, isPasscodeValid } from '@widepath/domain'

import { createSimulatedError } from './createSimulatedError.js'
import { parseFakePurchaseToken, UNVERIFIABLE_PURCHASE_RECEIPT } from './purchaseReceipts.js'

const ERROR_CODES_BY_RECEIPT_STATUS = { refused: 'permissionDenied', unverifiable: 'unavailable' }

function checkReceipt(purchaseReceipt) {
  if (!purchaseReceipt) return { receiptStatus: null, entitlement: null }
  if (purchaseReceipt.token === UNVERIFIABLE_PURCHASE_RECEIPT.token) {
    return { receiptStatus: 'unverifiable', entitlement: null }
  }
  const purchase = parseFakePurchaseToken(purchaseReceipt.token)
  if (!purchase || purchase.expiresAt <= Date.now()) return { receiptStatus: 'refused', entitlement: null }

  const entitlement = { plan: findPlanByProductId(purchase.productId), expiresAt: purchase.expiresAt }
  return { receiptStatus: 'verified', entitlement }
}

/** The user id outlives a store, as the persisted Firebase session outlives the app. */
export function createFakeAuth() {
  const subscribers = new Set()
  let userId = null
  let isReachable = true
  let signInCount = 0

  function setUserId(nextUserId) {
    userId = nextUserId
    subscribers.forEach(onChange => onChange(userId))
  }

  return {
    subscribeToUserId(onChange) {
      subscribers.add(onChange)
      onChange(userId)
      return () => subscribers.delete(onChange)
    },

    async signIn({ callsign, passcode, purchaseReceipt }) {
      signInCount += 1
      if (!isReachable) throw createSimulatedError('unavailable')
      if (callsign && !isPasscodeValid({ callsign, passcode })) throw createSimulatedError('permissionDenied')

      const { receiptStatus, entitlement } = checkReceipt(purchaseReceipt)
      if (!callsign && !entitlement) throw createSimulatedError(ERROR_CODES_BY_RECEIPT_STATUS[receiptStatus])

      setUserId(callsign ?? 'subscriber-fake')
      const premiumExpiresAt = entitlement && Math.min(entitlement.expiresAt, Date.now() + 7 * DAY_MS)
      return { userId, premiumExpiresAt, entitlement, receiptStatus }
    },

    signOut: async () => setUserId(null),

    getUserId: () => userId,
    getSignInCount: () => signInCount,
    setReachable(value) {
      isReachable = value
    }
  }
}
