import { DAY_MS, HOUR_MS, MINUTE_MS } from '@widepath/domain'

import { closeConversation, deleteMessage, openConversation, selectConversations, selectUnreadCount } from '.'
import {
  addInboxMessage,
  getInternetPayloads,
  getMessages,
  getTexts,
  restartApp
} from '../../../test/support/messages/messagesStore'
import { runDueWork, startOperatorStore } from '../../../test/support/outbox/outboxStore'
import { updateProfile } from '../profile'

describe('automatic acks', () => {
  it('acks a numbered message', async () => {
    const { services } = await startOperatorStore()

    addInboxMessage(services, { msgNo: 'K7' })
    await runDueWork()

    expect(getInternetPayloads(services)).toEqual([':Q2DEF    :ackK7'])
  })

  it.each([
    ['without a number', {}, { msgNo: null }],
    ['for another own SSID', {}, { addressee: 'Q1ABC-9' }],
    ['that is 30 minutes old', {}, { receivedAt: Date.parse('2027-01-08T11:30Z') }],
    ['without the license confirmation', { licenseConfirmed: false }, {}],
    ['without a passcode', { passcode: null }, {}]
  ])('shows a message %s and does not ack it', async (_description, profileChanges, messageChanges) => {
    const { store, services } = await startOperatorStore(profileChanges)

    addInboxMessage(services, messageChanges)
    await runDueWork()

    expect(getTexts(store)).toEqual(['hi'])
    expect(getInternetPayloads(services)).toEqual([])
  })

  it('acks a message that is just under 30 minutes old', async () => {
    const { services } = await startOperatorStore()

    addInboxMessage(services, { receivedAt: Date.parse('2027-01-08T11:30:01Z') })
    await runDueWork()

    expect(getInternetPayloads(services)).toEqual([':Q2DEF    :ack1'])
  })

  it('acks a retry again without a second bubble', async () => {
    const { store, services } = await startOperatorStore()
    addInboxMessage(services)
    await jest.advanceTimersByTimeAsync(63_000)

    addInboxMessage(services)
    await runDueWork()

    expect(getTexts(store)).toEqual(['hi'])
    expect(getInternetPayloads(services)).toEqual([':Q2DEF    :ack1', ':Q2DEF    :ack1'])
  })

  it('does not ack the last message again after a restart', async () => {
    const app = await startOperatorStore()
    addInboxMessage(app.services)
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS)

    const { services } = await restartApp(app)

    expect(getInternetPayloads(services)).toEqual([':Q2DEF    :ack1'])
  })
})

describe('duplicates', () => {
  it.each([
    ['a reused number with another text', { text: 'at summit' }, 5, { text: 'descending' }],
    ['a repeated unnumbered reply', { text: 'Menu', msgNo: null }, 10, { text: 'Menu', msgNo: null }],
    ['the same number and text after the window', { text: 'QSL' }, 30, { text: 'QSL' }]
  ])('shows %s as a new message', async (_description, firstMessage, gapMinutes, secondMessage) => {
    const { store, services } = await startOperatorStore()
    addInboxMessage(services, firstMessage)
    jest.setSystemTime(Date.now() + gapMinutes * MINUTE_MS)

    addInboxMessage(services, secondMessage)

    expect(getMessages(store)).toHaveLength(2)
  })

  it('drops the same number and text just under 30 minutes later', async () => {
    const { store, services } = await startOperatorStore()
    addInboxMessage(services)
    jest.setSystemTime(Date.now() + 30 * MINUTE_MS - 1)

    addInboxMessage(services)

    expect(getTexts(store)).toEqual(['hi'])
  })

  it('ignores the echo of a message to another own SSID', async () => {
    const { store, services } = await startOperatorStore()

    addInboxMessage(services, { sender: 'Q1ABC-7', addressee: 'Q1ABC-2' })

    expect(selectConversations(store.getState())).toEqual([])
  })

  it('shows a pushed message immediately, and not again when the inbox has it', async () => {
    const { store, services } = await startOperatorStore()
    services.inbox.failSubscriptions('unavailable')

    services.push.deliverMessage(addInboxMessage(services))

    expect(getTexts(store)).toEqual(['hi'])
    await jest.advanceTimersByTimeAsync(5000)
    expect(getTexts(store)).toEqual(['hi'])
  })
})

describe('catching up', () => {
  it('reads the last 30 days when a callsign is set', async () => {
    const { store, services } = await startOperatorStore({ callsign: null })
    addInboxMessage(services, { text: '31 days', receivedAt: Date.now() - 31 * DAY_MS })
    addInboxMessage(services, { text: '29 days', receivedAt: Date.now() - 29 * DAY_MS })

    store.dispatch(updateProfile({ callsign: 'Q1ABC' }))
    await runDueWork()

    expect(getTexts(store)).toEqual(['29 days'])
  })

  it.each([
    ['shares its timestamp with the last one read', 0],
    ["is behind the phone's clock", MINUTE_MS]
  ])('reads a message that arrived while the app was closed and %s', async (_description, delayMs) => {
    const app = await startOperatorStore()
    const { receivedAt } = addInboxMessage(app.services, { text: 'first', receivedAt: Date.now() - HOUR_MS })
    await runDueWork()
    app.services.inbox.failSubscriptions('unavailable')
    addInboxMessage(app.services, { text: 'second', receivedAt: receivedAt + delayMs })

    const { store } = await restartApp(app)

    expect(getTexts(store)).toEqual(['first', 'second'])
  })

  it('keeps a deleted message deleted when its sender retries after a restart', async () => {
    const app = await startOperatorStore()
    addInboxMessage(app.services)
    app.store.dispatch(deleteMessage(getMessages(app.store)[0].id))
    await jest.advanceTimersByTimeAsync(MINUTE_MS)
    const { store, services } = await restartApp(app)

    addInboxMessage(services)

    expect(getTexts(store)).toEqual([])
  })
})

describe('conversations', () => {
  it('are listed newest first with their unread counts', async () => {
    const { store, services } = await startOperatorStore()

    addInboxMessage(services, { msgNo: '1' })
    addInboxMessage(services, { msgNo: '2' })
    addInboxMessage(services, { sender: 'Q3GHI', receivedAt: Date.now() + 1 })

    expect(selectConversations(store.getState())).toMatchObject([
      { peer: 'Q3GHI', unreadCount: 1 },
      { peer: 'Q2DEF', unreadCount: 2 }
    ])
  })

  it('normalize a sender that is not upper case', async () => {
    const { store, services } = await startOperatorStore()

    addInboxMessage(services, { sender: 'toString' })

    expect(getTexts(store, 'TOSTRING')).toEqual(['hi'])
  })

  it.each([
    ['open', 0, () => {}],
    ['closed again', 1, ({ store }) => store.dispatch(closeConversation('Q2DEF'))],
    ['open in the background', 1, ({ services }) => services.appState.setValue(false)]
  ])('that are %s count a new message as %i unread', async (_description, expectedCount, arrange) => {
    const app = await startOperatorStore()
    app.store.dispatch(openConversation('Q2DEF'))
    arrange(app)

    addInboxMessage(app.services)

    expect(selectUnreadCount(app.store.getState())).toBe(expectedCount)
  })
})
