import { DAY_MS, MINUTE_MS } from '@widepath/domain'

import { getServerNow } from '../../connection'
import { receivePurchaseVerification, selectPurchaseReceipt } from '../../premium'
import { selectHasValidPasscode, selectProfile } from '../../profile'
import { completeSessionUpdate, failSessionUpdate, receiveSession, startSessionUpdate } from '../authSlice'

const NO_OPERATOR = { callsign: null, passcode: null }

export function selectCredentials(state) {
  const { callsign, passcode } = selectHasValidPasscode(state) ? selectProfile(state) : NO_OPERATOR
  return { callsign, passcode, purchaseReceipt: selectPurchaseReceipt(state) }
}

/** The claim is renewed daily and when it expires. The lower bound prevents a loop when the phone's clock is ahead. */
function getRefreshAt(premiumExpiresAt, state) {
  if (premiumExpiresAt === null) return null
  const remainingMs = premiumExpiresAt - getServerNow(state)
  return Date.now() + Math.min(Math.max(remainingMs, MINUTE_MS), DAY_MS)
}

/** Resolves with false if the receipt is still unverified. */
const applyCredentials =
  credentials =>
  async (dispatch, getState, { auth }) => {
    const { callsign, purchaseReceipt } = credentials
    if (callsign === null && purchaseReceipt === null) {
      await auth.signOut()
      dispatch(receiveSession({ userId: null }))
      return true
    }

    const { userId, premiumExpiresAt, entitlement, receiptStatus } = await auth.signIn(credentials)
    if (receiptStatus === null || receiptStatus === 'unverifiable') {
      dispatch(receiveSession({ userId, callsign }))
      return receiptStatus === null
    }

    const refreshAt = getRefreshAt(premiumExpiresAt, getState())
    dispatch(receiveSession({ userId, callsign, receiptToken: purchaseReceipt.token, premiumExpiresAt, refreshAt }))
    dispatch(receivePurchaseVerification({ purchaseReceipt, entitlement }))
    return true
  }

/** Signs in or out, so that the session matches the profile and the purchase receipt. */
export const updateSession = () => async (dispatch, getState) => {
  const credentials = selectCredentials(getState())
  const { callsign, purchaseReceipt } = credentials
  dispatch(startSessionUpdate())
  try {
    const isComplete = await dispatch(applyCredentials(credentials))
    dispatch(isComplete ? completeSessionUpdate() : failSessionUpdate(Date.now()))
  } catch (error) {
    const isReceiptRefused = error.code === 'permissionDenied' && callsign === null
    if (isReceiptRefused) dispatch(receivePurchaseVerification({ purchaseReceipt, entitlement: null }))
    dispatch(failSessionUpdate(Date.now()))
  }
}
