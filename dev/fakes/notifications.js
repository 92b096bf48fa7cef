export function createFakeNotifications() {
  return {}
}
