import { Platform } from 'react-native'
import notifee, { AndroidImportance, AndroidStyle, EventType } from 'react-native-notify-kit'

const HTML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' }

// On Android the library parses titles and bodies as HTML.
function escapeText(text) {
  return Platform.OS === 'android' ? text.replace(/[&<>]/g, character => HTML_ENTITIES[character]) : text
}

/** Displays or replaces the notification `id`. `channel` is the `{ id, name }` of its category in Android's settings. */
async function show({ id, title, body, route, channel }) {
  await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH, sound: 'default' })
  // The library refuses an expandable style without text.
  const style = body ? { type: AndroidStyle.BIGTEXT, text: escapeText(body) } : undefined
  await notifee.displayNotification({
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { route: JSON.stringify(route) },
    android: { channelId: channel.id, smallIcon: 'ic_notification', showTimestamp: true, style },
    ios: { sound: 'default', threadId: channel.id }
  })
}

/** Local notifications. `subscribeToPresses` reports the `route` of each pressed one, also if it started the app. */
export function createNotifications() {
  const subscribers = new Set()

  function reportPress(notification) {
    const routeJson = notification?.data?.route
    if (routeJson) subscribers.forEach(onPress => onPress(JSON.parse(routeJson)))
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) reportPress(detail.notification)
  }

  // Android runs this handler as a headless task, so it has to exist as soon as the bundle has loaded.
  notifee.onBackgroundEvent(handleEvent)

  return {
    show,
    cancel: id => notifee.cancelDisplayedNotification(id),
    subscribeToPresses(onPress) {
      subscribers.add(onPress)
      const unsubscribe = notifee.onForegroundEvent(handleEvent)
      // iOS holds the press that started the app, and delivers it as an event to the first listener.
      if (Platform.OS === 'android') notifee.getInitialNotification().then(launch => reportPress(launch?.notification))
      return () => {
        subscribers.delete(onPress)
        unsubscribe()
      }
    }
  }
}
