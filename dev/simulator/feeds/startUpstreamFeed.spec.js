import { startUpstreamFeed } from './startUpstreamFeed.js'
import { logInAprsIsClient, waitForPackets } from '../../../test/support/backend/simulatorSockets.js'
import { waitUntil } from '../../../test/support/waitUntil.js'
import { startSimulator } from '../startSimulator.js'

let upstream
let simulator
let feed

beforeEach(async () => {
  upstream = await startSimulator()
  simulator = await startSimulator()
  feed = startUpstreamFeed(simulator, {
    host: upstream.host,
    port: upstream.aprsIsPort,
    loginCallsign: 'Q1ABC',
    filter: ''
  })
  await waitUntil(() => upstream.getConnections().logins.length === 1)
})

afterEach(async () => {
  feed.stop()
  await Promise.all([upstream.stop(), simulator.stop()])
})

it('logs in to the upstream server unverified', () => {
  expect(upstream.getConnections().logins).toEqual([{ stationId: 'Q1ABC', isVerified: false, filter: '' }])
})

it('copies an upstream packet to the clients of the simulator', async () => {
  const client = await logInAprsIsClient(simulator, { stationId: 'Q0RLY', passcode: -1 })

  upstream.injectLines(['Q2DEF>APRS:>hello'])

  expect(await waitForPackets(client)).toEqual(['Q2DEF>APRS:>hello'])
})

it('sends no packet of a client upstream', async () => {
  const client = await logInAprsIsClient(simulator, { stationId: 'Q1ABC' })

  client.sendLine('Q1ABC>APRS,TCPIP*:>hello')

  await waitUntil(() => simulator.getTransmissions().length === 1)
  feed.stop()
  await waitUntil(() => upstream.getConnections().logins.length === 0)
  expect(upstream.getTransmissions()).toEqual([])
})
