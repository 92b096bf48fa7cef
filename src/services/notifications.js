export function createNotifications() {
  return {}
}
