/** `launchRoute` is the route of a notification whose press started the app. */
export function createFakeNotifications({ launchRoute = null } = {}) {
  const displayedById = new Map()
  const shownNotifications = []
  const subscribers = new Set()

  return {
    async show(notification) {
      displayedById.set(notification.id, notification)
      shownNotifications.push(notification)
    },
    async cancel(id) {
      displayedById.delete(id)
    },
    subscribeToPresses(onPress) {
      subscribers.add(onPress)
      if (launchRoute) onPress(launchRoute)
      return () => subscribers.delete(onPress)
    },

    /** Every argument of `show`, in order. */
    shownNotifications,
    getDisplayedNotifications: () => [...displayedById.values()],
    pressNotification(id) {
      const { route } = displayedById.get(id)
      displayedById.delete(id)
      subscribers.forEach(onPress => onPress(route))
    }
  }
}
