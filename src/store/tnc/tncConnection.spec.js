import {
  connectTnc,
  disconnectTnc,
  forgetTnc,
  selectRfPath,
  selectTncKind,
  selectTncLink,
  setAutoConnect,
  setRfPath
} from '.'
import { BLE_TNC_CONFIG, connectFakeTnc, TCP_TNC_CONFIG } from '../../../dev/fakes/connectFakeTnc'
import { createTestStore, flushStorage, restartTestStore } from '../../../test/support/createTestStore'

const getLink = store => selectTncLink(store.getState())

async function createConnectedStore(config = TCP_TNC_CONFIG) {
  const app = await createTestStore()
  await connectFakeTnc(app.store, config)
  return app
}

function powerOffTnc({ tnc }) {
  tnc.connectErrorCode = 'hostUnreachable'
  tnc.dropLink()
}

async function restartApp(app, options) {
  await flushStorage(app.store)
  const restartedApp = await restartTestStore(app, options)
  await jest.advanceTimersByTimeAsync(0)
  return restartedApp
}

describe('reconnecting', () => {
  it('retries after 2, 4, 8, 16, 32 and then every 60 s', async () => {
    const { services } = await createConnectedStore()
    const lostAt = Date.now()
    const attemptOffsetsSec = []
    const { connect } = services.tnc.tcp
    services.tnc.tcp.connect = (config, listener) => {
      attemptOffsetsSec.push((Date.now() - lostAt) / 1000)
      return connect(config, listener)
    }

    powerOffTnc(services)
    await jest.advanceTimersByTimeAsync(200_000)

    expect(attemptOffsetsSec).toEqual([2, 6, 14, 30, 62, 122, 182])
  })

  it('resets the backoff after a stable link', async () => {
    const { store, services } = await createConnectedStore()
    services.tnc.dropLink()
    await jest.advanceTimersByTimeAsync(60_000)

    services.tnc.dropLink()

    expect(getLink(store).reconnectAt - Date.now()).toBe(2000)
  })

  it('keeps backing off when the TNC closes each connection immediately', async () => {
    const { store, services } = await createConnectedStore()
    services.tnc.dropLink()
    await jest.advanceTimersByTimeAsync(2000)

    services.tnc.dropLink()

    expect(getLink(store).reconnectAt - Date.now()).toBe(4000)
  })

  it.each([
    ['the user disconnects', disconnectTnc()],
    ['the user forgets the TNC', forgetTnc()],
    ['auto-connect is turned off', setAutoConnect(false)]
  ])('stops retrying when %s', async (_title, action) => {
    const { store, services } = await createConnectedStore()
    services.tnc.dropLink()

    store.dispatch(action)
    await jest.advanceTimersByTimeAsync(60_000)

    expect(getLink(store).status).toBe('disconnected')
  })

  it('schedules no retry without auto-connect', async () => {
    const { store, services } = await createConnectedStore()
    store.dispatch(setAutoConnect(false))

    services.tnc.dropLink()

    expect(getLink(store)).toMatchObject({ status: 'disconnected', errorCode: 'linkLost', reconnectAt: null })
  })

  it.each(['appState', 'network'])('retries immediately when %s becomes true', async serviceName => {
    const { store, services } = await createConnectedStore()
    services[serviceName].setValue(false)
    services.tnc.dropLink()

    services[serviceName].setValue(true)

    expect(getLink(store).status).toBe('connecting')
  })

  it('retries immediately when Bluetooth is turned on', async () => {
    const { store, services } = await createConnectedStore(BLE_TNC_CONFIG)
    services.tnc.setBluetoothOn(false)

    services.tnc.setBluetoothOn(true)

    expect(getLink(store).status).toBe('connecting')
  })

  it('closes the link to the previous TNC when another is chosen', async () => {
    const { store, services } = await createTestStore()
    const closeLink = jest.fn()
    jest.spyOn(services.tnc.tcp, 'connect').mockReturnValueOnce(closeLink)
    store.dispatch(connectTnc(TCP_TNC_CONFIG))

    store.dispatch(connectTnc({ ...TCP_TNC_CONFIG, port: 8002 }))

    expect(closeLink).toHaveBeenCalledTimes(1)
  })
})

describe('at launch', () => {
  it.each([BLE_TNC_CONFIG, TCP_TNC_CONFIG])('connects to the saved $kind TNC', async config => {
    const { store } = await restartApp(await createConnectedStore(config), { permissions: { bluetooth: 'granted' } })

    expect(getLink(store).status).toBe('connected')
  })

  it('stays disconnected without auto-connect', async () => {
    const app = await createConnectedStore()
    app.store.dispatch(setAutoConnect(false))

    const { store } = await restartApp(app)

    expect(getLink(store).status).toBe('disconnected')
  })

  it('reports a Bluetooth permission that was revoked', async () => {
    const app = await createConnectedStore(BLE_TNC_CONFIG)

    const { store } = await restartApp(app, { permissions: { bluetooth: 'blocked' } })

    expect(getLink(store)).toMatchObject({ status: 'disconnected', errorCode: 'permissionDenied' })
  })

  it('has no TNC after one was forgotten', async () => {
    const app = await createConnectedStore()
    app.store.dispatch(forgetTnc())

    const { store } = await restartApp(app)

    expect(selectTncKind(store.getState())).toBeNull()
  })

  it('restores an empty RF path', async () => {
    const app = await createTestStore()
    app.store.dispatch(setRfPath([]))

    const { store } = await restartApp(app)

    expect(selectRfPath(store.getState())).toEqual([])
  })
})

describe('background service', () => {
  it('runs while the TNC is connected', async () => {
    const { services } = await createConnectedStore()

    await jest.advanceTimersByTimeAsync(0)

    expect(services.background.runningOptions).toMatchObject({ needsDevice: true, needsLocation: false })
  })

  it('runs for the first 25 minutes of retries', async () => {
    const { services } = await createConnectedStore()

    powerOffTnc(services)
    await jest.advanceTimersByTimeAsync(25 * 60_000)

    expect(services.background.runningOptions).toMatchObject({ needsDevice: true })
  })

  it('stops after 35 minutes of retries', async () => {
    const { services } = await createConnectedStore()

    powerOffTnc(services)
    await jest.advanceTimersByTimeAsync(35 * 60_000)

    expect(services.background.runningOptions).toBeNull()
  })

  it('stops when the user disconnects', async () => {
    const { store, services } = await createConnectedStore()

    store.dispatch(disconnectTnc())
    await jest.advanceTimersByTimeAsync(0)

    expect(services.background.runningOptions).toBeNull()
  })
})
