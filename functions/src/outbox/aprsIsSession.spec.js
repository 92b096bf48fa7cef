import { once } from 'node:events'
import { createServer } from 'node:net'

import { openAprsIsSession } from './aprsIsSession.js'
import { listenOnLoopback, LOOPBACK_HOST } from '../../../dev/loopback.js'

const VERIFIED_RESPONSE = '# banner\r\n# logresp Q1IAB-7 verified, server TEST\r\n'

let listener

/** Starts a session against a loopback server, and resolves once the server has read the login line. */
async function startSession() {
  const server = createServer({ allowHalfOpen: true })
  listener = await listenOnLoopback(server)
  const opening = openAprsIsSession(
    { host: LOOPBACK_HOST, port: listener.port },
    { stationId: 'Q1IAB-7', passcode: 10642 }
  )
  const [serverSocket] = await once(server, 'connection')
  const [loginBytes] = await once(serverSocket, 'data')
  return { opening, serverSocket, loginLine: loginBytes.toString() }
}

afterEach(() => {
  jest.useRealTimers()
  return listener.stop()
})

describe('openAprsIsSession', () => {
  it('logs in with the station id and passcode', async () => {
    const { opening, serverSocket, loginLine } = await startSession()

    serverSocket.write(VERIFIED_RESPONSE)
    await opening

    expect(loginLine).toBe('user Q1IAB-7 pass 10642 vers Widepath 1.0\r\n')
  })

  it('rejects when the server stays silent for 20 s', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick'] })
    const { opening } = await startSession()

    jest.advanceTimersByTime(20_000)

    await expect(opening).rejects.toThrow('exceeded 20000 ms')
  })

  it('rejects sendLines when the server closed after the login', async () => {
    const { opening, serverSocket } = await startSession()
    serverSocket.end(VERIFIED_RESPONSE)
    const [session] = await Promise.all([opening, once(serverSocket, 'close')])

    await expect(session.sendLines(['Q1IAB-7>APZWDP:>hi'])).rejects.toThrow('before the transmission')
  })

  it('rejects sendLines when the server resets the connection', async () => {
    const { opening, serverSocket } = await startSession()
    serverSocket.write(VERIFIED_RESPONSE)
    serverSocket.once('data', () => serverSocket.resetAndDestroy())
    const session = await opening

    await expect(session.sendLines(['Q1IAB-7>APZWDP:>hi'])).rejects.toMatchObject({ code: 'ECONNRESET' })
  })
})
