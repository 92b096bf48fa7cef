import { DeviceEventEmitter, NativeModules, Platform } from 'react-native'

import { createFakeBilling } from '../../dev/fakes/billing'
import { createBilling } from '../../src/services/billing'

const NATIVE_PRODUCTS = [
  { productId: 'app.widepath.premium.monthly', displayPrice: '$2.99', price: 2.99, currencyCode: 'USD' },
  { productId: 'app.widepath.premium.yearly', displayPrice: '$19.99', price: 19.99, currencyCode: 'USD' }
]

function setUpAdapter(purchases = []) {
  const nativeBilling = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getProducts: async productIds => NATIVE_PRODUCTS.filter(product => productIds.includes(product.productId)),
    getPurchases: async () => purchases,
    restorePurchases: async () => purchases,
    purchaseProduct: jest.fn(async productId => {
      purchases.push({ productId, token: 'token-1' })
      return purchases.at(-1)
    })
  }
  NativeModules.WidepathBilling = nativeBilling

  const driver = {
    setPurchaseOutcome: code => nativeBilling.purchaseProduct.mockRejectedValue({ code }),
    approvePendingPurchase() {
      const [productId] = nativeBilling.purchaseProduct.mock.lastCall
      purchases.push({ productId, token: 'token-1' })
      DeviceEventEmitter.emit('billingPurchasesChanged')
    }
  }
  return { billing: createBilling(), driver }
}

function setUpFake() {
  const billing = createFakeBilling()
  return { billing, driver: billing }
}

async function startPendingPurchase({ billing, driver }) {
  driver.setPurchaseOutcome('pending')
  await Promise.allSettled([billing.purchase('monthly')])
  return { billing, driver }
}

afterEach(() => {
  DeviceEventEmitter.removeAllListeners('billingPurchasesChanged')
  jest.restoreAllMocks()
})

describe.each([
  ['adapter', setUpAdapter],
  ['fake', setUpFake]
])('billing contract: %s', (_name, setUp) => {
  it("lists both plans with the store's prices", async () => {
    await expect(setUp().billing.getPlans()).resolves.toEqual([
      { id: 'monthly', displayPrice: '$2.99', price: 2.99, currencyCode: 'USD' },
      { id: 'yearly', displayPrice: '$19.99', price: 19.99, currencyCode: 'USD' }
    ])
  })

  it('returns the plan and a receipt from a purchase', async () => {
    await expect(setUp().billing.purchase('yearly')).resolves.toEqual({
      plan: 'yearly',
      purchaseReceipt: { store: 'appStore', token: expect.any(String) }
    })
  })

  it.each(['getEntitlement', 'restore'])('%s returns null before a purchase', async methodName => {
    await expect(setUp().billing[methodName]()).resolves.toBeNull()
  })

  it.each(['getEntitlement', 'restore'])('%s returns the purchased entitlement', async methodName => {
    const { billing } = setUp()
    const entitlement = await billing.purchase('monthly')

    await expect(billing[methodName]()).resolves.toEqual(entitlement)
  })

  it.each(['cancelled', 'pending', 'failed'])('rejects a %s purchase and grants nothing', async code => {
    const { billing, driver } = setUp()
    driver.setPurchaseOutcome(code)

    await expect(billing.purchase('yearly')).rejects.toMatchObject({ code })
    await expect(billing.getEntitlement()).resolves.toBeNull()
  })

  it('reports a pending purchase that completes later', async () => {
    const { billing, driver } = await startPendingPurchase(setUp())
    const onChange = jest.fn()
    billing.subscribe(onChange)

    await driver.approvePendingPurchase()

    expect(onChange).toHaveBeenCalledTimes(1)
    await expect(billing.getEntitlement()).resolves.toMatchObject({ plan: 'monthly' })
  })

  it('reports nothing after unsubscribing', async () => {
    const { billing, driver } = await startPendingPurchase(setUp())
    const onChange = jest.fn()
    const unsubscribe = billing.subscribe(onChange)

    unsubscribe()
    await driver.approvePendingPurchase()

    expect(onChange).not.toHaveBeenCalled()
  })
})

describe('billing adapter', () => {
  it('issues Play Store receipts on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android')

    const { purchaseReceipt } = await setUpAdapter().billing.purchase('yearly')

    expect(purchaseReceipt).toEqual({ store: 'playStore', token: 'token-1' })
  })

  it('ignores the purchase of an unknown product', async () => {
    const { billing } = setUpAdapter([{ productId: 'app.widepath.other', token: 'token-2' }])

    await expect(billing.getEntitlement()).resolves.toBeNull()
  })
})
