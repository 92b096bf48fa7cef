import { MINUTE_MS } from '@widepath/domain'

import { grantPremium } from '../../dev/fakes/grantPremium'
import { createFakeStationFeed } from '../../dev/fakes/stationFeed'
import { selectIsPremium } from '../../src/store/premium'
import { updateProfile } from '../../src/store/profile'
import { getSentPayloads, startBeaconStore } from '../support/beacon/beaconStore'
import { createTestStore, flushStorage, restartTestStore } from '../support/createTestStore'
import { runDueWork } from '../support/outbox/outboxStore'

/** The restarted app has a new billing service, which reports no subscription, as a store without its cache does. */
async function restartSubscriberWithoutInternet() {
  const app = await createTestStore()
  await grantPremium(app)
  await flushStorage(app.store)
  const stationFeed = createFakeStationFeed()
  stationFeed.setOffline(true)
  const restartedApp = await restartTestStore(app, { services: { stationFeed } })
  restartedApp.services.auth.setReachable(false)
  await runDueWork()
  return restartedApp
}

describe('on a network without internet access', () => {
  it('premium lasts although the store reports no subscription', async () => {
    const { store } = await restartSubscriberWithoutInternet()

    expect(selectIsPremium(store.getState())).toBe(true)
  })

  it('premium lasts when the store reports a change and then no subscription', async () => {
    const { store, services } = await restartSubscriberWithoutInternet()

    await services.billing.setEntitlement(null)
    await runDueWork()

    expect(selectIsPremium(store.getState())).toBe(true)
  })

  it('premium ends if the store still reports no subscription once the server is reachable', async () => {
    const { store, services } = await restartSubscriberWithoutInternet()

    services.stationFeed.setOffline(false)
    await runDueWork()

    expect(selectIsPremium(store.getState())).toBe(false)
  })

  it('an automatic beacon that failed in the background is sent when the server is reachable again', async () => {
    const app = await startBeaconStore()
    app.services.outbox.setErrorCode('unavailable')
    app.store.dispatch(updateProfile({ beaconMode: 'interval', intervalSec: 3600 }))
    app.services.appState.setValue(false)
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS)

    app.services.outbox.setErrorCode(null)
    await jest.advanceTimersByTimeAsync(3 * MINUTE_MS)

    expect(getSentPayloads(app)).toEqual(['=4830.00N/01115.00E>'])
  })
})
