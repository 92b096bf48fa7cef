import { DAY_MS, HOUR_MS } from '@widepath/domain'

import {
  purchasePlan,
  receivePurchaseVerification,
  selectBillingFailureCode,
  selectEntitlement,
  selectIsPremium,
  selectPlanLimits
} from '.'
import { createFakeBilling } from '../../../dev/fakes/billing'
import { createFakeStatusSource } from '../../../dev/fakes/device/statusSource'
import { buildFakePurchaseReceipt, UNVERIFIABLE_PURCHASE_RECEIPT } from '../../../dev/fakes/purchaseReceipts'
import { createTestStore, flushStorage, restartTestStore } from '../../../test/support/createTestStore'

async function purchaseMonthlyPlan(store) {
  await store.dispatch(purchasePlan('monthly'))
  await jest.advanceTimersByTimeAsync(0)
}

async function createSubscribedStore({ durationMs = DAY_MS } = {}) {
  const { store, services } = await createTestStore()
  services.billing.startSubscription({ expiresAt: Date.now() + durationMs })
  await jest.advanceTimersByTimeAsync(0)
  return { store, services }
}

describe('purchasing', () => {
  it('stores the plan and the expiry that the server verified, without a callsign', async () => {
    const { store } = await createTestStore()

    await purchaseMonthlyPlan(store)

    expect(selectEntitlement(store.getState())).toEqual({ plan: 'monthly', expiresAt: Date.parse('2027-02-07T12:00Z') })
  })

  it('lifts the limits of the free plan', async () => {
    const { store } = await createTestStore()
    expect(selectPlanLimits(store.getState()).maxFollowCount).toBe(5)

    await purchaseMonthlyPlan(store)

    expect(selectPlanLimits(store.getState()).maxFollowCount).toBe(Infinity)
  })

  it.each(['cancelled', 'pending', 'failed'])('gives no premium for a %s purchase', async outcome => {
    const { store, services } = await createTestStore()
    services.billing.setPurchaseOutcome(outcome)

    await purchaseMonthlyPlan(store)

    expect(selectIsPremium(store.getState())).toBe(false)
    expect(selectBillingFailureCode(store.getState())).toBe(outcome)
  })

  it('opens one purchase sheet for two concurrent requests', async () => {
    const { store, services } = await createTestStore()
    const purchase = jest.spyOn(services.billing, 'purchase')

    await Promise.all([store.dispatch(purchasePlan('monthly')), store.dispatch(purchasePlan('monthly'))])

    expect(purchase).toHaveBeenCalledTimes(1)
  })

  it('sells no second plan to a subscriber', async () => {
    const { store } = await createSubscribedStore()

    await purchaseMonthlyPlan(store)

    expect(selectEntitlement(store.getState()).plan).toBe('yearly')
  })

  it('starts premium once an unreachable server has verified the purchase', async () => {
    const { store, services } = await createTestStore()
    services.auth.setReachable(false)
    await purchaseMonthlyPlan(store)
    expect(selectIsPremium(store.getState())).toBe(false)

    services.auth.setReachable(true)
    await jest.advanceTimersByTimeAsync(60_000)

    expect(selectIsPremium(store.getState())).toBe(true)
  })

  it('gives no premium for a receipt that the server refuses', async () => {
    const { store, services } = await createTestStore()

    services.billing.setEntitlement({ plan: 'yearly', purchaseReceipt: { store: 'appStore', token: 'unsigned' } })
    await jest.advanceTimersByTimeAsync(0)

    expect(selectIsPremium(store.getState())).toBe(false)
    expect(selectBillingFailureCode(store.getState())).toBe('refused')
  })

  it('keeps a purchase that completes while an earlier store query is pending', async () => {
    const { store, services } = await createTestStore()
    const slowEmptyResponse = new Promise(resolve => setTimeout(resolve, 1000, null))
    jest.spyOn(services.billing, 'getEntitlement').mockReturnValueOnce(slowEmptyResponse)
    await services.billing.setEntitlement(null)

    await purchaseMonthlyPlan(store)
    await jest.advanceTimersByTimeAsync(1000)

    expect(selectIsPremium(store.getState())).toBe(true)
  })
})

describe('an existing subscription', () => {
  it('starts premium on a new installation without a restore', async () => {
    const billing = createFakeBilling()
    billing.startSubscription()

    const { store } = await createTestStore({ services: { billing } })
    await jest.advanceTimersByTimeAsync(0)

    expect(selectIsPremium(store.getState())).toBe(true)
  })

  it('lasts offline across a restart, until it expires', async () => {
    const subscribedApp = await createSubscribedStore({ durationMs: HOUR_MS })
    await flushStorage(subscribedApp.store)

    const { store } = await restartTestStore(subscribedApp, { services: { network: createFakeStatusSource(false) } })

    await jest.advanceTimersByTimeAsync(HOUR_MS - 1)
    expect(selectIsPremium(store.getState())).toBe(true)
    await jest.advanceTimersByTimeAsync(1)
    expect(selectIsPremium(store.getState())).toBe(false)
  })

  it('lasts while the store is unavailable', async () => {
    const { store, services } = await createSubscribedStore()
    services.billing.setErrorCode('unavailable')

    services.appState.setValue(false)
    services.appState.setValue(true)
    await jest.advanceTimersByTimeAsync(0)

    expect(selectIsPremium(store.getState())).toBe(true)
  })

  it('lasts while the server cannot verify a newer receipt', async () => {
    const { store, services } = await createSubscribedStore()

    services.billing.setEntitlement({ plan: 'yearly', purchaseReceipt: UNVERIFIABLE_PURCHASE_RECEIPT })
    await jest.advanceTimersByTimeAsync(0)

    expect(selectIsPremium(store.getState())).toBe(true)
  })

  it('is extended by a renewal with a new token', async () => {
    const { store, services } = await createSubscribedStore()

    services.billing.startSubscription({ expiresAt: 1_900_000_000_000 })
    await jest.advanceTimersByTimeAsync(0)

    expect(selectEntitlement(store.getState()).expiresAt).toBe(1_900_000_000_000)
  })

  it('is extended at expiry by a renewal that keeps its token', async () => {
    const { store, services } = await createSubscribedStore({ durationMs: HOUR_MS })
    const renewedReceipt = buildFakePurchaseReceipt({ expiresAt: 1_900_000_000_000 })
    const renewedSession = await services.auth.signIn({ purchaseReceipt: renewedReceipt })
    const storeEntitlement = await services.billing.getEntitlement()
    jest.spyOn(services.auth, 'signIn').mockResolvedValue(renewedSession)
    jest.spyOn(services.billing, 'getEntitlement').mockResolvedValue(storeEntitlement)

    await jest.advanceTimersByTimeAsync(HOUR_MS + 100)

    expect(selectEntitlement(store.getState()).expiresAt).toBe(1_900_000_000_000)
  })

  it('ends when the store no longer reports it', async () => {
    const { store, services } = await createSubscribedStore()

    services.billing.expireSubscription()
    await jest.advanceTimersByTimeAsync(0)

    expect(selectIsPremium(store.getState())).toBe(false)
  })

  it('is unaffected by the late refusal of a previous receipt', async () => {
    const { store } = await createSubscribedStore()

    store.dispatch(receivePurchaseVerification({ purchaseReceipt: { token: 'previous' }, entitlement: null }))

    expect(selectIsPremium(store.getState())).toBe(true)
  })
})
