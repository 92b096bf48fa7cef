import { DAY_MS, HOUR_MS } from '@widepath/domain'

import { buildFakePurchaseReceipt, UNVERIFIABLE_PURCHASE_RECEIPT } from '../../../dev/fakes/purchaseReceipts'
import {
  createTestStore,
  flushStorage,
  OPERATOR_PROFILE,
  restartTestStore
} from '../../../test/support/createTestStore'
import { runDueWork } from '../../../test/support/outbox/outboxStore'
import { selectIsPremium, selectPurchaseReceipt, setPurchaseReceipt } from '../premium'
import { updateProfile } from '../profile'
import { selectPremiumClaimExpiresAt, selectUserId } from './authSlice'

async function startStore({ profile, purchaseReceipt }) {
  const app = await createTestStore({ profile })
  await runDueWork()
  if (purchaseReceipt) app.store.dispatch(setPurchaseReceipt(purchaseReceipt))
  await runDueWork()
  return app
}

describe('operator sign-in', () => {
  it('signs in with a valid passcode', async () => {
    const { store } = await startStore({ profile: OPERATOR_PROFILE })

    expect(selectUserId(store.getState())).toBe('Q1ABC')
  })

  it('sends no request for a wrong passcode', async () => {
    const { services } = await startStore({ profile: { ...OPERATOR_PROFILE, passcode: 1 } })

    expect(services.auth.getSignInCount()).toBe(0)
  })

  it('reuses the stored session after a restart', async () => {
    const app = await startStore({ profile: OPERATOR_PROFILE })
    await flushStorage(app.store)

    const { store, services } = await restartTestStore(app, { services: { auth: app.services.auth } })
    await runDueWork()

    expect(selectUserId(store.getState())).toBe('Q1ABC')
    expect(services.auth.getSignInCount()).toBe(1)
  })

  it('follows a change of callsign', async () => {
    const { store } = await startStore({ profile: OPERATOR_PROFILE })

    store.dispatch(updateProfile({ callsign: 'Q1IAB', passcode: 10642 }))
    await runDueWork()

    expect(selectUserId(store.getState())).toBe('Q1IAB')
  })

  it('signs out when the passcode is removed', async () => {
    const { store, services } = await startStore({ profile: OPERATOR_PROFILE })

    store.dispatch(updateProfile({ passcode: null }))
    await runDueWork()

    expect(services.auth.getUserId()).toBeNull()
  })

  it('signs in again when the session is revoked', async () => {
    const { store, services } = await startStore({ profile: OPERATOR_PROFILE })

    await services.auth.signOut()
    await runDueWork()

    expect(selectUserId(store.getState())).toBe('Q1ABC')
  })

  it('retries an unreachable server after 2, 4 and 8 s', async () => {
    const { store, services } = await startStore({})
    services.auth.setReachable(false)

    store.dispatch(updateProfile(OPERATOR_PROFILE))
    await jest.advanceTimersByTimeAsync(15_000)

    expect(services.auth.getSignInCount()).toBe(4)
  })
})

describe('premium claim', () => {
  it('is obtained without a callsign', async () => {
    const expiresAt = Date.parse('2027-01-10T00:00:00Z')

    const { store } = await startStore({ purchaseReceipt: buildFakePurchaseReceipt({ expiresAt }) })

    expect(selectPremiumClaimExpiresAt(store.getState())).toBe(expiresAt)
    expect(selectIsPremium(store.getState())).toBe(true)
  })

  it('is renewed daily', async () => {
    const { services } = await startStore({ purchaseReceipt: buildFakePurchaseReceipt() })

    jest.setSystemTime(Date.now() + DAY_MS)
    await jest.advanceTimersByTimeAsync(HOUR_MS)

    expect(services.auth.getSignInCount()).toBe(2)
  })

  it.each([
    ['an operator', OPERATOR_PROFILE],
    ['a listener', undefined]
  ])('reports the refused receipt of %s, which discards it', async (_role, profile) => {
    const { store } = await startStore({ profile, purchaseReceipt: { store: 'appStore', token: 'forged' } })

    expect(selectPurchaseReceipt(store.getState())).toBeNull()
  })

  it('presents an unverifiable receipt again while the operator stays signed in', async () => {
    const { store, services } = await startStore({
      profile: OPERATOR_PROFILE,
      purchaseReceipt: UNVERIFIABLE_PURCHASE_RECEIPT
    })

    await jest.advanceTimersByTimeAsync(2000)

    expect(services.auth.getSignInCount()).toBe(3)
    expect(selectUserId(store.getState())).toBe('Q1ABC')
  })
})
