export function createPush() {
  return {}
}
