import { HOUR_MS } from '@widepath/domain'

import { sendManualBeacon, setAutoBeacon } from '../../src/store/beacon'
import { connectCar } from '../../src/store/car'
import {
  emitFixes,
  getBeaconStatus,
  getSentPayloads,
  restartBeaconStore,
  sendBeaconNow,
  START_POSITION,
  startBeaconStore
} from '../support/beacon/beaconStore'
import { flushStorage } from '../support/createTestStore'
import { updateLastDelivery } from '../support/messages/messagesStore'

/** Advances the clock without running any timer. */
const suspendForOneHour = () => jest.setSystemTime(Date.now() + HOUR_MS)

describe('after the app was suspended for an hour', () => {
  it.each([
    ['accurate', 5],
    ['approximate', 2000]
  ])('a manual beacon that was waiting for a fix is not sent from the first %s one', async (_kind, accuracyM) => {
    const app = await startBeaconStore({ position: null })
    const whenFinished = app.store.dispatch(sendManualBeacon())

    suspendForOneHour()
    await emitFixes(app, 2, { accuracyM })

    expect(await whenFinished).toEqual({ isQueued: false, reason: 'noFix' })
  })

  it('a new manual beacon does not inherit the timeout of the previous request', async () => {
    const app = await startBeaconStore({ position: null })
    app.store.dispatch(sendManualBeacon())

    suspendForOneHour()
    app.store.dispatch(sendManualBeacon())
    await emitFixes(app, 2)

    expect(getSentPayloads(app)).toEqual(['=4830.00N/01115.00E>'])
  })

  it('an automatic beacon that was waiting for a fix is sent', async () => {
    const app = await startBeaconStore({ position: null, profile: { beaconMode: 'interval' } })

    suspendForOneHour()
    await emitFixes(app, 2)

    expect(getSentPayloads(app)).toEqual(['=4830.00N/01115.00E>'])
  })

  it('a beacon whose status arrives only then is dated within its lifetime', async () => {
    const app = await startBeaconStore()
    app.services.outbox.setAutoSend(false)
    await sendBeaconNow(app)

    suspendForOneHour()
    updateLastDelivery(app.services, { status: 'sent', transmitCount: 1 })

    expect(getBeaconStatus(app).lastSentBeacon.sentAt).toBeLessThan(Date.parse('2027-01-08T12:01:01Z'))
  })
})

describe('on a locked phone with stopped timers', () => {
  it('automatic beacons that were turned off in the car stay off after a kill', async () => {
    const app = await startBeaconStore({ profile: { beaconMode: 'interval' } })
    app.services.appState.setValue(false)
    await app.store.dispatch(connectCar())
    await flushStorage(app.store)

    app.store.dispatch(setAutoBeacon(false))
    app.services.location.emitFix(START_POSITION)
    jest.clearAllTimers()
    await jest.advanceTimersByTimeAsync(HOUR_MS)

    expect(getSentPayloads(await restartBeaconStore(app))).toEqual([])
  })
})
