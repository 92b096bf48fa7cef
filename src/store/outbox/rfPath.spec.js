import { HOUR_MS } from '@widepath/domain'

import { connectFakeTnc, TCP_TNC_CONFIG } from '../../../dev/fakes/connectFakeTnc'
import { restartTestStore } from '../../../test/support/createTestStore'
import {
  getStatusReport,
  queueBeacon,
  queueMessage,
  runDueWork,
  startOperatorStore
} from '../../../test/support/outbox/outboxStore'
import { updateProfile } from '../profile'
import { disconnectTnc, forgetTnc } from '../tnc'
import { cancelOutboxItem, enqueueAck, receiveAck, selectTransmitAvailability } from './index'

const MESSAGE_LINE = 'Q1ABC-7>APZWDP,WIDE1-1,WIDE2-1::Q2DEF    :hello{1'
const ACK = { peer: 'Q2DEF', msgNo: '1', isRejection: false }

let store
let services
let writeOffsetsSec

async function startStation(profileChanges) {
  const app = await startOperatorStore(profileChanges)
  store = app.store
  services = app.services
  await connectFakeTnc(store, TCP_TNC_CONFIG)

  const { write } = services.tnc.tcp
  const startedAt = Date.now()
  writeOffsetsSec = []
  jest.spyOn(services.tnc.tcp, 'write').mockImplementation(bytes => {
    writeOffsetsSec.push(Math.round((Date.now() - startedAt) / 1000))
    return write(bytes)
  })
}

async function transmitMessage() {
  queueMessage(store)
  await runDueWork()
}

const getPayloads = () => services.tnc.transmittedLines.map(line => line.slice(line.indexOf(':') + 1))

describe('RF without a passcode or a network', () => {
  beforeEach(async () => {
    await startStation({ transmitVia: 'rf', passcode: null })
    services.network.setValue(false)
  })

  it('transmits a message', async () => {
    await transmitMessage()

    expect(services.tnc.transmittedLines).toEqual([MESSAGE_LINE])
    expect(getStatusReport(store, 'm1')).toMatchObject({ status: 'sent', via: 'rf' })
  })

  it('retries a message at 32, 64 and 120 s', async () => {
    queueMessage(store)

    await jest.advanceTimersByTimeAsync(HOUR_MS)

    expect(writeOffsetsSec).toEqual([0, 32, 64, 120])
  })

  it.each([
    [209_500, 'sent'],
    [210_500, 'failed']
  ])('reports a message without an ack after %i ms as %s', async (elapsedMs, status) => {
    queueMessage(store)

    await jest.advanceTimersByTimeAsync(elapsedMs)

    expect(getStatusReport(store, 'm1')).toMatchObject({ status, retries: 3 })
  })

  it('turns a failed message into acked on a late ack', async () => {
    queueMessage(store)
    await jest.advanceTimersByTimeAsync(240_000)

    store.dispatch(receiveAck(ACK))

    expect(getStatusReport(store, 'm1')).toMatchObject({ status: 'acked', failureReason: null })
  })

  it.each([
    ['an ack', receiveAck(ACK)],
    ['a cancellation', cancelOutboxItem('m1')],
    ['a change of callsign', updateProfile({ callsign: 'Q9NEW' })],
    ['a withdrawn license confirmation', updateProfile({ licenseConfirmed: false })]
  ])('stops the retries after %s', async (_description, action) => {
    await transmitMessage()

    store.dispatch(action)
    await jest.advanceTimersByTimeAsync(HOUR_MS)

    expect(services.tnc.transmittedLines).toEqual([MESSAGE_LINE])
  })

  it('does not transmit a message that is cancelled while it is written to storage', async () => {
    jest.spyOn(services.storage, 'setItem').mockReturnValueOnce(new Promise(resolve => setTimeout(resolve, 1000)))
    await transmitMessage()

    store.dispatch(cancelOutboxItem('m1'))
    await jest.advanceTimersByTimeAsync(HOUR_MS)

    expect(services.tnc.transmittedLines).toEqual([])
  })

  it('pauses while the TNC is disconnected and resumes with one packet every 3 s', async () => {
    for (const msgNo of ['1', '2', '3']) queueMessage(store, msgNo)
    store.dispatch(disconnectTnc())
    await jest.advanceTimersByTimeAsync(600_000)

    await connectFakeTnc(store, TCP_TNC_CONFIG)
    await jest.advanceTimersByTimeAsync(30_000)

    expect(writeOffsetsSec).toEqual([600, 603, 606])
  })

  it('keeps the remaining retries through a disconnection', async () => {
    await transmitMessage()
    store.dispatch(disconnectTnc())
    await jest.advanceTimersByTimeAsync(600_000)

    await connectFakeTnc(store, TCP_TNC_CONFIG)
    await jest.advanceTimersByTimeAsync(HOUR_MS)

    expect(writeOffsetsSec).toEqual([0, 600, 632, 688])
  })

  it('fails a pending message when the TNC is forgotten', async () => {
    await transmitMessage()

    store.dispatch(forgetTnc())

    expect(getStatusReport(store, 'm1')).toMatchObject({ status: 'failed', failureReason: 'transmitDisabled' })
  })

  it('keeps a message queued while writes fail', async () => {
    services.tnc.writeErrorCode = 'linkLost'

    await transmitMessage()

    expect(getStatusReport(store, 'm1').status).toBe('queued')
  })

  it('keeps the order of messages after a failed write', async () => {
    services.tnc.writeErrorCode = 'linkLost'
    await transmitMessage()
    queueMessage(store, '2')

    services.tnc.writeErrorCode = null
    await jest.advanceTimersByTimeAsync(10_000)

    expect(getPayloads()).toEqual([':Q2DEF    :hello{1', ':Q2DEF    :hello{2'])
  })

  it('transmits only the remaining retries after a restart', async () => {
    await transmitMessage()

    const restartedApp = await restartTestStore({ store, services })
    await jest.advanceTimersByTimeAsync(HOUR_MS)

    expect(restartedApp.services.tnc.transmittedLines).toHaveLength(3)
  })

  it('writes an ack after 2 s', async () => {
    store.dispatch(enqueueAck({ addressee: 'WXBOT', ackId: 'K7', source: 'rf' }))

    await jest.advanceTimersByTimeAsync(HOUR_MS)

    expect(getPayloads()).toEqual([':WXBOT    :ackK7'])
    expect(writeOffsetsSec).toEqual([2])
  })

  it('transmits a beacon ahead of waiting messages', async () => {
    queueMessage(store)
    queueBeacon(store, 'b1')

    await runDueWork()

    expect(getPayloads()).toEqual(['=4830.00N/01115.00E>090/043'])
  })

  it('keeps two beacons 15 s apart', async () => {
    queueBeacon(store, 'b1')
    await runDueWork()

    queueBeacon(store, 'b2', { lat: 48.6 })
    await jest.advanceTimersByTimeAsync(60_000)

    expect(writeOffsetsSec).toEqual([0, 15])
  })

  it('expires a beacon while the TNC is disconnected', async () => {
    queueBeacon(store, 'b1')
    store.dispatch(disconnectTnc())

    await jest.advanceTimersByTimeAsync(60_000)

    expect(getStatusReport(store, 'b1')).toMatchObject({ status: 'failed', failureReason: 'expired' })
  })

  it('lists each digipeater that repeated a message once', async () => {
    await transmitMessage()

    services.tnc.receiveLine('Q1ABC-7>APZWDP,Q3DIG,WIDE1*,WIDE2-1::Q2DEF    :hello{1')
    services.tnc.receiveLine('Q1ABC-7>APZWDP,Q3DIG,WIDE1,Q4TOP*::Q2DEF    :hello{1')
    services.tnc.receiveLine('Q1ABC-7>APZWDP,Q3DIG,WIDE1*,WIDE2-1::Q2DEF    :hello{1')

    expect(getStatusReport(store, 'm1').repeatedBy).toEqual(['Q3DIG', 'Q4TOP'])
  })

  it.each([
    ['an unrepeated copy', MESSAGE_LINE],
    ['another payload', 'Q1ABC-7>APZWDP,Q3DIG*::Q2DEF    :hello{2'],
    ['another source', 'Q1ABC-9>APZWDP,Q3DIG*::Q2DEF    :hello{1'],
    ['a gated copy', 'Q3GW>APRS,Q3DIG*:}Q1ABC-7>APZWDP,TCPIP,Q3GW*::Q2DEF    :hello{1']
  ])('lists no digipeater for %s', async (_description, line) => {
    await transmitMessage()

    services.tnc.receiveLine(line)

    expect(getStatusReport(store, 'm1').repeatedBy).toEqual([])
  })
})

describe('both paths', () => {
  beforeEach(() => startStation({ transmitVia: 'both' }))

  const getDocumentId = () => services.outbox.getSubmittedItems()[0].id

  it('carry one message under one number', async () => {
    await transmitMessage()

    expect(services.tnc.transmittedLines).toEqual([MESSAGE_LINE])
    expect(services.outbox.getSubmittedLines()).toEqual(['Q1ABC-7>APZWDP,TCPIP*::Q2DEF    :hello{1'])
    expect(getStatusReport(store, 'm1').via).toBe('both')
  })

  it('end on RF when the server reports an ack', async () => {
    await transmitMessage()

    services.outbox.updateDelivery(getDocumentId(), { status: 'acked' })
    await jest.advanceTimersByTimeAsync(HOUR_MS)

    expect(services.tnc.transmittedLines).toHaveLength(1)
  })

  it('end on the server when an ack is heard on RF', async () => {
    await transmitMessage()

    store.dispatch(receiveAck(ACK))
    await runDueWork()

    expect(services.outbox.hasItem(getDocumentId())).toBe(false)
  })

  it('never submit a message that was acked on RF while offline', async () => {
    services.network.setValue(false)
    await transmitMessage()
    store.dispatch(receiveAck(ACK))

    services.network.setValue(true)
    await runDueWork()

    expect(services.outbox.getSubmittedItems()).toEqual([])
  })

  it('keep a message sent when only one of them has failed', async () => {
    await transmitMessage()

    services.outbox.updateDelivery(getDocumentId(), { status: 'failed', failureReason: 'rateLimited' })

    expect(getStatusReport(store, 'm1')).toMatchObject({ status: 'sent', failureReason: null })
  })

  it('fall back to the internet without a TNC, and say so', async () => {
    store.dispatch(disconnectTnc())

    await transmitMessage()

    expect(getStatusReport(store, 'm1')).toMatchObject({ status: 'sent', via: 'internet' })
    expect(selectTransmitAvailability(store.getState()).onlyPath).toBe('internet')
  })
})

describe('the internet path with a connected TNC', () => {
  it('acks an RF message over the internet only', async () => {
    await startStation({ transmitVia: 'internet' })

    store.dispatch(enqueueAck({ addressee: 'Q2DEF', ackId: '9', source: 'rf' }))
    await jest.advanceTimersByTimeAsync(10_000)

    expect(services.tnc.transmittedLines).toEqual([])
    expect(services.outbox.getSubmittedLines()).toEqual(['Q1ABC-7>APZWDP,TCPIP*::Q2DEF    :ack9'])
  })
})
