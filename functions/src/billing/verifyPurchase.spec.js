import { verifyPurchase } from './verifyPurchase.js'

const RECEIPT = { store: 'playStore', token: 'token-1' }
const SUBSCRIPTION = {
  subscriptionId: 'token-1',
  productId: 'app.widepath.premium.monthly',
  expiresAt: 4_000_000_000_000,
  isTestPurchase: false
}

function verifySubscription(overrides) {
  return verifyPurchase(RECEIPT, { playStore: async () => ({ ...SUBSCRIPTION, ...overrides }) })
}

describe('verifyPurchase', () => {
  it('returns the plan and the expiry of a current subscription', async () => {
    await expect(verifySubscription()).resolves.toMatchObject({ plan: 'monthly', expiresAt: 4_000_000_000_000 })
  })

  it('identifies the subscriber by a digest instead of the token', async () => {
    const { subscriberId } = await verifySubscription()

    expect(subscriberId).toMatch(/^subscriber-[0-9a-f]{64}$/)
  })

  it('keeps the subscriber id across a renewal', async () => {
    const original = await verifySubscription()
    const renewal = await verifySubscription({ expiresAt: 4_100_000_000_000 })

    expect(renewal.subscriberId).toBe(original.subscriberId)
  })

  it.each([
    ['that has expired', { expiresAt: 1_600_000_000_000 }, 'expired'],
    ['without an expiry', { expiresAt: undefined }, 'expired'],
    ['to another product', { productId: 'app.widepath.other' }, 'unknownProduct']
  ])('refuses a subscription %s', async (_description, overrides, reason) => {
    await expect(verifySubscription(overrides)).rejects.toMatchObject({ details: { reason } })
  })

  it.each([
    ['null', null],
    ['an unknown store', { store: 'toString', token: 'token-1' }],
    ['an empty token', { store: 'playStore', token: '' }],
    ['a token over the length limit', { store: 'appStore', token: 'a'.repeat(16_385) }]
  ])('refuses %s as malformed', async (_description, purchaseReceipt) => {
    await expect(verifyPurchase(purchaseReceipt, {})).rejects.toMatchObject({ details: { reason: 'malformed' } })
  })
})
