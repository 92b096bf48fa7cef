import { HOUR_MS } from '@widepath/domain'

import { openConversation, selectMessageBanner } from '.'
import { createFakeNotifications } from '../../../dev/fakes/notifications'
import { createTestStore, OPERATOR_PROFILE } from '../../../test/support/createTestStore'
import { addInboxMessage } from '../../../test/support/messages/messagesStore'
import { runDueWork } from '../../../test/support/outbox/outboxStore'
import { selectRequestedRoute } from '../runtime'
import { updateSettings } from '../settings'

const CONVERSATION_ROUTE = { name: 'Conversation', params: { peer: 'Q2DEF' } }

async function startApp({ isForeground, permission = 'granted' }) {
  const app = await createTestStore({ profile: OPERATOR_PROFILE, permissions: { notifications: permission } })
  app.services.appState.setValue(isForeground)
  await runDueWork()
  return app
}

async function receiveTogether(services, senders) {
  services.inbox.failSubscriptions('unavailable')
  senders.forEach((sender, index) => {
    addInboxMessage(services, { sender, text: `text ${index + 1}`, receivedAt: Date.now() - HOUR_MS + index })
  })
  await jest.advanceTimersByTimeAsync(5000)
}

describe('in the foreground', () => {
  it('shows a banner and no notification', async () => {
    const { store, services } = await startApp({ isForeground: true })

    addInboxMessage(services)

    expect(selectMessageBanner(store.getState())).toMatchObject({ title: 'Q2DEF', body: 'hi' })
    expect(services.notifications.shownNotifications).toEqual([])
  })

  it('shows no banner for the open conversation', async () => {
    const { store, services } = await startApp({ isForeground: true })
    store.dispatch(openConversation('Q2DEF'))

    addInboxMessage(services)

    expect(selectMessageBanner(store.getState())).toBeNull()
  })
})

describe('in the background', () => {
  it('shows a notification whose press opens the conversation', async () => {
    const { store, services } = await startApp({ isForeground: false })
    addInboxMessage(services)

    services.notifications.pressNotification('messages:Q2DEF')

    expect(selectRequestedRoute(store.getState())).toEqual(CONVERSATION_ROUTE)
  })

  it.each([
    [['Q2DEF', 'Q2DEF'], { title: 'Q2DEF · 2 new messages', body: 'text 2' }],
    [['Q2DEF', 'Q3GHI', 'Q2DEF'], { title: '3 new messages', body: 'Q2DEF, Q3GHI' }]
  ])('shows one notification after catching up with %j', async (senders, expectedNotification) => {
    const { services } = await startApp({ isForeground: false })

    await receiveTogether(services, senders)

    expect(services.notifications.shownNotifications).toMatchObject([expectedNotification])
  })

  it('shows nothing without the permission', async () => {
    const { services } = await startApp({ isForeground: false, permission: 'blocked' })

    addInboxMessage(services)

    expect(services.notifications.shownNotifications).toEqual([])
  })

  it('removes the notification when its conversation is opened', async () => {
    const { store, services } = await startApp({ isForeground: false })
    addInboxMessage(services)

    store.dispatch(openConversation('Q2DEF'))

    expect(services.notifications.getDisplayedNotifications()).toEqual([])
  })
})

it.each([true, false])('shows no alert when the setting is off and isForeground is %s', async isForeground => {
  const { store, services } = await startApp({ isForeground })
  store.dispatch(updateSettings({ notifyMessages: false }))

  addInboxMessage(services)

  expect(selectMessageBanner(store.getState())).toBeNull()
  expect(services.notifications.shownNotifications).toEqual([])
})

it('opens the conversation whose notification started the app', async () => {
  const notifications = createFakeNotifications({ launchRoute: CONVERSATION_ROUTE })

  const { store } = await createTestStore({ services: { notifications } })

  expect(selectRequestedRoute(store.getState())).toEqual(CONVERSATION_ROUTE)
})
