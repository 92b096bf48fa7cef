import { act, screen } from '@testing-library/react-native'

import { createFakeBilling } from '../../../dev/fakes/billing'
import { grantPremium } from '../../../dev/fakes/grantPremium'
import { buildFakePurchaseReceipt } from '../../../dev/fakes/purchaseReceipts'
import { advanceTime, renderApp } from '../../../test/support/renderApp'
import { selectEntitlement } from '../../store/premium'
import { selectNearbyRadiusKm, updateSettings } from '../../store/settings'

const SUBSCRIBE_LABEL = 'Subscribe for $19.99 a year'
const PENDING_ACTION = updateSettings({ nearbyRadiusKm: 100 })

const renderPaywall = ({ reason = 'followLimit', ...options } = {}) =>
  renderApp({ route: { name: 'Paywall', params: { reason, pendingAction: PENDING_ACTION } }, ...options })

const getButton = name => screen.getByRole('button', { name })
const hasDispatchedPendingAction = store => selectNearbyRadiusKm(store.getState()) === 100

async function pressButton(user, name) {
  await user.press(getButton(name))
  await advanceTime(0)
}

async function applyServiceChange(change) {
  await act(async () => change())
  await advanceTime(0)
}

async function attemptPurchase(outcome) {
  const app = await renderPaywall()
  app.services.billing.setPurchaseOutcome(outcome)
  await pressButton(app.user, SUBSCRIBE_LABEL)
  return app
}

describe('the offer', () => {
  it.each([
    ['followLimit', 'The free plan follows up to 5 stations.'],
    ['trackLimit', /^The free plan keeps up to 3 tracks/],
    [null, 'Get more from APRS']
  ])('explains the reason %s', async (reason, expectedText) => {
    await renderPaywall({ reason })

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it('reads each comparison row as one sentence', async () => {
    await renderPaywall()

    expect(screen.getByLabelText('Packet history. Free: 24 h. Premium: 7 days.')).toBeOnTheScreen()
  })

  it('preselects the yearly plan and shows its saving', async () => {
    await renderPaywall()

    expect(screen.getByRole('radio', { name: '$1.67 a month · save 44%' })).toBeChecked()
  })

  it('purchases the selected plan', async () => {
    const { store, user } = await renderPaywall()

    await user.press(screen.getByRole('radio', { name: 'Monthly' }))
    await pressButton(user, 'Subscribe for $2.99 a month')

    expect(selectEntitlement(store.getState()).plan).toBe('monthly')
  })

  it('links to the terms and the privacy policy', async () => {
    const { services, user } = await renderPaywall()

    await user.press(screen.getByRole('link', { name: 'Terms' }))
    await user.press(screen.getByRole('link', { name: 'Privacy' }))

    expect(services.device.openedUrls).toEqual(['https://widepath.example/terms', 'https://widepath.example/privacy'])
  })
})

describe('without prices', () => {
  it('shows a placeholder while the store has not responded', async () => {
    await renderPaywall({ services: { billing: { ...createFakeBilling(), getPlans: () => new Promise(() => {}) } } })

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
  })

  it('reports a store that sells no plan as unavailable', async () => {
    await renderPaywall({ services: { billing: createFakeBilling({ plans: [] }) } })

    expect(screen.getByText('The store isn’t available')).toBeOnTheScreen()
  })

  it('loads them on a retry after a store failure', async () => {
    const { services, user } = await renderPaywall({ arrange: app => app.services.billing.setErrorCode('unavailable') })
    services.billing.setErrorCode(null)

    await pressButton(user, 'Try again')

    expect(getButton(SUBSCRIBE_LABEL)).toBeEnabled()
  })

  it('loads them when the phone reconnects', async () => {
    const { services } = await renderPaywall({ arrange: app => app.services.network.setValue(false) })
    expect(screen.getByText('Prices will appear when you’re back online.')).toBeOnTheScreen()

    await applyServiceChange(() => services.network.setValue(true))

    expect(getButton(SUBSCRIBE_LABEL)).toBeEnabled()
  })
})

describe('a purchase', () => {
  it('closes the Paywall and completes the blocked action', async () => {
    const { store } = await attemptPurchase('purchased')

    expect(screen.queryByText('Widepath Premium')).not.toBeOnTheScreen()
    expect(hasDispatchedPendingAction(store)).toBe(true)
  })

  it.each([
    ['cancelled', 'Cancelled. You haven’t been charged.'],
    ['pending', /^Your payment is waiting for approval/],
    ['failed', /^The store couldn’t finish/]
  ])('shows a message and completes nothing when it is %s', async (outcome, expectedText) => {
    const { store } = await attemptPurchase(outcome)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
    expect(hasDispatchedPendingAction(store)).toBe(false)
  })

  it('cannot be repeated while its payment is pending', async () => {
    await attemptPurchase('pending')

    expect(getButton(SUBSCRIBE_LABEL)).toBeDisabled()
  })

  it('completes the blocked action when it is approved while the Paywall is open', async () => {
    const { store, services } = await attemptPurchase('pending')

    await applyServiceChange(services.billing.approvePendingPurchase)

    expect(hasDispatchedPendingAction(store)).toBe(true)
  })

  it('starts premium without the blocked action when it is approved after the Paywall has closed', async () => {
    const { store, services, user } = await attemptPurchase('pending')
    await pressButton(user, 'Back')

    await applyServiceChange(services.billing.approvePendingPurchase)

    expect(selectEntitlement(store.getState()).plan).toBe('yearly')
    expect(hasDispatchedPendingAction(store)).toBe(false)
  })

  it('replaces the offer until the server has verified it', async () => {
    const { user } = await renderPaywall({ arrange: app => app.services.auth.setReachable(false) })

    await pressButton(user, SUBSCRIBE_LABEL)

    expect(screen.getByText('Turning on Premium…')).toBeOnTheScreen()
    expect(screen.queryByText(SUBSCRIBE_LABEL)).not.toBeOnTheScreen()
  })
})

describe('a restore', () => {
  it('completes the blocked action when it finds a subscription', async () => {
    const { store, services, user } = await renderPaywall()
    services.billing.restore = async () => ({ plan: 'yearly', purchaseReceipt: buildFakePurchaseReceipt() })

    await pressButton(user, 'Restore purchases')

    expect(hasDispatchedPendingAction(store)).toBe(true)
  })

  it.each(['Paywall', 'Settings'])('says in %s that it found no subscription', async routeName => {
    const { user } = await renderApp({ route: { name: routeName } })

    await pressButton(user, 'Restore purchases')

    expect(screen.getByText('This store account has no active subscription.')).toBeOnTheScreen()
  })
})

describe.each(['Paywall', 'Settings'])('%s for a subscriber', routeName => {
  it('shows the plan and its expiry', async () => {
    const expiresAt = new Date(2028, 0, 8).getTime()

    await renderApp({ route: { name: routeName }, arrange: app => grantPremium(app, { expiresAt }) })

    expect(screen.getByText('Yearly plan, paid until Jan 8, 2028')).toBeOnTheScreen()
  })

  it("opens the store's subscription settings", async () => {
    const { services, user } = await renderApp({ route: { name: routeName }, arrange: grantPremium })

    await pressButton(user, 'Manage subscription')

    expect(services.device.openedUrls).toEqual(['https://store.example/subscriptions'])
  })
})
