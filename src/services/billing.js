import { APPLICATION_ID, findPlanByProductId, PRODUCT_IDS } from '@widepath/domain'
import { NativeEventEmitter, NativeModules, Platform } from 'react-native'

const STORES_BY_PLATFORM = {
  ios: { store: 'appStore', subscriptionsUrl: 'https://apps.apple.com/account/subscriptions' },
  android: {
    store: 'playStore',
    subscriptionsUrl: `https://play.google.com/store/account/subscriptions?package=${APPLICATION_ID}`
  }
}

function convertProduct({ productId, displayPrice, price, currencyCode }) {
  return { id: findPlanByProductId(productId), displayPrice, price, currencyCode }
}

/**
 * Creates the adapter over modules/billing. An entitlement is `{ plan, purchaseReceipt }` as the store reports it,
 * before the server has verified it. Error codes: 'cancelled', 'pending', 'offline', 'unavailable' and 'failed'.
 */
export function createBilling() {
  const nativeBilling = NativeModules.WidepathBilling
  const { store, subscriptionsUrl } = STORES_BY_PLATFORM[Platform.OS]

  function convertPurchase({ productId, token }) {
    return { plan: findPlanByProductId(productId), purchaseReceipt: { store, token } }
  }

  function findEntitlement(purchases) {
    return purchases.map(convertPurchase).find(entitlement => entitlement.plan) ?? null
  }

  return {
    subscriptionsUrl,

    async getPlans() {
      const products = await nativeBilling.getProducts(Object.values(PRODUCT_IDS))
      return products.map(convertProduct)
    },

    async purchase(plan) {
      return convertPurchase(await nativeBilling.purchaseProduct(PRODUCT_IDS[plan]))
    },

    async restore() {
      return findEntitlement(await nativeBilling.restorePurchases())
    },

    async getEntitlement() {
      return findEntitlement(await nativeBilling.getPurchases())
    },

    /** Reports changes that no `purchase` call returns, such as a renewal or an approved pending payment. */
    subscribe(onChange) {
      const subscription = new NativeEventEmitter(nativeBilling).addListener('billingPurchasesChanged', onChange)
      return () => subscription.remove()
    }
  }
}
