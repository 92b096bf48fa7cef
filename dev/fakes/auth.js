import { DAY_MS, findPlanByProductId, isPasscodeValid } from '@widepath/domain'

import { parseFakePurchaseToken, UNVERIFIABLE_PURCHASE_RECEIPT } from './purchaseReceipts.js'

const ERROR_CODES_BY_RECEIPT_STATUS = { refused: 'permissionDenied', unverifiable: 'unavailable' }

function createError(code) {
  return Object.assign(new Error(`signIn failed: ${code}`), { code })
}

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
  const listeners = new Set()
  let userId = null
  let isReachable = true
  let signInCount = 0

  function setUserId(nextUserId) {
    userId = nextUserId
    listeners.forEach(onChange => onChange(userId))
  }

  return {
    subscribeToUserId(onChange) {
      listeners.add(onChange)
      onChange(userId)
      return () => listeners.delete(onChange)
    },

    async signIn({ callsign, passcode, purchaseReceipt }) {
      signInCount += 1
      if (!isReachable) throw createError('unavailable')
      if (callsign && !isPasscodeValid({ callsign, passcode })) throw createError('permissionDenied')

      const { receiptStatus, entitlement } = checkReceipt(purchaseReceipt)
      if (!callsign && !entitlement) throw createError(ERROR_CODES_BY_RECEIPT_STATUS[receiptStatus])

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
