import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { text } from 'node:stream/consumers'

import { startEmulatorProxy } from './startEmulatorProxy.js'
import { listenOnLoopback, LOOPBACK_HOST } from '../../loopback.js'

describe('startEmulatorProxy', () => {
  let emulator
  let proxy

  beforeEach(async () => {
    emulator = await listenOnLoopback(createServer(socket => socket.write('ready')))
    proxy = await startEmulatorProxy({ host: LOOPBACK_HOST, firestorePort: emulator.port })
  })

  afterEach(async () => {
    await proxy.stop()
    await emulator.stop()
  })

  const connectToProxy = () => connect(proxy.settings.firestorePort, LOOPBACK_HOST).setEncoding('utf8')

  it('forwards a connection to the emulator', async () => {
    expect(await once(connectToProxy(), 'data')).toEqual(['ready'])
  })

  it('closes an open connection on disconnect', async () => {
    const socket = connectToProxy()
    await once(socket, 'data')

    proxy.setConnected(false)

    await expect(once(socket, 'end')).resolves.toEqual([])
  })

  it('closes a new connection while disconnected', async () => {
    proxy.setConnected(false)

    expect(await text(connectToProxy())).toBe('')
  })

  it('forwards again after a reconnect', async () => {
    proxy.setConnected(false)
    proxy.setConnected(true)

    expect(await once(connectToProxy(), 'data')).toEqual(['ready'])
  })
})
