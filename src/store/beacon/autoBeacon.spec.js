import { setAutoBeacon } from '.'
import { connectFakeTnc } from '../../../dev/fakes/connectFakeTnc'
import {
  emitFixes,
  getBeaconStatus,
  getSentOffsetsSec,
  getSentPayloads,
  restartBeaconStore,
  START_POSITION,
  START_ZONE,
  startBeaconStore
} from '../../../test/support/beacon/beaconStore'
import { selectBeaconMode } from '../profile'

const DRIVING_FIX = { speedKmh: 80, courseDeg: 90 }
const INTERVAL_PROFILE = { beaconMode: 'interval', intervalSec: 600 }

describe('smart mode', () => {
  const startDrive = profile =>
    startBeaconStore({ profile: { beaconMode: 'smart', ...profile }, position: { ...START_POSITION, ...DRIVING_FIX } })

  it('beacons every 60 s during 10 min at 80 km/h in the background', async () => {
    const app = await startDrive()

    app.services.appState.setValue(false)
    await emitFixes(app, 600, DRIVING_FIX)

    expect(getSentOffsetsSec(app)).toEqual([0, 60, 120, 180, 240, 300, 360, 420, 480, 540, 600])
  })

  it('sends one arrival beacon', async () => {
    const app = await startDrive()

    await emitFixes(app, 90, DRIVING_FIX)
    await emitFixes(app, 200, { speedKmh: 0 })

    expect(getSentOffsetsSec(app)).toEqual([0, 60, 90])
  })

  it('sends no arrival beacon after less than 60 s of movement', async () => {
    const app = await startDrive()

    await emitFixes(app, 59, DRIVING_FIX)
    await emitFixes(app, 60, { speedKmh: 0 })

    expect(getSentOffsetsSec(app)).toEqual([0])
  })

  it('delays the arrival beacon until 15 s after the previous beacon', async () => {
    const app = await startDrive()

    await emitFixes(app, 62, DRIVING_FIX)
    await emitFixes(app, 60, { speedKmh: 0 })

    expect(getSentOffsetsSec(app)).toEqual([0, 60, 75])
  })

  it('sends the arrival beacon when the fixes after the stop have no speed', async () => {
    const app = await startDrive()

    await emitFixes(app, 70, DRIVING_FIX)
    await emitFixes(app, 200, { speedKmh: null })

    expect(getSentOffsetsSec(app)).toEqual([0, 60, 89])
  })

  it('beacons at a turn', async () => {
    const app = await startDrive()

    await emitFixes(app, 20, DRIVING_FIX)
    await emitFixes(app, 30, { ...DRIVING_FIX, courseDeg: 180 })

    expect(getSentOffsetsSec(app)).toEqual([0, 20])
  })

  it('sends no turn beacon for a course that alternates at 3 km/h', async () => {
    const app = await startDrive()

    for (let cycleIndex = 0; cycleIndex < 20; cycleIndex++) {
      await emitFixes(app, 2, { speedKmh: 3, courseDeg: 10 })
      await emitFixes(app, 2, { speedKmh: 3, courseDeg: 190 })
    }

    expect(getSentOffsetsSec(app)).toEqual([0])
  })

  it('sends no arrival beacon in the privacy zone', async () => {
    const app = await startDrive({ privacyZone: { ...START_ZONE, lat: 48.6 } })

    await emitFixes(app, 90, DRIVING_FIX)
    await emitFixes(app, 60, { lat: 48.6, speedKmh: 0 })

    expect(getSentOffsetsSec(app)).toEqual([0, 60])
  })

  it('does not beacon at the moment of leaving the privacy zone', async () => {
    const app = await startDrive({ privacyZone: START_ZONE })

    await emitFixes(app, 70, DRIVING_FIX)
    await emitFixes(app, 40, { ...DRIVING_FIX, lat: 48.51 })
    await emitFixes(app, 20, { ...DRIVING_FIX, lat: 48.52 })

    expect(getSentPayloads(app)).toEqual(['=4831.20N/01115.00E>090/043'])
  })

  it('reports a lost GPS signal instead of repeating the last fix', async () => {
    const app = await startDrive()

    await jest.advanceTimersByTimeAsync(200_000)

    expect(getSentOffsetsSec(app)).toEqual([0])
    expect(getBeaconStatus(app).activity).toBe('noFix')
  })

  it('beacons as soon as a lost GPS signal returns', async () => {
    const app = await startDrive()
    await jest.advanceTimersByTimeAsync(200_000)

    await emitFixes(app, 1, DRIVING_FIX)

    expect(getSentOffsetsSec(app)).toEqual([0, 200])
  })
})

describe('interval mode', () => {
  it('beacons immediately and then at each interval', async () => {
    const app = await startBeaconStore({ profile: INTERVAL_PROFILE })

    await jest.advanceTimersByTimeAsync(1_300_000)

    expect(getSentOffsetsSec(app)).toEqual([0, 600, 1200])
  })

  it.each([
    [590_000, 0],
    [600_000, 1]
  ])('keeps its schedule across a restart: after %i ms it has sent %i', async (elapsedMs, expectedCount) => {
    const restartedApp = await restartBeaconStore(await startBeaconStore({ profile: INTERVAL_PROFILE }))

    await jest.advanceTimersByTimeAsync(elapsedMs)

    expect(getSentPayloads(restartedApp)).toHaveLength(expectedCount)
  })

  it('sends one overdue beacon when the connection returns', async () => {
    const app = await startBeaconStore({ profile: INTERVAL_PROFILE })
    app.services.network.setValue(false)
    await jest.advanceTimersByTimeAsync(2_000_000)

    app.services.network.setValue(true)
    await jest.advanceTimersByTimeAsync(100_000)

    expect(getSentOffsetsSec(app)).toEqual([0, 2000])
  })

  it('beacons on RF while offline', async () => {
    const { store, services } = await startBeaconStore({ profile: { ...INTERVAL_PROFILE, transmitVia: 'both' } })
    await connectFakeTnc(store)

    services.network.setValue(false)
    await jest.advanceTimersByTimeAsync(600_000)

    expect(services.tnc.transmittedLines).toEqual(['Q1ABC-7>APZWDP,WIDE1-1,WIDE2-1:=4830.00N/01115.00E>'])
  })

  it.each([
    ['networkUnreachable', [0, 600, 615]],
    ['loginRefused', [0, 600]]
  ])('after the failure %s has queued beacons at %j s', async (failureReason, expectedOffsetsSec) => {
    const app = await startBeaconStore({ profile: INTERVAL_PROFILE })
    const { outbox } = app.services
    outbox.setAutoSend(false)
    await jest.advanceTimersByTimeAsync(600_000)

    outbox.updateDelivery(outbox.getSubmittedItems()[1].id, { status: 'failed', failureReason })
    await jest.advanceTimersByTimeAsync(30_000)

    expect(getSentOffsetsSec(app)).toEqual(expectedOffsetsSec)
  })
})

describe('setAutoBeacon', () => {
  it('refuses until the privacy zone has been offered', async () => {
    const { store } = await startBeaconStore()

    expect(store.dispatch(setAutoBeacon(true))).toEqual({ isOn: false, reason: 'privacyZoneNotOffered' })
  })

  it('refuses while transmitting is blocked', async () => {
    const { store } = await startBeaconStore({ profile: { licenseConfirmed: false } })

    expect(store.dispatch(setAutoBeacon(true))).toEqual({ isOn: false, reason: 'licenseUnconfirmed' })
  })

  it('turns an automatic mode into manual mode', async () => {
    const { store } = await startBeaconStore({ profile: INTERVAL_PROFILE })

    store.dispatch(setAutoBeacon(false))

    expect(selectBeaconMode(store.getState())).toBe('manual')
  })

  it('restores the last automatic mode', async () => {
    const { store } = await startBeaconStore({ profile: { ...INTERVAL_PROFILE, hasDeclinedPrivacyZone: true } })
    store.dispatch(setAutoBeacon(false))

    store.dispatch(setAutoBeacon(true))

    expect(selectBeaconMode(store.getState())).toBe('interval')
  })
})
