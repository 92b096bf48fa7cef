import { addListener } from '@reduxjs/toolkit'

import { enqueueAck, reportOutboxStatus } from './index'
import { selectItems, setItems } from './outboxSlice'
import { flushStorage } from '../../../test/support/createTestStore'
import { queueBeacon, queueMessage, runDueWork, startOperatorStore } from '../../../test/support/outbox/outboxStore'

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
