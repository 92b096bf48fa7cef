import { createFakeNotifications } from '../../dev/fakes/notifications'

const ROUTE = { name: 'Conversation', params: { peer: 'Q2DEF' } }
const NOTIFICATION = { id: 'n1', title: 'Q2DEF', body: 'hi', route: ROUTE, channel: { id: 'inbox', name: 'Inbox' } }
const LAUNCH_NOTIFICATION = { id: 'n0', data: { route: JSON.stringify(ROUTE) } }

const EVENT_TYPES = { dismissed: 0, press: 1 }
const FOREGROUND_EVENT_NAME = 'app.notifee.notification-event'
const BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background'

/** Runs the library's own JavaScript, validators included, on a mock of its native module. */
function setUpAdapter(platform, { launchNotification = null } = {}) {
  const displayedById = new Map()
  const nativeModule = {
    addListener() {},
    removeListeners() {},
    getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
    createChannel: jest.fn(async () => {}),
    displayNotification: async notification => displayedById.set(notification.id, notification),
    cancelDisplayedNotification: async id => displayedById.delete(id),
    cancelAllNotificationsWithIds: async ([id]) => displayedById.delete(id),
    getInitialNotification: async () => launchNotification && { notification: launchNotification }
  }

  // The library reads the platform when it loads.
  jest.resetModules()
  const { DeviceEventEmitter, NativeModules, Platform } = require('react-native')
  Platform.OS = platform
  NativeModules.NotifeeApiModule = nativeModule
  const notifications = require('../../src/services/notifications').createNotifications()

  const emitEvent = (eventName, type, id) =>
    DeviceEventEmitter.emit(eventName, { type, detail: { notification: displayedById.get(id) } })
  const driver = {
    getDisplayedNotifications: () => [...displayedById.values()],
    pressNotification: id => emitEvent(FOREGROUND_EVENT_NAME, EVENT_TYPES.press, id)
  }
  return { notifications, driver, nativeModule, emitEvent }
}

function setUpFake() {
  const notifications = createFakeNotifications()
  return { notifications, driver: notifications }
}

describe.each([
  ['Android adapter', () => setUpAdapter('android')],
  ['iOS adapter', () => setUpAdapter('ios')],
  ['fake', setUpFake]
])('notifications contract: %s', (_name, setUp) => {
  it.each(['hi', ''])('displays a notification with the body %j', async body => {
    const { notifications, driver } = setUp()

    await notifications.show({ ...NOTIFICATION, body })

    expect(driver.getDisplayedNotifications()).toMatchObject([{ id: 'n1', title: 'Q2DEF', body }])
  })

  it('replaces the notification with the same id', async () => {
    const { notifications, driver } = setUp()
    await notifications.show(NOTIFICATION)

    await notifications.show({ ...NOTIFICATION, body: 'again' })

    expect(driver.getDisplayedNotifications()).toMatchObject([{ body: 'again' }])
  })

  it('cancels a notification', async () => {
    const { notifications, driver } = setUp()
    await notifications.show(NOTIFICATION)

    await notifications.cancel('n1')

    expect(driver.getDisplayedNotifications()).toEqual([])
  })

  it('reports the route of a pressed notification', async () => {
    const { notifications, driver } = setUp()
    const onPress = jest.fn()
    notifications.subscribeToPresses(onPress)
    await notifications.show(NOTIFICATION)

    driver.pressNotification('n1')

    expect(onPress.mock.calls).toEqual([[ROUTE]])
  })

  it('reports nothing after unsubscribing', async () => {
    const { notifications, driver } = setUp()
    const onPress = jest.fn()
    const unsubscribe = notifications.subscribeToPresses(onPress)
    await notifications.show(NOTIFICATION)

    unsubscribe()
    driver.pressNotification('n1')

    expect(onPress).not.toHaveBeenCalled()
  })
})

describe('notifications adapter', () => {
  it("uses a high-importance channel and the app's small icon on Android", async () => {
    const { notifications, driver, nativeModule } = setUpAdapter('android')

    await notifications.show(NOTIFICATION)

    expect(nativeModule.createChannel.mock.calls).toMatchObject([[{ id: 'inbox', name: 'Inbox', importance: 4 }]])
    expect(driver.getDisplayedNotifications()[0].android).toMatchObject({
      channelId: 'inbox',
      smallIcon: 'ic_notification',
      pressAction: { launchActivity: 'default' }
    })
  })

  it.each([
    ['android', '&lt;b&gt;QRT &amp; 73'],
    ['ios', '<b>QRT & 73']
  ])('keeps markup as text on %s', async (platform, expectedBody) => {
    const { notifications, driver } = setUpAdapter(platform)

    await notifications.show({ ...NOTIFICATION, body: '<b>QRT & 73' })

    expect(driver.getDisplayedNotifications()[0].body).toBe(expectedBody)
  })

  it('reports the press that started the app on Android', async () => {
    const { notifications } = setUpAdapter('android', { launchNotification: LAUNCH_NOTIFICATION })

    const route = await new Promise(notifications.subscribeToPresses)

    expect(route).toEqual(ROUTE)
  })

  it.each([
    ['press', [[ROUTE]]],
    ['dismissed', []]
  ])('reports the background event %s on iOS as %j', async (eventType, expectedCalls) => {
    const { notifications, emitEvent } = setUpAdapter('ios')
    const onPress = jest.fn()
    notifications.subscribeToPresses(onPress)
    await notifications.show(NOTIFICATION)

    emitEvent(BACKGROUND_EVENT_NAME, EVENT_TYPES[eventType], 'n1')

    expect(onPress.mock.calls).toEqual(expectedCalls)
  })
})
