import { createSimulatorClient } from './control/createSimulatorClient.js'
import { startSimulator } from './startSimulator.js'
import { connectKissClient, logInAprsIsClient, waitForPackets } from '../../test/support/backend/simulatorSockets.js'
import { waitUntil } from '../../test/support/waitUntil.js'

let simulator
let simulatorClient

beforeEach(async () => {
  simulator = await startSimulator({ timeScale: 0.01 })
  simulatorClient = createSimulatorClient(simulator)
})

afterEach(() => simulator.stop())

describe('APRS-IS', () => {
  it('carries injected lines unchanged, duplicates included', async () => {
    const feed = await logInAprsIsClient(simulator, { stationId: 'Q0RLY', passcode: -1 })

    await simulatorClient.injectLines(['Q2DEF>APRS:>hello', 'Q2DEF>APRS:>hello'])

    expect(await waitForPackets(feed, 2)).toEqual(['Q2DEF>APRS:>hello', 'Q2DEF>APRS:>hello'])
  })

  it('carries the ack of a peer', async () => {
    await simulatorClient.setPeer({ stationId: 'Q2DEF', behavior: 'ack' })
    const sender = await logInAprsIsClient(simulator, { stationId: 'Q1ABC' })

    sender.sendLine('Q1ABC>APRS,TCPIP*::Q2DEF    :hello{1')

    expect(await waitForPackets(sender)).toEqual(['Q2DEF>APRS,TCPIP*,qAC,QSIM::Q1ABC    :ack1'])
  })

  it('carries a packet that a client transmits through the TNC', async () => {
    const feed = await logInAprsIsClient(simulator, { stationId: 'Q0RLY', passcode: -1 })
    const radio = await connectKissClient(simulator)

    radio.sendLine('Q1ABC>APRS,WIDE1-1:>hello')

    expect(await waitForPackets(feed)).toEqual(['Q1ABC>APRS,WIDE1-1,qAR,QE6OAK-10:>hello'])
  })
})

describe('the TNC', () => {
  it('receives injected lines as KISS frames', async () => {
    const radio = await connectKissClient(simulator)

    await simulatorClient.injectRfLines(['Q2DEF>APRS:>hello'])

    expect(await waitForPackets(radio)).toEqual(['Q2DEF>APRS:>hello'])
  })

  it('receives the digipeated copy of a message, then the ack', async () => {
    await simulatorClient.setPeer({ stationId: 'Q2DEF', behavior: 'ack' })
    const radio = await connectKissClient(simulator)

    radio.sendLine('Q1ABC>APRS,WIDE1-1::Q2DEF    :hello{1')

    expect(await waitForPackets(radio, 2)).toEqual([
      'Q1ABC>APRS,QN6DBL-3*::Q2DEF    :hello{1',
      'Q2DEF>APRS::Q1ABC    :ack1'
    ])
  })

  it('receives the ack of an internet-only peer as a third-party packet', async () => {
    await simulatorClient.setPeer({ stationId: 'WXBOT', behavior: 'ack', isInternetOnly: true })
    const radio = await connectKissClient(simulator)

    radio.sendLine('Q1ABC>APRS::WXBOT    :today{1')

    expect(await waitForPackets(radio)).toEqual(['QE6OAK-10>APRS:}WXBOT>APRS,TCPIP,QE6OAK-10*::Q1ABC    :ack1'])
  })
})

describe('the control API', () => {
  it('lists the transmissions of one station', async () => {
    const radio = await connectKissClient(simulator)
    radio.sendLine('Q1ABC-7>APRS:>other')
    radio.sendLine('Q1ABC>APRS:>hello')
    await waitUntil(() => simulator.getTransmissions().length === 2)

    const transmissions = await simulatorClient.getTransmissions('Q1ABC')

    expect(transmissions).toMatchObject([{ via: 'rf', line: 'Q1ABC>APRS:>hello', outcome: 'accepted' }])
  })

  it('drops the KISS connections', async () => {
    const radio = await connectKissClient(simulator)

    await simulatorClient.dropKissConnections()

    await waitUntil(() => radio.socket.closed)
    expect(await simulatorClient.getConnections()).toEqual({ logins: [], kissClientCount: 0 })
  })

  it('reports the cause of a failed command', async () => {
    await expect(simulatorClient.setPeer({ stationId: 'Q2DEF', behavior: 'echo' })).rejects.toThrow(
      'behavior must be one of ack, reject, reply, silent, received echo'
    )
  })
})
