import { createServer } from 'node:net'
import { BleErrorCode, State } from 'react-native-ble-plx'

import { BLE_TNC_CONFIG } from '../../dev/fakes/connectFakeTnc'
import { createFakeTncTransports } from '../../dev/fakes/tnc'
import { listenOnLoopback, LOOPBACK_HOST } from '../../dev/loopback'
import { createTncTransports } from '../../src/services/tnc'
import { createBleError, installFakeBleManager } from '../support/tnc/installFakeBleManager'
import { decodeLines, encodeLine } from '../support/tnc/kissFixtures'
import { waitUntil } from '../support/waitUntil'

jest.mock('react-native-ble-plx', () => ({ ...jest.requireActual('react-native-ble-plx'), BleManager: jest.fn() }))
jest.mock('react-native-tcp-socket', () => require('../support/tnc/tcpSocketMock'))

const FIRST_LINE = 'Q1ABC-7>APZWDP,WIDE1-1:>A status that needs several Bluetooth writes'
const SECOND_LINE = 'Q1ABC-7>APZWDP,WIDE1-1:>Another status that needs several writes'

const cleanupFunctions = []

beforeEach(() => jest.useRealTimers())
afterEach(() => Promise.all(cleanupFunctions.splice(0).map(cleanUp => cleanUp())))

function setUpFake() {
  const tnc = createFakeTncTransports()
  return {
    transport: tnc.ble,
    config: BLE_TNC_CONFIG,
    sendFromTnc: tnc.receiveBytes,
    getTransmittedLines: () => tnc.transmittedLines,
    dropLink: () => tnc.dropLink(),
    refuseConnections: () => Object.assign(tnc, { connectErrorCode: 'deviceUnreachable' }),
    setBluetoothOn: tnc.setBluetoothOn
  }
}

function setUpBleAdapter() {
  const peripheral = installFakeBleManager()
  return {
    transport: createTncTransports().ble,
    config: BLE_TNC_CONFIG,
    sendFromTnc: peripheral.notify,
    getTransmittedLines: () => decodeLines(peripheral.writtenChunks),
    dropLink: peripheral.disconnect,
    refuseConnections: () => peripheral.beforeConnect.mockRejectedValue(createBleError(BleErrorCode.OperationTimedOut)),
    setBluetoothOn: isOn => peripheral.setAdapterState(isOn ? State.PoweredOn : State.PoweredOff)
  }
}

async function setUpTcpAdapter() {
  const chunks = []
  const server = await listenOnLoopback(createServer(socket => socket.on('data', chunk => chunks.push(chunk))))
  const waitForSocket = () => waitUntil(() => [...server.sockets][0])
  cleanupFunctions.push(server.stop)
  return {
    transport: createTncTransports().tcp,
    config: { kind: 'tcp', host: LOOPBACK_HOST, port: server.port },
    sendFromTnc: async bytes => (await waitForSocket()).write(bytes),
    getTransmittedLines: () => decodeLines(chunks),
    dropLink: async () => (await waitForSocket()).end(),
    refuseConnections: server.stop
  }
}

const waitForCall = callback => waitUntil(() => callback.mock.calls.length > 0)

function startConnecting({ transport, config }) {
  const listener = { onOpen: jest.fn(), onData: jest.fn(), onClose: jest.fn() }
  const closeLink = transport.connect(config, listener)
  cleanupFunctions.push(closeLink)
  return { ...listener, closeLink }
}

async function openLink(fixture) {
  const link = startConnecting(fixture)
  await waitForCall(link.onOpen)
  return link
}

describe.each([
  ['fake', setUpFake, 'deviceUnreachable'],
  ['BLE adapter', setUpBleAdapter, 'deviceUnreachable'],
  ['TCP adapter', setUpTcpAdapter, 'connectionRefused']
])('TNC transport: %s', (_name, setUp, refusalCode) => {
  it('delivers the bytes that the TNC sends', async () => {
    const fixture = await setUp()
    const { onData } = await openLink(fixture)

    await fixture.sendFromTnc(encodeLine(FIRST_LINE))

    await waitForCall(onData)
    expect(decodeLines(onData.mock.calls.flat())).toEqual([FIRST_LINE])
  })

  it('keeps concurrent writes whole and in order', async () => {
    const fixture = await setUp()
    await openLink(fixture)

    await Promise.all([FIRST_LINE, SECOND_LINE].map(line => fixture.transport.write(encodeLine(line))))

    await waitUntil(() => fixture.getTransmittedLines().length >= 2)
    expect(fixture.getTransmittedLines()).toEqual([FIRST_LINE, SECOND_LINE])
  })

  it('reports the cause of a failed connection', async () => {
    const fixture = await setUp()
    await fixture.refuseConnections()

    const { onClose } = startConnecting(fixture)

    await waitForCall(onClose)
    expect(onClose).toHaveBeenCalledWith(expect.objectContaining({ code: refusalCode }))
  })

  it('reports a lost link once', async () => {
    const fixture = await setUp()
    const { onClose } = await openLink(fixture)

    await fixture.dropLink()

    await waitForCall(onClose)
    expect(onClose.mock.calls).toEqual([[expect.objectContaining({ code: 'linkLost' })]])
  })

  it('does not report the close of a link that the caller replaced', async () => {
    const fixture = await setUp()
    const firstLink = await openLink(fixture)

    firstLink.closeLink()
    await openLink(fixture)

    expect(firstLink.onClose).not.toHaveBeenCalled()
  })

  it('rejects a write before the link is open', async () => {
    const fixture = await setUp()
    startConnecting(fixture)

    await expect(fixture.transport.write(encodeLine(FIRST_LINE))).rejects.toMatchObject({ code: 'linkLost' })
  })

  it('rejects a write after the link is closed', async () => {
    const fixture = await setUp()
    const { closeLink } = await openLink(fixture)

    closeLink()

    await expect(fixture.transport.write(encodeLine(FIRST_LINE))).rejects.toMatchObject({ code: 'linkLost' })
  })
})

describe.each([
  ['fake', setUpFake],
  ['BLE adapter', setUpBleAdapter]
])('Bluetooth operations: %s', (_name, setUp) => {
  it('reports a scanned device with its signal strength', async () => {
    const onDevice = jest.fn()

    setUp().transport.scan({ onDevice, onError: jest.fn() })

    await waitForCall(onDevice)
    expect(onDevice).toHaveBeenCalledWith({ id: '02:00:00:00:00:01', name: 'Mobilinkd TNC4', rssi: -52 })
  })

  it('fails a scan while Bluetooth is off', async () => {
    const { transport, setBluetoothOn } = setUp()
    const onError = jest.fn()
    setBluetoothOn(false)

    transport.scan({ onDevice: jest.fn(), onError })

    await waitForCall(onError)
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'bluetoothOff' }))
  })

  it('closes the link when Bluetooth is turned off', async () => {
    const fixture = setUp()
    const { onClose } = await openLink(fixture)

    fixture.setBluetoothOn(false)

    expect(onClose).toHaveBeenCalledWith(expect.objectContaining({ code: 'bluetoothOff' }))
  })

  it('reports that Bluetooth was turned on', () => {
    const { transport, setBluetoothOn } = setUp()
    const onPowerOn = jest.fn()
    transport.subscribeToPowerOn(onPowerOn)

    setBluetoothOn(false)
    setBluetoothOn(true)

    expect(onPowerOn).toHaveBeenCalledTimes(1)
  })
})
