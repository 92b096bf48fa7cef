import { createServer } from 'node:net'
import { DeviceEventEmitter, NativeModules } from 'react-native'

import { findFreePorts, listenOnLoopback, LOOPBACK_HOST } from '../../dev/loopback'
import { createTcpTransport } from '../../src/services/tnc/tcpTransport'
import { connectTnc, selectTncLink, transmitLine } from '../../src/store/tnc'
import { createTestStore } from '../support/createTestStore'
import { decodeLines } from '../support/tnc/kissFixtures'
import { waitUntil } from '../support/waitUntil'

jest.mock('react-native-tcp-socket', () => require('../support/tnc/tcpSocketMock'))

let server

beforeEach(() => {
  // The sockets are real, and their events are delivered through process.nextTick.
  jest.useFakeTimers({ doNotFake: ['nextTick'] })
  jest.clearAllMocks()
})
afterEach(() => server?.stop())

async function startServer(port) {
  server = await listenOnLoopback(
    createServer(socket => socket.resume()),
    port
  )
}

async function startConnecting(port) {
  const { store } = await createTestStore({ services: { tnc: { tcp: createTcpTransport() } } })
  const getLink = () => selectTncLink(store.getState())
  store.dispatch(connectTnc({ kind: 'tcp', host: LOOPBACK_HOST, port }))
  return { store, getLink, waitForStatus: status => waitUntil(() => getLink().status === status) }
}

async function setUpConnectedStore() {
  await startServer()
  const fixture = await startConnecting(server.port)
  await fixture.waitForStatus('connected')
  return { ...fixture, serverSocket: await waitUntil(() => [...server.sockets][0]) }
}

const getWrittenChunks = () => NativeModules.TcpSockets.write.mock.calls.map(([, data]) => Buffer.from(data, 'base64'))

describe('TCP adapter', () => {
  it('transmits a frame in one write', async () => {
    const { store } = await setUpConnectedStore()

    await store.dispatch(transmitLine('Q1ABC-7>APRS:>hi'))

    expect(getWrittenChunks().map(chunk => chunk.toString('hex'))).toEqual([
      'c00082a0a4a64040e0a262828486406f03f03e6869c0'
    ])
  })

  it('sets a connect timeout of 10 s', async () => {
    await setUpConnectedStore()

    const [, , , options] = NativeModules.TcpSockets.connect.mock.lastCall
    expect(options.connectTimeout).toBe(10_000)
  })

  it('keeps the connection through 20 minutes of silence', async () => {
    const { getLink } = await setUpConnectedStore()
    const initialLink = getLink()

    await jest.advanceTimersByTimeAsync(20 * 60_000)

    expect(getLink()).toBe(initialLink)
  })

  it('writes no data frame when it probes the link', async () => {
    await setUpConnectedStore()

    await jest.advanceTimersByTimeAsync(60_000)

    expect(getWrittenChunks()).toHaveLength(2)
    expect(decodeLines(getWrittenChunks())).toEqual([])
  })

  it('detects a connection reset within 30 s, although Android reports none', async () => {
    const { serverSocket, getLink, waitForStatus } = await setUpConnectedStore()
    serverSocket.resetAndDestroy()
    await waitUntil(() => server.sockets.size === 0)

    await jest.advanceTimersByTimeAsync(30_000)

    await waitForStatus('disconnected')
    expect(getLink().errorCode).toBe('linkLost')
  })

  it('connects to a server that starts after the app', async () => {
    const { port } = await findFreePorts(['port'])
    const { getLink, waitForStatus } = await startConnecting(port)
    await waitForStatus('disconnected')

    await startServer(port)
    await jest.advanceTimersByTimeAsync(2000)

    await waitForStatus('connected')
    expect(getLink().errorCode).toBeNull()
  })

  it.each([
    ['Connection refused', 'connectionRefused'],
    ['Unable to resolve host "tnc": No address associated with hostname', 'hostNotFound'],
    ['nodename nor servname provided, or not known', 'hostNotFound'],
    ['Attempt to connect to host timed out', 'hostUnreachable'],
    ['No route to host', 'hostUnreachable']
  ])('reports the native error "%s" as %s', async (message, expectedCode) => {
    NativeModules.TcpSockets.connect.mockImplementationOnce(() => {})
    const { getLink } = await startConnecting(8001)
    const [id] = NativeModules.TcpSockets.connect.mock.lastCall

    DeviceEventEmitter.emit('error', { id, error: message })

    expect(getLink().errorCode).toBe(expectedCode)
  })
})
