import { Platform } from 'react-native'
import { BleATTErrorCode, BleErrorCode, BleManager, State } from 'react-native-ble-plx'

import { BLE_TNC_CONFIG } from '../../dev/fakes/connectFakeTnc'
import { createBleTransport } from '../../src/services/tnc/bleTransport'
import { connectTnc, disconnectTnc, reconnectTnc, selectTncLink, transmitLine } from '../../src/store/tnc'
import { createTestStore } from '../support/createTestStore'
import { createBleError, installFakeBleManager } from '../support/tnc/installFakeBleManager'
import { decodeLines, encodeLine, getReceivedLines } from '../support/tnc/kissFixtures'

jest.mock('react-native-ble-plx', () => ({ ...jest.requireActual('react-native-ble-plx'), BleManager: jest.fn() }))

// 50 bytes as a KISS frame.
const LINE = 'Q1ABC-7>APZWDP:>On the summit until about noon'
const NEXT_LINE = 'Q1ABC-7>APZWDP:>Descending'

const REVERSED_NORDIC_UART_SERVICE = {
  uuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  characteristics: [{ isNotifiable: true }, { isWritableWithoutResponse: true }]
}

const createPendingPromise = () => new Promise(() => {})
const waitOneSecond = () => new Promise(resolve => setTimeout(resolve, 1000))

async function setUpStore(peripheralOptions) {
  const peripheral = installFakeBleManager(peripheralOptions)
  const services = { tnc: { ble: createBleTransport() } }
  const { store } = await createTestStore({ permissions: { bluetooth: 'granted' }, services })

  async function connect() {
    store.dispatch(connectTnc(BLE_TNC_CONFIG))
    await jest.advanceTimersByTimeAsync(0)
  }

  return { store, peripheral, connect, getLink: () => selectTncLink(store.getState()) }
}

async function setUpConnectedStore(peripheralOptions) {
  const fixture = await setUpStore(peripheralOptions)
  await fixture.connect()
  return fixture
}

describe.each([
  { mtu: 23, expectedChunkSizes: [20, 20, 10] },
  { mtu: 517, expectedChunkSizes: [50] }
])('BLE adapter at MTU $mtu', ({ mtu, expectedChunkSizes }) => {
  it('writes chunks of at most MTU − 3 bytes', async () => {
    const { store, peripheral } = await setUpConnectedStore({ mtu })

    await store.dispatch(transmitLine(LINE))

    expect(peripheral.writtenChunks.map(chunk => chunk.length)).toEqual(expectedChunkSizes)
  })

  it('receives frames that span and share notifications', async () => {
    const { store, peripheral } = await setUpConnectedStore({ mtu })

    peripheral.notify(Buffer.concat([encodeLine(LINE), encodeLine(NEXT_LINE)]))

    expect(getReceivedLines(store)).toEqual([LINE, NEXT_LINE])
  })

  it('discards a frame that a disconnect interrupts', async () => {
    const { store, peripheral } = await setUpConnectedStore({ mtu })

    peripheral.notify(encodeLine(LINE).slice(0, 40))
    peripheral.disconnect()
    await jest.advanceTimersByTimeAsync(2000)
    peripheral.notify(encodeLine(NEXT_LINE))

    expect(getReceivedLines(store)).toEqual([NEXT_LINE])
  })

  it('rejects a write that is pending when the device disconnects', async () => {
    const { store, peripheral } = await setUpConnectedStore({ mtu })
    peripheral.beforeWrite.mockImplementationOnce(createPendingPromise)
    const transmission = store.dispatch(transmitLine(LINE))
    await jest.advanceTimersByTimeAsync(0)

    peripheral.disconnect()

    await expect(transmission).rejects.toMatchObject({ code: 'linkLost' })
  })
})

describe('BLE adapter writes', () => {
  it('aborts the partial frame in the TNC after a disconnect during a write', async () => {
    const { store, peripheral } = await setUpConnectedStore({ mtu: 23 })
    peripheral.beforeWrite.mockResolvedValueOnce().mockImplementationOnce(peripheral.disconnect)
    await Promise.allSettled([store.dispatch(transmitLine(LINE))])
    await jest.advanceTimersByTimeAsync(2000)

    await store.dispatch(transmitLine(NEXT_LINE))

    expect(decodeLines(peripheral.writtenChunks)).toEqual([NEXT_LINE])
  })

  it('waits for the response to a chunk before writing the next', async () => {
    const { store, peripheral } = await setUpConnectedStore({ mtu: 23 })
    peripheral.beforeWrite.mockImplementation(waitOneSecond)

    Promise.allSettled([store.dispatch(transmitLine(LINE))])
    await jest.advanceTimersByTimeAsync(1000)

    expect(peripheral.writtenChunks).toHaveLength(1)
  })

  it('writes 20-byte chunks when the device refuses the MTU request', async () => {
    const { store, peripheral, connect } = await setUpStore({ mtu: 517 })
    peripheral.device.requestMTU.mockRejectedValue(createBleError(BleErrorCode.DeviceMTUChangeFailed))
    await connect()

    await store.dispatch(transmitLine(LINE))

    expect(peripheral.writtenChunks.map(chunk => chunk.length)).toEqual([20, 20, 10])
  })

  it('writes to a Nordic UART device with reversed characteristics', async () => {
    const { store, peripheral } = await setUpConnectedStore({ service: REVERSED_NORDIC_UART_SERVICE })

    await store.dispatch(transmitLine(LINE))

    expect(decodeLines(peripheral.writtenChunks)).toEqual([LINE])
  })

  it('stays connected and reports pairingRequired when the device refuses a write', async () => {
    const { store, peripheral, getLink } = await setUpConnectedStore()
    peripheral.beforeWrite.mockRejectedValue(createBleError(BleErrorCode.CharacteristicWriteFailed))

    await Promise.allSettled([store.dispatch(transmitLine(LINE))])

    expect(getLink()).toMatchObject({ status: 'connected', errorCode: 'pairingRequired' })
  })
})

describe('BLE adapter connections', () => {
  it('creates no BleManager while no TNC is saved', async () => {
    await setUpStore()

    expect(BleManager).not.toHaveBeenCalled()
  })

  it('enables iOS state restoration', async () => {
    await setUpConnectedStore()

    expect(BleManager.mock.calls).toEqual([
      [{ restoreStateIdentifier: 'app.widepath.tnc', restoreStateFunction: expect.any(Function) }]
    ])
  })

  it.each([
    ['android', { timeout: 15_000 }],
    ['ios', {}]
  ])('connects on %s with the options %j', async (platform, expectedOptions) => {
    jest.replaceProperty(Platform, 'OS', platform)

    const { peripheral } = await setUpConnectedStore()

    expect(peripheral.manager.connectToDevice).toHaveBeenCalledWith('02:00:00:00:00:01', expectedOptions)
  })

  it('connects once the adapter state changes from Unknown to PoweredOn', async () => {
    const { peripheral, getLink } = await setUpConnectedStore({ state: State.Unknown })

    peripheral.setAdapterState(State.PoweredOn)
    await jest.advanceTimersByTimeAsync(0)

    expect(getLink().status).toBe('connected')
  })

  it('reports notKissDevice for a device without a KISS service', async () => {
    const batteryService = { uuid: '0000180f-0000-1000-8000-00805f9b34fb', characteristics: [] }

    const { getLink } = await setUpConnectedStore({ service: batteryService })

    expect(getLink()).toMatchObject({ status: 'disconnected', errorCode: 'notKissDevice' })
  })

  it('reports pairingRequired when notifications need authentication', async () => {
    const { peripheral, getLink } = await setUpConnectedStore()
    const attErrorCode = BleATTErrorCode.InsufficientAuthentication

    peripheral.failNotifications(createBleError(BleErrorCode.CharacteristicNotifyChangeFailed, { attErrorCode }))

    expect(getLink().errorCode).toBe('pairingRequired')
  })

  it("reports linkLost for Android's disconnect status 8", async () => {
    const { peripheral, getLink } = await setUpConnectedStore()

    peripheral.failNotifications(createBleError(BleErrorCode.DeviceDisconnected, { attErrorCode: 8 }))

    expect(getLink().errorCode).toBe('linkLost')
  })

  it('releases a device whose connection completes after a cancellation', async () => {
    const { store, peripheral, connect } = await setUpStore()
    peripheral.beforeConnect.mockImplementation(waitOneSecond)
    await connect()

    store.dispatch(disconnectTnc())
    await jest.advanceTimersByTimeAsync(1000)

    expect(peripheral.isConnected).toBe(false)
  })

  it('keeps a new connection when the attempt that it replaced ends late', async () => {
    const { store, peripheral, connect, getLink } = await setUpStore()
    peripheral.beforeConnect.mockImplementationOnce(waitOneSecond)
    await connect()

    store.dispatch(reconnectTnc())
    await jest.advanceTimersByTimeAsync(1000)

    expect(getLink().status).toBe('connected')
  })
})

describe('BLE adapter scans', () => {
  async function startScan() {
    const listener = { onDevice: jest.fn(), onError: jest.fn() }
    const stopScan = createBleTransport().scan(listener)
    await jest.advanceTimersByTimeAsync(0)
    return { ...listener, stopScan }
  }

  it('reports a device that is connected to the phone already', async () => {
    installFakeBleManager().isConnected = true

    const { onDevice } = await startScan()

    expect(onDevice).toHaveBeenCalledWith({ id: '02:00:00:00:00:01', name: 'Mobilinkd TNC4', rssi: null })
  })

  it('reports locationOff when Android needs location services', async () => {
    installFakeBleManager().manager.startDeviceScan.mockImplementation(async (_uuids, _options, listener) =>
      listener(createBleError(BleErrorCode.LocationServicesDisabled), null)
    )

    const { onError } = await startScan()

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'locationOff' }))
  })

  it('stops the native scan', async () => {
    const { manager } = installFakeBleManager()
    const { stopScan } = await startScan()

    stopScan()

    expect(manager.stopDeviceScan).toHaveBeenCalledTimes(1)
  })
})
