import { once } from 'node:events'

import { startAprsIsServer } from './startAprsIsServer.js'
import {
  connectAprsIsClient,
  logInAprsIsClient,
  waitForPackets
} from '../../../test/support/backend/simulatorSockets.js'
import { waitUntil } from '../../../test/support/waitUntil.js'

let server
let address
let outcomes

beforeEach(async () => {
  outcomes = []
  server = await startAprsIsServer({
    duplicateWindowMs: 30_000,
    keepaliveIntervalMs: 50,
    onTransmission: ({ outcome }) => outcomes.push(outcome)
  })
  address = { host: '127.0.0.1', aprsIsPort: server.port }
})

afterEach(async () => {
  jest.restoreAllMocks()
  await server.stop()
})

describe('login', () => {
  it('verifies the passcode of the callsign', async () => {
    const client = await logInAprsIsClient(address, { stationId: 'Q1IAB-7', passcode: 10642 })

    expect(client.lines).toContain('# logresp Q1IAB-7 verified, server QSIM')
  })

  it.each([-1, 12345])('does not verify passcode %i', async passcode => {
    const client = await logInAprsIsClient(address, { stationId: 'Q1IAB', passcode })

    expect(client.lines).toContain('# logresp Q1IAB unverified, server QSIM')
  })

  it.each(['user Q1ABCDEF-10 pass -1 vers Test 1.0', 'user Q1ABC pass -1'])('refuses "%s"', async loginLine => {
    const client = await connectAprsIsClient(address)

    client.sendLine(loginLine)

    await waitUntil(() => client.lines.includes('# Invalid login'))
    expect(server.getLogins()).toEqual([])
  })

  it('disconnects the first of two verified logins of one station', async () => {
    const firstClient = await logInAprsIsClient(address, { stationId: 'Q1ABC-7', filter: 'p/QA' })
    await logInAprsIsClient(address, { stationId: 'Q1ABC-7', filter: 'p/QB' })

    await waitUntil(() => firstClient.socket.closed)
    expect(server.getLogins()).toEqual([{ stationId: 'Q1ABC-7', isVerified: true, filter: 'p/QB' }])
  })

  it('keeps two unverified logins of one station', async () => {
    await logInAprsIsClient(address, { stationId: 'Q0RLY', passcode: -1 })
    await logInAprsIsClient(address, { stationId: 'Q0RLY', passcode: -1 })

    expect(server.getLogins()).toHaveLength(2)
  })

  it('is followed by keepalive comments', async () => {
    const client = await logInAprsIsClient(address, { stationId: 'Q1ABC' })

    expect(await waitUntil(() => client.lines[2])).toMatch(/^# Widepath simulator .* GMT$/)
  })
})

describe('a packet from a client', () => {
  it('reaches the full feed with a q-construct', async () => {
    const feed = await logInAprsIsClient(address, { stationId: 'Q0RLY', passcode: -1 })
    const sender = await logInAprsIsClient(address, { stationId: 'Q1ABC' })

    sender.sendLine('Q1ABC>APRS,TCPIP*:>hello')

    expect(await waitForPackets(feed)).toEqual(['Q1ABC>APRS,TCPIP*,qAC,QSIM:>hello'])
  })

  it('is not accepted from an unverified login', async () => {
    const sender = await logInAprsIsClient(address, { stationId: 'Q1ABC', passcode: -1 })

    sender.sendLine('Q1ABC>APRS,TCPIP*:>hello')

    expect(await waitUntil(() => outcomes[0])).toBe('unverified')
  })

  it.each([
    [30_000, 'duplicate'],
    [30_001, 'accepted']
  ])('repeated over another path after %i ms is %s', (elapsedMs, expectedOutcome) => {
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(0)
    server.submitPacket('Q1ABC>APRS,TCPIP*:>hello', 'Q1ABC')

    nowSpy.mockReturnValue(elapsedMs)

    expect(server.submitPacket('Q1ABC>APRS,WIDE1-1:>hello', 'Q3GW-10')).toBe(expectedOutcome)
  })
})

describe('a published line', () => {
  const UNSELECTED_LINE = 'Q9FAR>APRS:!1000.00N/01000.00E-'

  it.each([
    ['r/48.5/11.25/10', 'Q2DEF>APRS:!4830.00N/01115.00E-'],
    ['p/Q1/Q2', 'Q2DEF>APRS:>hello'],
    ['b/Q2DEF', 'Q2DEF>APRS:>hello'],
    ['p/Q1 t/m', 'Q2DEF>APRS::Q3GHI    :hello'],
    ['', 'Q2DEF>APRS::Q1ABC    :hello']
  ])('reaches a verified login with filter "%s" only if selected', async (filter, selectedLine) => {
    const client = await logInAprsIsClient(address, { stationId: 'Q1ABC', filter })

    server.publishLine(UNSELECTED_LINE)
    server.publishLine(selectedLine)

    expect(await waitForPackets(client)).toEqual([selectedLine])
  })
})

describe('mode', () => {
  it('"unverified" refuses a valid passcode', async () => {
    server.setMode('unverified')

    const client = await logInAprsIsClient(address, { stationId: 'Q1ABC' })

    expect(client.lines).toContain('# logresp Q1ABC unverified, server QSIM')
  })

  it('"refusing" closes a connection before the banner', async () => {
    server.setMode('refusing')

    const client = await connectAprsIsClient(address)

    await waitUntil(() => client.socket.closed)
    expect(client.lines).toEqual([])
  })

  it('"silent" sends nothing in response to a login', async () => {
    server.setMode('silent')
    const client = await connectAprsIsClient(address)

    client.socket.end('user Q1ABC pass -1 vers Test 1.0\r\n')

    await once(client.socket, 'close')
    expect(client.lines).toEqual([])
  })
})
