import { sendManualBeacon } from '.'
import { connectFakeTnc } from '../../../dev/fakes/connectFakeTnc'
import {
  emitFixes,
  getBeaconStatus,
  getSentPayloads,
  restartBeaconStore,
  sendBeaconNow,
  START_POSITION,
  START_ZONE,
  startBeaconStore
} from '../../../test/support/beacon/beaconStore'
import { updateProfile } from '../profile'
import { updateSettings } from '../settings'

const TWENTY_HOURS_MS = 72_000_000

async function startStoreWithQueuedBeacon() {
  const app = await startBeaconStore()
  app.services.network.setValue(false)
  await sendBeaconNow(app)
  return app
}

describe('sendManualBeacon', () => {
  it.each(['en', 'de', 'tr'])('transmits the same packet in the language %s', async language => {
    const app = await startBeaconStore({ position: { ...START_POSITION, speedKmh: 80, courseDeg: 90 } })
    app.store.dispatch(updateSettings({ language }))

    await sendBeaconNow(app)

    expect(app.services.outbox.getSubmittedLines()).toEqual(['Q1ABC-7>APZWDP,TCPIP*:=4830.00N/01115.00E>090/043'])
  })

  it.each([
    ['noCallsign', { profile: { callsign: null } }],
    ['licenseUnconfirmed', { profile: { licenseConfirmed: false } }],
    ['invalidPasscode', { profile: { passcode: 1 } }],
    ['tncDisconnected', { profile: { transmitVia: 'rf' } }],
    ['modeOff', { profile: { beaconMode: 'off' } }],
    ['privacyZone', { profile: { privacyZone: START_ZONE } }],
    ['noLocationPermission', { permissions: {} }]
  ])('refuses with the reason %s', async (reason, options) => {
    const app = await startBeaconStore(options)

    expect(await sendBeaconNow(app)).toEqual({ isQueued: false, reason })
  })

  it('transmits from the privacy zone after a confirmation', async () => {
    const app = await startBeaconStore({ profile: { privacyZone: START_ZONE } })

    await sendBeaconNow(app, { isPrivacyZoneConfirmed: true })

    expect(getSentPayloads(app)).toEqual(['=4830.00N/01115.00E>'])
  })

  it('stops the GPS afterwards', async () => {
    const app = await startBeaconStore()

    await sendBeaconNow(app)

    expect(app.services.location.getWatchCount()).toBe(0)
  })
})

describe('the fix of a manual beacon', () => {
  it.each([
    ['20 h old', () => ({ ...START_POSITION, fixedAt: Date.now() - TWENTY_HOURS_MS })],
    ['at 0,0', () => ({ lat: 0, lon: 0 })],
    ['absent', () => null]
  ])('times out after 30 s if it is %s', async (_description, buildPosition) => {
    const { store } = await startBeaconStore({ position: buildPosition() })

    const whenFinished = store.dispatch(sendManualBeacon())
    await jest.advanceTimersByTimeAsync(30_000)

    expect(await whenFinished).toEqual({ isQueued: false, reason: 'noFix' })
  })

  it('is the first accurate one within 30 s', async () => {
    const app = await startBeaconStore({ position: null })

    app.store.dispatch(sendManualBeacon())
    await emitFixes(app, 29, { lat: 48.6, accuracyM: 900 })
    await emitFixes(app, 1, { accuracyM: 8 })

    expect(getSentPayloads(app)).toEqual(['=4830.00N/01115.00E>'])
  })

  it('is transmitted as ambiguous if it stays approximate', async () => {
    const app = await startBeaconStore({ position: { ...START_POSITION, accuracyM: 2000 } })

    app.store.dispatch(sendManualBeacon())
    await jest.advanceTimersByTimeAsync(31_000)

    expect(getSentPayloads(app)).toEqual(['=483 .  N/0111 .  E>'])
  })

  it.each([{ beaconMode: 'off' }, { ssid: 9 }])(
    'is not transmitted if it arrives after the change %j',
    async changes => {
      const app = await startBeaconStore({ position: null })
      app.store.dispatch(sendManualBeacon())

      app.store.dispatch(updateProfile(changes))
      await emitFixes(app, 2)

      expect(getSentPayloads(app)).toEqual([])
    }
  )
})

describe('the minimum gap', () => {
  it.each([
    [14_800, 'tooSoon'],
    [15_000, null]
  ])('after %i ms gives the reason %s', async (elapsedMs, expectedReason) => {
    const app = await startBeaconStore()
    await sendBeaconNow(app)

    await jest.advanceTimersByTimeAsync(elapsedMs)

    expect((await sendBeaconNow(app)).reason).toBe(expectedReason)
  })

  it('holds for two concurrent requests', async () => {
    const app = await startBeaconStore()

    app.store.dispatch(sendManualBeacon())

    expect((await sendBeaconNow(app)).reason).toBe('stillQueued')
  })

  it('holds across a restart', async () => {
    const app = await startBeaconStore()
    await sendBeaconNow(app)

    const restartedApp = await restartBeaconStore(app)

    expect((await sendBeaconNow(restartedApp)).reason).toBe('tooSoon')
  })

  it('ends within 75 s after the clock is set back', async () => {
    const app = await startBeaconStore()
    await sendBeaconNow(app)

    jest.setSystemTime(Date.now() - TWENTY_HOURS_MS)
    await sendBeaconNow(app)
    await jest.advanceTimersByTimeAsync(75_000)

    expect((await sendBeaconNow(app)).isQueued).toBe(true)
  })
})

describe('a queued beacon', () => {
  it('is not reported as sent', async () => {
    const app = await startStoreWithQueuedBeacon()

    expect(getBeaconStatus(app)).toMatchObject({ activity: 'offline', lastSentBeacon: null })
  })

  it('is reported as failed after 60 s', async () => {
    const app = await startStoreWithQueuedBeacon()

    await jest.advanceTimersByTimeAsync(60_000)

    expect(getBeaconStatus(app)).toMatchObject({ activity: 'ready', failureReason: 'expired' })
  })

  it('is reported as failed if a restart lost its queue item', async () => {
    const app = await startStoreWithQueuedBeacon()
    await app.services.storage.removeItem('persist:outbox')

    const restartedApp = await restartBeaconStore(app)

    expect(getBeaconStatus(restartedApp).failureReason).toBe('statusUnknown')
  })

  it.each([{ beaconMode: 'off' }, { privacyZone: START_ZONE }, { ambiguityDigitCount: 2 }])(
    'is cancelled by the change %j',
    async changes => {
      const app = await startStoreWithQueuedBeacon()

      app.store.dispatch(updateProfile(changes))
      app.services.network.setValue(true)
      await jest.advanceTimersByTimeAsync(10_000)

      expect(getSentPayloads(app)).toEqual([])
    }
  )
})

describe('a beacon on both paths', () => {
  async function startStoreWithTnc(profile) {
    const app = await startBeaconStore({ profile: { transmitVia: 'both', ...profile } })
    await connectFakeTnc(app.store)
    return app
  }

  it('reports the digipeater that repeated it', async () => {
    const app = await startStoreWithTnc()
    await sendBeaconNow(app)

    app.services.tnc.receiveLine('Q1ABC-7>APZWDP,Q3DIG-3*,WIDE2-1:=4830.00N/01115.00E>')

    expect(getBeaconStatus(app).lastSentBeacon).toMatchObject({ via: 'both', repeatedBy: ['Q3DIG-3'] })
  })

  it('uses only RF with an invalid passcode', async () => {
    const app = await startStoreWithTnc({ passcode: 1 })

    await sendBeaconNow(app)

    expect(getBeaconStatus(app).lastSentBeacon.via).toBe('rf')
  })
})
