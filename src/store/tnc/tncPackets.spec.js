import fc from 'fast-check'

import { selectMonitorEntries, selectPacketCounts, selectTncLink, transmitLine } from '.'
import { connectFakeTnc } from '../../../dev/fakes/connectFakeTnc'
import { createTestStore, OPERATOR_PROFILE } from '../../../test/support/createTestStore'
import { getReceivedLines } from '../../../test/support/tnc/kissFixtures'
import { updateClockOffset } from '../connection'
import { enqueueMessage } from '../outbox'

const LINE = 'Q1ABC-7>APRS:>hi'
const FRAME = Buffer.from('c00082a0a4a64040e0a262828486406f03f03e6869c0', 'hex')

async function createConnectedStore(options) {
  const { store, services } = await createTestStore(options)
  await connectFakeTnc(store)
  return { store, tnc: services.tnc }
}

describe('receiving', () => {
  it('yields exactly one packet for a frame split at each index', async () => {
    const { store, tnc } = await createConnectedStore()

    for (let splitIndex = 1; splitIndex <= 21; splitIndex++) {
      tnc.receiveBytes(FRAME.subarray(0, splitIndex))
      tnc.receiveBytes(FRAME.subarray(splitIndex))
    }

    expect(getReceivedLines(store)).toEqual(Array(21).fill(LINE))
  })

  it('receives a frame after any random bytes', async () => {
    const { store, tnc } = await createConnectedStore()

    for (const noise of fc.sample(fc.uint8Array({ maxLength: 2000, size: 'max' }), { seed: 1200, numRuns: 100 })) {
      tnc.receiveBytes(Buffer.concat([noise, FRAME]))
    }

    expect(getReceivedLines(store)).toEqual(Array(100).fill(LINE))
  })

  it('discards a partial frame when the link closes', async () => {
    const { store, tnc } = await createConnectedStore()

    tnc.receiveBytes(FRAME.subarray(0, 20))
    tnc.dropLink()
    await jest.advanceTimersByTimeAsync(2000)
    tnc.receiveBytes(FRAME)

    expect(getReceivedLines(store)).toEqual([LINE])
  })

  it('never repeats a packet that it hears', async () => {
    const { tnc } = await createConnectedStore({ profile: { ...OPERATOR_PROFILE, transmitVia: 'both' } })

    tnc.receiveLine('Q2DEF>APRS,Q1ABC-7,WIDE1-1:>hi')
    await jest.advanceTimersByTimeAsync(60_000)

    expect(tnc.transmittedLines).toEqual([])
  })

  it('sends an overdue retry when a packet arrives while timers are stopped', async () => {
    const { store, tnc } = await createConnectedStore({ profile: { ...OPERATOR_PROFILE, transmitVia: 'rf' } })
    store.dispatch(enqueueMessage({ id: 'm1', addressee: 'Q2DEF', text: 'QSL?', msgNo: '1' }))
    await jest.advanceTimersByTimeAsync(5000)
    jest.setSystemTime(Date.now() + 30_000)

    tnc.receiveLine('Q3GHI>APRS:>hi')
    await jest.advanceTimersByTimeAsync(0)

    expect(tnc.transmittedLines).toHaveLength(2)
  })
})

describe('transmitLine', () => {
  it('rejects while no TNC is connected', async () => {
    const { store } = await createTestStore()

    await expect(store.dispatch(transmitLine(LINE))).rejects.toMatchObject({ code: 'linkLost' })
  })

  it('does not count a refused write', async () => {
    const { store, tnc } = await createConnectedStore()
    tnc.writeErrorCode = 'pairingRequired'

    await Promise.allSettled([store.dispatch(transmitLine(LINE))])

    expect(selectPacketCounts(store.getState()).out).toBe(0)
  })

  it('clears the error of a refused write once a write succeeds', async () => {
    const { store, tnc } = await createConnectedStore()
    tnc.writeErrorCode = 'pairingRequired'
    await Promise.allSettled([store.dispatch(transmitLine(LINE))])
    tnc.writeErrorCode = null

    await store.dispatch(transmitLine(LINE))

    expect(selectTncLink(store.getState()).errorCode).toBeNull()
  })
})

describe('packet log', () => {
  it("uses the server's clock", async () => {
    const { store, tnc } = await createConnectedStore()
    store.dispatch(updateClockOffset(90_000))

    tnc.receiveLine(LINE)

    expect(selectMonitorEntries(store.getState())[0].loggedAt).toBe(Date.parse('2027-01-08T12:01:30Z'))
  })

  it('keeps the latest 500 packets', async () => {
    const { store, tnc } = await createConnectedStore()
    const lines = Array.from({ length: 502 }, (_, index) => `Q2DEF>APRS:>status ${index}`)

    lines.forEach(line => tnc.receiveLine(line))

    expect(getReceivedLines(store)).toEqual(lines.slice(2))
  })
})
