export function createFakePush() {
  return {}
}
