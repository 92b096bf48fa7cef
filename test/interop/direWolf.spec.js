import { LOOPBACK_HOST } from '../../dev/loopback'
import { createTcpTransport, PROBE_BYTES } from '../../src/services/tnc/tcpTransport'
import { sendManualBeacon } from '../../src/store/beacon'
import { selectAreMessagesLoaded, sendMessage } from '../../src/store/messages'
import { selectStationById } from '../../src/store/stations'
import { connectTnc, reportWriteFailure, selectIsTncConnected, transmitLine } from '../../src/store/tnc'
import { createTestStore, OPERATOR_PROFILE } from '../support/createTestStore'
import { runDecodeAprs, startDireWolf } from '../support/tnc/direWolf'
import { waitUntil } from '../support/waitUntil'

jest.mock('react-native-tcp-socket', () => require('../support/tnc/tcpSocketMock'))

const PROFILE = {
  ...OPERATOR_PROFILE,
  passcode: null,
  transmitVia: 'rf',
  beaconMode: 'manual',
  symbolTable: '/',
  symbolCode: '>',
  comment: 'Over the pass'
}
const FIX = { lat: 48.5, lon: 11.25, altitudeM: 1500, speedKmh: 80, courseDeg: 90 }

let direWolf
let store
let transport

beforeEach(async () => {
  direWolf = await startDireWolf()
  transport = createTcpTransport()
  const app = await createTestStore({
    profile: PROFILE,
    permissions: { location: 'granted' },
    position: FIX,
    services: { tnc: { tcp: transport } }
  })
  store = app.store
  store.dispatch(connectTnc({ kind: 'tcp', host: LOOPBACK_HOST, port: direWolf.port }))
  await waitUntil(() => selectIsTncConnected(store.getState()) && direWolf.hasClient())
})

afterEach(() => direWolf.stop())

const waitForTransmission = () => waitUntil(() => direWolf.getTransmittedLines()[0])

describe('Dire Wolf as a TCP KISS TNC', () => {
  it('turns audio into a station in the store', async () => {
    direWolf.playPacketAudio('Q2DEF-9>APRS,Q3DIG*,WIDE2-1:!4745.00N/01130.00E[On the ridge')

    const station = await waitUntil(() => selectStationById(store.getState(), 'Q2DEF-9'))

    expect(station).toMatchObject({
      lat: 47.75,
      lon: 11.5,
      symbolCode: '[',
      comment: 'On the ridge',
      path: 'Q3DIG*,WIDE2-1',
      source: 'rf'
    })
  })

  it("transmits the app's beacon, which decode_aprs reads", async () => {
    await store.dispatch(sendManualBeacon())

    const description = runDecodeAprs(await waitForTransmission())

    expect(description).toContain('Q1ABC-7>APZWDP,WIDE1-1,WIDE2-1:')
    expect(description).toMatch(
      /N 48 30\.0000, E 011 15\.0000, .*49 MPH.*, course 90, alt .*4921 ft.*\nOver the pass\n/
    )
  })

  it("transmits the app's message, which decode_aprs reads", async () => {
    await waitUntil(() => selectAreMessagesLoaded(store.getState()))
    await store.dispatch(sendMessage({ peer: 'Q2DEF-9', text: 'Grüße vom Gipfel' }))

    const description = runDecodeAprs(await waitForTransmission())

    expect(description).toMatch(/APRS Message.*\b1\b.*"Q2DEF-9".*\nGrüße vom Gipfel/)
  })

  it("transmits the app's ack for a message that arrives as audio", async () => {
    direWolf.playPacketAudio('Q2DEF-9>APRS::Q1ABC-7  :Where are you?{42')

    expect(await waitForTransmission()).toBe('Q1ABC-7>APZWDP,WIDE1-1,WIDE2-1::Q2DEF-9  :ack42')
  })

  it('transmits text that needs a KISS escape', async () => {
    // U+06CC is the bytes DB 8C in UTF-8, and DB is FESC.
    await store.dispatch(transmitLine('Q1ABC-7>APZWDP:>a\u06ccb'))

    expect(await waitForTransmission()).toBe('Q1ABC-7>APZWDP:>a\u06ccb')
  })

  it('transmits only the frame that follows a link probe', async () => {
    await transport.write(PROBE_BYTES)

    await store.dispatch(transmitLine('Q1ABC-7>APZWDP:>hi'))

    expect(await waitForTransmission()).toBe('Q1ABC-7>APZWDP:>hi')
  })

  it('transmits only the frame that follows a link probe and an interrupted write', async () => {
    await transport.write(PROBE_BYTES)
    store.dispatch(reportWriteFailure('linkLost'))

    await store.dispatch(transmitLine('Q1ABC-7>APZWDP:>hi'))

    expect(await waitForTransmission()).toBe('Q1ABC-7>APZWDP:>hi')
  })
})
