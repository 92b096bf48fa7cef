import { connectFakeTnc, TCP_TNC_CONFIG } from '../../../dev/fakes/connectFakeTnc'
import {
  BEACON_PERMISSIONS,
  getBeaconStatus,
  getSentOffsetsSec,
  restartBeaconStore,
  startBeaconStore
} from '../../../test/support/beacon/beaconStore'
import { flushStorage } from '../../../test/support/createTestStore'
import { runDueWork } from '../../../test/support/outbox/outboxStore'
import { selectNotice } from '../notices'
import { requestPermission } from '../permissions'
import { updateProfile } from '../profile'
import { disconnectTnc, forgetTnc } from '../tnc'

const INTERVAL_PROFILE = { beaconMode: 'interval' }

describe('the GPS between beacons', () => {
  it.each([
    ['android', 'off', 0],
    ['android', 'interval', 0],
    ['android', 'smart', 1],
    ['ios', 'manual', 0],
    ['ios', 'interval', 1]
  ])('on %s in the mode %s has %i watches', async (platform, beaconMode, expectedWatchCount) => {
    const { store, services } = await startBeaconStore({ profile: { beaconMode: 'smart' }, device: { platform } })

    store.dispatch(updateProfile({ beaconMode }))

    expect(services.location.getWatchCount()).toBe(expectedWatchCount)
  })
})

describe('the background service', () => {
  it('starts at launch', async () => {
    const { services } = await restartBeaconStore(await startBeaconStore({ profile: INTERVAL_PROFILE }))

    expect(services.background.runningOptions).toMatchObject({ needsLocation: true })
  })

  it.each(['location', 'backgroundLocation', 'notifications'])('starts when %s is granted', async name => {
    const permissions = { ...BEACON_PERMISSIONS, [name]: 'requestable' }
    const { store, services } = await startBeaconStore({ profile: INTERVAL_PROFILE, permissions })
    const start = jest.spyOn(services.background, 'start')

    await store.dispatch(requestPermission(name))
    await runDueWork()

    expect(start).toHaveBeenCalledTimes(1)
  })

  it.each([{ beaconMode: 'manual' }, { licenseConfirmed: false }])('stops after the change %j', async changes => {
    const { store, services } = await startBeaconStore({ profile: INTERVAL_PROFILE })

    store.dispatch(updateProfile(changes))
    await runDueWork()

    expect(services.background.runningOptions).toBeNull()
  })

  it('has both of its types from its first start after a launch', async () => {
    const app = await startBeaconStore({ profile: INTERVAL_PROFILE })
    await connectFakeTnc(app.store, TCP_TNC_CONFIG)
    await flushStorage(app.store)
    const background = { start: jest.fn(), stop: jest.fn() }

    await restartBeaconStore(app, { services: { background } })

    expect(background.start.mock.calls[0][0]).toMatchObject({ needsLocation: true, needsDevice: true })
  })

  it('keeps running while the TNC is disconnected', async () => {
    const { store, services } = await startBeaconStore({ profile: { ...INTERVAL_PROFILE, transmitVia: 'rf' } })
    await connectFakeTnc(store)

    store.dispatch(disconnectTnc())
    await jest.advanceTimersByTimeAsync(0)

    expect(services.background.runningOptions).toMatchObject({ needsLocation: true })
  })

  it('stops when the TNC is forgotten and RF is the only path', async () => {
    const { store, services } = await startBeaconStore({ profile: { ...INTERVAL_PROFILE, transmitVia: 'rf' } })
    await connectFakeTnc(store)

    store.dispatch(forgetTnc())
    await jest.advanceTimersByTimeAsync(0)

    expect(services.background.runningOptions).toBeNull()
  })

  it('is reported when the system refuses it', async () => {
    const app = await startBeaconStore()
    app.services.background.isStartRefused = true

    app.store.dispatch(updateProfile(INTERVAL_PROFILE))
    await runDueWork()

    expect(getBeaconStatus(app).backgroundIssue).toBe('serviceRefused')
  })
})

describe('leaving the app without background location', () => {
  async function moveAppToBackground(notifications = 'granted') {
    const app = await startBeaconStore({
      profile: INTERVAL_PROFILE,
      permissions: { location: 'granted', notifications }
    })
    app.services.appState.setValue(false)
    await jest.advanceTimersByTimeAsync(1_000_000)
    return app
  }

  function returnToApp({ services }) {
    services.appState.setValue(true)
    return runDueWork()
  }

  it('stops the beacons until the user returns', async () => {
    const app = await moveAppToBackground()

    await returnToApp(app)

    expect(getSentOffsetsSec(app)).toEqual([0, 1000])
  })

  it('shows a notification', async () => {
    const { services } = await moveAppToBackground()

    expect(services.notifications.getDisplayedNotifications()).toMatchObject([{ title: 'Beaconing has stopped' }])
  })

  it('removes the notification when the user returns', async () => {
    const app = await moveAppToBackground()

    await returnToApp(app)

    expect(app.services.notifications.getDisplayedNotifications()).toEqual([])
  })

  it('shows a notice on return if notifications are blocked', async () => {
    const app = await moveAppToBackground('blocked')

    await returnToApp(app)

    expect(selectNotice(app.store.getState()).messageKey).toBe('beacon.backgroundStop.resumed')
  })
})
