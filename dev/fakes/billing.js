import { createSimulatedError } from './createSimulatedError.js'
import { createFakeStorage } from './device/storage.js'
import { buildFakePurchaseReceipt, parseFakePurchaseToken } from './purchaseReceipts.js'

const ENTITLEMENT_KEY = 'fakeBilling:entitlement'
const PLANS = [
  { id: 'monthly', displayPrice: '$2.99', price: 2.99, currencyCode: 'USD' },
  { id: 'yearly', displayPrice: '$19.99', price: 19.99, currencyCode: 'USD' }
]

/** The subscription is kept in `storage`, so that it outlasts a restart as it does in a real store. */
export function createFakeBilling({ plans = PLANS, storage = createFakeStorage() } = {}) {
  const subscribers = new Set()
  let pendingPlan = null
  let purchaseOutcome = 'purchased'
  let failureCode = null

  function assertStoreAvailable() {
    if (failureCode) throw createSimulatedError(failureCode)
  }

  function buildEntitlement({ plan = 'yearly', expiresAt }) {
    return { plan, purchaseReceipt: buildFakePurchaseReceipt({ plan, expiresAt }) }
  }

  function saveEntitlement(entitlement) {
    return storage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement))
  }

  async function setEntitlement(entitlement) {
    await saveEntitlement(entitlement)
    subscribers.forEach(onChange => onChange())
  }

  async function getEntitlement() {
    assertStoreAvailable()
    const entitlement = JSON.parse(await storage.getItem(ENTITLEMENT_KEY))
    if (!entitlement) return null

    const isExpired = parseFakePurchaseToken(entitlement.purchaseReceipt.token)?.expiresAt <= Date.now()
    return isExpired ? null : entitlement
  }

  return {
    subscriptionsUrl: 'https://store.example/subscriptions',
    getEntitlement,
    restore: getEntitlement,

    async getPlans() {
      assertStoreAvailable()
      return plans
    },

    async purchase(plan) {
      assertStoreAvailable()
      if (purchaseOutcome === 'pending') pendingPlan = plan
      if (purchaseOutcome !== 'purchased') throw createSimulatedError(purchaseOutcome)
      const entitlement = buildEntitlement({ plan })
      await saveEntitlement(entitlement)
      return entitlement
    },

    subscribe(onChange) {
      subscribers.add(onChange)
      return () => subscribers.delete(onChange)
    },

    /** Sets the result of later purchases: 'purchased', 'cancelled', 'pending' or 'failed'. */
    setPurchaseOutcome(outcome) {
      purchaseOutcome = outcome
    },

    /** Makes every request reject with `code` ('offline' or 'unavailable'), until it is set to null. */
    setErrorCode(code) {
      failureCode = code
    },

    setEntitlement,
    /** Starts or renews a subscription outside the app. */
    startSubscription: (options = {}) => setEntitlement(buildEntitlement(options)),
    expireSubscription: () => setEntitlement(null),

    async approvePendingPurchase() {
      if (pendingPlan) await setEntitlement(buildEntitlement({ plan: pendingPlan }))
      pendingPlan = null
    }
  }
}
