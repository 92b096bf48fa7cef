import { DAY_MS, HOUR_MS } from '@widepath/domain'

import { deleteConversation, deleteMessage, loadHistory, selectMessagesLoadStatus, sendMessage } from '.'
import {
  addInboxMessage,
  getInternetPayloads,
  getMessages,
  getStatuses,
  getTexts,
  restartApp,
  sendText
} from '../../../test/support/messages/messagesStore'
import { runDueWork, startOperatorStore } from '../../../test/support/outbox/outboxStore'
import { updateProfile } from '../profile'

async function startWithMessages(messageCount) {
  const app = await startOperatorStore({ callsign: null })
  for (let msgNo = 1; msgNo <= messageCount; msgNo++) {
    const receivedAt = Date.now() - HOUR_MS + msgNo
    addInboxMessage(app.services, { text: `report ${msgNo}`, msgNo: String(msgNo), receivedAt })
  }
  app.store.dispatch(updateProfile({ callsign: 'Q1ABC' }))
  await runDueWork()
  return app
}

async function startWithQueuedMessages(texts) {
  const app = await startOperatorStore()
  app.services.network.setValue(false)
  for (const text of texts) await sendText(app.store, text)
  return app
}

function failWritesToKey(storage, failingKey) {
  const { setItem } = storage
  storage.setItem = (key, value) => (key === failingKey ? Promise.reject(new Error('disk full')) : setItem(key, value))
}

describe('stored history', () => {
  it('restores 10,000 messages in order', async () => {
    const { store } = await restartApp(await startWithMessages(10_000))

    expect(getTexts(store)).toEqual(Array.from({ length: 10_000 }, (_, index) => `report ${index + 1}`))
  })

  it('writes only the chunk that changed', async () => {
    const { store, services } = await startWithMessages(450)
    const setItem = jest.spyOn(services.storage, 'setItem')

    store.dispatch(deleteMessage(getMessages(store)[250].id))
    await runDueWork()

    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['messages:1'])
  })

  it('leaves an unreadable chunk untouched and stores new messages after it', async () => {
    const firstApp = await startWithMessages(201)
    firstApp.services.storage.valueByKey.set('messages:1', 'corrupt')
    const secondApp = await restartApp(firstApp)

    await sendText(secondApp.store)
    const { store, services } = await restartApp(secondApp)

    expect(services.storage.valueByKey.get('messages:1')).toBe('corrupt')
    expect(getTexts(store).slice(-2)).toEqual(['report 200', 'hello'])
  })

  it('reads a message from the server again if its chunk could not be written', async () => {
    const app = await startOperatorStore()
    failWritesToKey(app.services.storage, 'messages:0')
    addInboxMessage(app.services)
    await runDueWork()

    const { store } = await restartApp(app)

    expect(getTexts(store)).toEqual(['hi'])
  })

  it('refuses to send when the keys cannot be listed', async () => {
    const { store, services } = await startOperatorStore()
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValue(new Error('database locked'))

    await store.dispatch(loadHistory())

    expect(selectMessagesLoadStatus(store.getState())).toBe('failed')
    expect(store.dispatch(sendMessage({ peer: 'Q2DEF', text: 'hi' })).reason).toBe('historyNotLoaded')
  })

  it('erases the text of a deleted message once the server no longer has it', async () => {
    const app = await startWithMessages(1)
    app.store.dispatch(deleteConversation('Q2DEF'))
    await runDueWork()
    jest.setSystemTime(Date.now() + 31 * DAY_MS)

    const { services } = await restartApp(app)

    expect(services.storage.valueByKey.get('messages:0')).not.toContain('report 1')
  })
})

describe('after a restart', () => {
  it('sends each queued message once, in order', async () => {
    const { store, services } = await restartApp(await startWithQueuedMessages(['a', 'b', 'c']))

    expect(getInternetPayloads(services)).toEqual([':Q2DEF    :a{1', ':Q2DEF    :b{2', ':Q2DEF    :c{3'])
    expect(getStatuses(store)).toEqual(['sent', 'sent', 'sent'])
  })

  it('fails a message whose outbox item was never stored', async () => {
    const app = await startWithQueuedMessages(['hello'])
    app.services.storage.valueByKey.delete('persist:outbox')

    const { store } = await restartApp(app)

    expect(getMessages(store)).toMatchObject([{ status: 'failed', failureReason: 'statusUnknown' }])
  })

  it('does not transmit a deleted message if the app was killed after one more write', async () => {
    const app = await startWithQueuedMessages(['hello'])
    const { storage } = app.services
    storage.setItem = jest.fn().mockImplementationOnce(storage.setItem)
    app.store.dispatch(deleteConversation('Q2DEF'))
    await runDueWork()

    const { services } = await restartApp(app)

    expect(getInternetPayloads(services)).toEqual([])
  })
})
