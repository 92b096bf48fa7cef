import { selectIsServerReachable } from '../../connection'
import { openUrl } from '../../notices'
import {
  clearSubscription,
  finishBillingOperation,
  selectBillingOperation,
  selectPurchaseReceipt,
  setBillingFailureCode,
  setPurchaseReceipt,
  startBillingOperation
} from '../premiumSlice'

const runBillingOperation =
  (operation, requestEntitlement) =>
  async (dispatch, getState, { billing }) => {
    if (selectBillingOperation(getState())) return

    dispatch(startBillingOperation(operation))
    try {
      const entitlement = await requestEntitlement(billing)
      dispatch(
        entitlement ? setPurchaseReceipt(entitlement.purchaseReceipt) : setBillingFailureCode('nothingToRestore')
      )
    } catch (error) {
      dispatch(setBillingFailureCode(error.code ?? 'failed'))
    }
    dispatch(finishBillingOperation())
  }

// Google Play would sell the other plan to an existing subscriber and bill both.
export const purchasePlan = plan =>
  runBillingOperation('purchase', async billing => (await billing.getEntitlement()) ?? billing.purchase(plan))

export const restorePurchases = () => runBillingOperation('restore', billing => billing.restore())

/** Resolves with the plans on sale, the highest price first, or with none if the store is unavailable. */
export const fetchPlans =
  () =>
  async (_dispatch, _getState, { billing }) => {
    const plans = await billing.getPlans().catch(() => [])
    return [...plans].sort((first, second) => second.price - first.price)
  }

export const openSubscriptionSettings =
  () =>
  (dispatch, _getState, { billing }) =>
    dispatch(openUrl(billing.subscriptionsUrl))

/** Applies what changed outside the app: a renewal, a refund, an approved payment or a purchase on another phone. */
export const refreshPurchaseReceipt =
  () =>
  async (dispatch, getState, { billing }) => {
    const previousReceipt = selectPurchaseReceipt(getState())
    try {
      const entitlement = await billing.getEntitlement()
      const hasNewerReceipt = selectPurchaseReceipt(getState()) !== previousReceipt
      // Without internet access, a store can report no subscription instead of an error.
      const isResultReliable = !hasNewerReceipt && selectIsServerReachable(getState())
      if (entitlement) dispatch(setPurchaseReceipt(entitlement.purchaseReceipt))
      else if (isResultReliable) dispatch(clearSubscription())
    } catch {
      // An unreachable store changes nothing: the verified entitlement lasts until it expires.
    }
  }
