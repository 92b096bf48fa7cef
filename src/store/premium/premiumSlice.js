import { createSlice } from '@reduxjs/toolkit'
import { FREE_PLAN_LIMITS, PREMIUM_PLAN_LIMITS } from '@widepath/domain'

export const premiumSlice = createSlice({
  name: 'premium',
  // `purchaseReceipt` comes from the store. `entitlement`, `{ plan, expiresAt }`, comes only from the server.
  initialState: { purchaseReceipt: null, entitlement: null, operation: null, failureCode: null },
  reducers: {
    setPurchaseReceipt(state, { payload: purchaseReceipt }) {
      // A new object with the same token would cause a redundant sign-in.
      if (purchaseReceipt.token !== state.purchaseReceipt?.token) state.purchaseReceipt = purchaseReceipt
      state.failureCode = null
    },
    clearSubscription(state) {
      state.purchaseReceipt = null
      state.entitlement = null
    },
    /** Applies the server's verification of a receipt. An `entitlement` of null means that it was refused. */
    receivePurchaseVerification(state, { payload: { purchaseReceipt, entitlement } }) {
      if (purchaseReceipt.token !== state.purchaseReceipt?.token) return
      if (!entitlement) {
        // The refusal of a receipt that was verified earlier is the ordinary end of a subscription.
        state.failureCode = state.entitlement ? null : 'refused'
        state.purchaseReceipt = null
      }
      state.entitlement = entitlement
    },
    startBillingOperation(state, { payload: operation }) {
      state.operation = operation
      state.failureCode = null
    },
    finishBillingOperation(state) {
      state.operation = null
    },
    setBillingFailureCode(state, { payload: failureCode }) {
      state.failureCode = failureCode
    }
  }
})

export const {
  setPurchaseReceipt,
  clearSubscription,
  receivePurchaseVerification,
  startBillingOperation,
  finishBillingOperation,
  setBillingFailureCode
} = premiumSlice.actions

export const selectPurchaseReceipt = state => state.premium.purchaseReceipt
export const selectEntitlement = state => state.premium.entitlement
export const selectIsPremium = state => selectEntitlement(state) !== null
export const selectPlanLimits = state => (selectIsPremium(state) ? PREMIUM_PLAN_LIMITS : FREE_PLAN_LIMITS)

/** True from the moment the store confirms a subscription, which is before the server has verified it. */
export const selectHasSubscription = state => selectPurchaseReceipt(state) !== null

/** 'purchase' or 'restore' while the store handles that request, otherwise null. */
export const selectBillingOperation = state => state.premium.operation

/** Why the last operation gave no premium: an error code of the billing service, 'nothingToRestore' or 'refused'. */
export const selectBillingFailureCode = state => state.premium.failureCode
