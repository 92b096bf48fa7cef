import { selectClockOffsetMs, selectIsServerReachable } from '../connection'
import { scheduleDeadline, subscribeWhile, watchSelector } from '../effects'
import { selectAreEffectsStarted } from '../runtime'
import { refreshPurchaseReceipt } from './actions/billingActions'
import { clearSubscription, selectEntitlement } from './premiumSlice'

function selectExpiryDeadlineAt(state) {
  const entitlement = selectEntitlement(state)
  return entitlement && entitlement.expiresAt - selectClockOffsetMs(state)
}

function handleExpiry({ dispatch }) {
  // A renewal on Google Play keeps its token, so the receipt is cleared and read again to have it verified again.
  dispatch(clearSubscription())
  return dispatch(refreshPurchaseReceipt())
}

function subscribeToPurchases({ dispatch, extra: { billing } }) {
  return billing.subscribe(() => dispatch(refreshPurchaseReceipt()))
}

export function registerPremiumListeners(startListening) {
  subscribeWhile(startListening, { selectIsActive: selectAreEffectsStarted, subscribe: subscribeToPurchases })
  scheduleDeadline(startListening, { selectDeadlineAt: selectExpiryDeadlineAt, onDeadline: handleExpiry })
  watchSelector(startListening, selectIsServerReachable, (isServerReachable, { dispatch }) => {
    if (isServerReachable) dispatch(refreshPurchaseReceipt())
  })
}
