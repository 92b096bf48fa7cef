import { addListener } from '@reduxjs/toolkit'

import { enqueueAck, reportOutboxStatus } from './index'
import { selectItems, setItems } from './outboxSlice'
import { flushStorage } from '../../../test/support/createTestStore'
import {
  getStatusReport,
  queueBeacon,
  queueMessage,
  runDueWork,
  startOperatorStore
} from '../../../test/support/outbox/outboxStore'

const queueAck = store => store.dispatch(enqueueAck({ addressee: 'Q2DEF', ackId: '9', source: 'internet' }))

describe.each([
  ['a message', queueMessage],
  ['an ack', queueAck],
  ['a beacon', store => queueBeacon(store, 'b1')]
])('queueing %s', (_description, queueItem) => {
  it.each([
    [{ callsign: null }, 'noCallsign'],
    [{ licenseConfirmed: false }, 'licenseUnconfirmed'],
    [{ passcode: 1 }, 'invalidPasscode'],
    [{ transmitVia: 'rf' }, 'tncDisconnected']
  ])('is refused for the profile %j with %s', async (profileChanges, reason) => {
    const { store } = await startOperatorStore(profileChanges)

    expect(queueItem(store)).toEqual({ isQueued: false, reason })
  })
})

describe('enqueueMessage', () => {
  it('refuses a line break in the text', async () => {
    const { store } = await startOperatorStore()

    expect(queueMessage(store, '1', { text: 'a\nb' })).toEqual({ isQueued: false, reason: 'invalidContent' })
  })

  it('reports each status once', async () => {
    const { store } = await startOperatorStore()
    const statuses = []
    store.dispatch(
      addListener({ actionCreator: reportOutboxStatus, effect: ({ payload }) => statuses.push(payload.status) })
    )

    queueMessage(store)
    await runDueWork()

    expect(statuses).toEqual(['queued', 'sent'])
  })
})

describe('a queue of 999 messages of the maximum size', () => {
  let app

  beforeEach(async () => {
    app = await startOperatorStore()
    queueMessage(app.store, '99999', { text: '📻'.repeat(59) })
    const [item] = selectItems(app.store.getState())
    app.store.dispatch(setItems(Array(999).fill(item)))
  })

  it('accepts only one more', () => {
    expect(queueMessage(app.store, '1000')).toEqual({ isQueued: true, reason: null })
    expect(queueMessage(app.store, '1001')).toEqual({ isQueued: false, reason: 'queueFull' })
  })

  it('is stored in under 1 MB', async () => {
    await flushStorage(app.store)

    expect(Buffer.byteLength(await app.services.storage.getItem('persist:outbox'))).toBeLessThan(1_000_000)
  })
})

describe('enqueueAck', () => {
  it.each([
    [2000, 1],
    [30_500, 1],
    [63_000, 2]
  ])('called again after %i ms has by then submitted %i acks', async (elapsedMs, expectedCount) => {
    const { store, services } = await startOperatorStore()
    const ack = { addressee: 'Q2DEF', ackId: '9', source: 'internet' }
    store.dispatch(enqueueAck(ack))
    await jest.advanceTimersByTimeAsync(elapsedMs)

    store.dispatch(enqueueAck(ack))
    await runDueWork()

    expect(services.outbox.getSubmittedItems()).toHaveLength(expectedCount)
  })

  function queueDistinctAcks(store, ackCount) {
    for (let index = 0; index < ackCount; index++) {
      store.dispatch(enqueueAck({ addressee: 'Q3GHI', ackId: String(index), source: 'internet' }))
    }
    return runDueWork()
  }

  it.each([15, 2000])('submits 15 of %i acks in one minute', async ackCount => {
    const { store, services } = await startOperatorStore()

    await queueDistinctAcks(store, ackCount)

    expect(services.outbox.getSubmittedItems()).toHaveLength(15)
  })

  it('accepts an ack again a minute after reaching the limit', async () => {
    const { store } = await startOperatorStore()
    await queueDistinctAcks(store, 15)

    await jest.advanceTimersByTimeAsync(60_000)

    expect(queueAck(store).isQueued).toBe(true)
  })
})

describe('enqueueBeacon', () => {
  it.each([
    [59_000, 'sent'],
    [60_000, 'failed']
  ])('reports a beacon that waited %i ms for a connection as %s', async (offlineMs, expected) => {
    const { store, services } = await startOperatorStore()
    services.network.setValue(false)
    queueBeacon(store, 'b1')
    await jest.advanceTimersByTimeAsync(offlineMs)

    services.network.setValue(true)
    await runDueWork()

    expect(getStatusReport(store, 'b1').status).toBe(expected)
  })

  it('expires a waiting beacon 60 s after its fix', async () => {
    const { store, services } = await startOperatorStore()
    services.network.setValue(false)
    queueBeacon(store, 'b1', { fixedAt: Date.now() - 50_000 })

    await jest.advanceTimersByTimeAsync(10_000)

    expect(getStatusReport(store, 'b1').failureReason).toBe('expired')
  })

  it('replaces a beacon that is still waiting', async () => {
    const { store, services } = await startOperatorStore()
    services.network.setValue(false)
    queueBeacon(store, 'b1', { lat: 47 })
    queueBeacon(store, 'b2', { lat: 48 })

    services.network.setValue(true)
    await runDueWork()

    expect(services.outbox.getSubmittedItems()).toMatchObject([{ content: { lat: 48 } }])
  })

  it('gives the server only the centre of the ambiguity cell', async () => {
    const { store, services } = await startOperatorStore()
    queueBeacon(store, 'b1', { lat: 48.123456, lon: 11.987654, ambiguityDigitCount: 4 })
    await runDueWork()

    expect(services.outbox.getSubmittedItems()).toMatchObject([{ content: { lat: 48.5, lon: 11.5 } }])
  })
})
