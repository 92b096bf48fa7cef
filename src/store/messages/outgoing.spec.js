import { HOUR_MS, MINUTE_MS } from '@widepath/domain'

import {
  deleteConversation,
  deleteMessage,
  retryMessage,
  selectConversations,
  selectDraft,
  sendDraft,
  sendMessage,
  setDraft
} from '.'
import { updateMessage } from './messagesSlice'
import {
  addInboxAck,
  getInternetPayloads,
  getMessages,
  getStatuses,
  getTexts,
  restartApp,
  sendText,
  updateLastDelivery
} from '../../../test/support/messages/messagesStore'
import { runDueWork, startOperatorStore } from '../../../test/support/outbox/outboxStore'
import { selectNotice } from '../notices'
import { updateProfile } from '../profile'

const NO_ACK = { status: 'failed', failureReason: 'noAck', transmitCount: 4 }

describe('numbering', () => {
  it('counts from 1 for each peer', async () => {
    const { store, services } = await startOperatorStore()

    await sendText(store, 'a', 'Q2DEF')
    await sendText(store, 'b', 'Q3GHI')
    await sendText(store, 'c', 'Q2DEF')

    expect(getInternetPayloads(services)).toEqual([':Q2DEF    :a{1', ':Q3GHI    :b{1', ':Q2DEF    :c{2'])
  })

  it.each([
    ['99998', '99999'],
    ['99999', '1']
  ])('follows %s with %s', async (msgNo, expectedMsgNo) => {
    const { store } = await startOperatorStore()
    store.dispatch(updateMessage({ id: await sendText(store), msgNo }))

    await sendText(store)

    expect(getMessages(store)[1].msgNo).toBe(expectedMsgNo)
  })

  it('continues after the conversation was deleted and the app restarted', async () => {
    const app = await startOperatorStore()
    await sendText(app.store)
    app.store.dispatch(deleteConversation('Q2DEF'))
    await runDueWork()
    const { store } = await restartApp(app)

    await sendText(store)

    expect(getMessages(store)).toMatchObject([{ msgNo: '2' }])
  })
})

describe('status', () => {
  it('is queued while offline', async () => {
    const { store, services } = await startOperatorStore()
    services.network.setValue(false)

    await sendText(store)

    expect(getStatuses(store)).toEqual(['queued'])
  })

  it.each([
    ['an ack', {}, 'acked'],
    ['a rej', { isRejection: true }, 'rejected'],
    ['an ack from another peer', { sender: 'Q3GHI' }, 'sent'],
    ['an ack of another number', { msgNo: '2' }, 'sent'],
    ['an ack for another own SSID', { addressee: 'Q1ABC-9' }, 'sent'],
    ['an ack from an hour before the message', { receivedAt: Date.parse('2027-01-08T11:00Z') }, 'sent']
  ])('after %s %j is %s', async (_description, ackChanges, expectedStatus) => {
    const { store, services } = await startOperatorStore()
    await sendText(store)

    addInboxAck(services, ackChanges)

    expect(getStatuses(store)).toEqual([expectedStatus])
  })

  it('turns from failed into acked when the ack arrives after the outbox item was removed', async () => {
    const { store, services } = await startOperatorStore()
    await sendText(store)
    updateLastDelivery(services, NO_ACK)
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS)

    addInboxAck(services)

    expect(getMessages(store)).toMatchObject([{ status: 'acked', failureReason: null }])
  })

  it('turns into acked when the ack arrived while the app was closed', async () => {
    const app = await startOperatorStore()
    await sendText(app.store)
    app.services.inbox.failSubscriptions('unavailable')
    addInboxAck(app.services)
    jest.setSystemTime(Date.now() + 5 * HOUR_MS)

    const { store } = await restartApp(app)

    expect(getStatuses(store)).toEqual(['acked'])
  })
})

describe('retrying', () => {
  it('sends the same number again in the same bubble', async () => {
    const { store, services } = await startOperatorStore()
    const id = await sendText(store)
    updateLastDelivery(services, NO_ACK)

    store.dispatch(retryMessage(id))
    await jest.advanceTimersByTimeAsync(MINUTE_MS)

    expect(getInternetPayloads(services)).toEqual([':Q2DEF    :hello{1', ':Q2DEF    :hello{1'])
    expect(getStatuses(store)).toEqual(['sent'])
  })

  it('accepts an ack for the SSID under which the message was retried', async () => {
    const { store, services } = await startOperatorStore()
    const id = await sendText(store)
    store.dispatch(updateProfile({ ssid: 9 }))
    store.dispatch(retryMessage(id))
    await runDueWork()

    addInboxAck(services, { addressee: 'Q1ABC-9' })

    expect(getStatuses(store)).toEqual(['acked'])
  })

  it('does not apply the earlier rej again after a restart', async () => {
    const app = await startOperatorStore()
    const id = await sendText(app.store)
    addInboxAck(app.services, { isRejection: true })
    app.store.dispatch(retryMessage(id))
    await jest.advanceTimersByTimeAsync(MINUTE_MS)

    const { store } = await restartApp(app)

    expect(getStatuses(store)).toEqual(['sent'])
  })
})

describe('drafts', () => {
  const DRAFT = { peer: 'Q2DEF', text: 'see you there' }

  it('survives a restart and is listed as a conversation', async () => {
    const app = await startOperatorStore()
    app.store.dispatch(setDraft(DRAFT))
    await runDueWork()

    const { store } = await restartApp(app)

    expect(selectDraft(store.getState(), 'Q2DEF')).toBe('see you there')
    expect(selectConversations(store.getState())).toEqual([{ peer: 'Q2DEF', lastMessage: null, unreadCount: 0 }])
  })

  it('is sent once on a double tap', async () => {
    const { store } = await startOperatorStore()
    store.dispatch(setDraft(DRAFT))

    store.dispatch(sendDraft('Q2DEF'))
    store.dispatch(sendDraft('Q2DEF'))

    expect(getTexts(store)).toEqual(['see you there'])
  })

  it('is kept, with the reason shown, when sending is refused', async () => {
    const { store } = await startOperatorStore({ licenseConfirmed: false })
    store.dispatch(setDraft(DRAFT))

    store.dispatch(sendDraft('Q2DEF'))

    expect(selectDraft(store.getState(), 'Q2DEF')).toBe('see you there')
    expect(selectNotice(store.getState()).messageKey).toBe('transmit.reasons.licenseUnconfirmed')
    expect(getMessages(store)).toEqual([])
  })
})

describe('deleting', () => {
  it.each([
    ['message', store => deleteMessage(getMessages(store)[0].id)],
    ['conversation', () => deleteConversation('Q2DEF')]
  ])('never transmits a queued message after its %s was deleted', async (_description, createAction) => {
    const { store, services } = await startOperatorStore()
    store.dispatch(sendMessage({ peer: 'Q2DEF', text: 'hello' }))

    store.dispatch(createAction(store))
    await runDueWork()

    expect(getInternetPayloads(services)).toEqual([])
    expect(selectConversations(store.getState())).toEqual([])
  })

  it('restores a pending message as failed on undo', async () => {
    const { store } = await startOperatorStore()
    store.dispatch(deleteMessage(await sendText(store)))

    store.dispatch(selectNotice(store.getState()).button.action)

    expect(getMessages(store)).toMatchObject([{ text: 'hello', status: 'failed', failureReason: 'cancelled' }])
  })
})
