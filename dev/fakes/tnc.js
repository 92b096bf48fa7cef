export function createFakeTncTransports() {
  return {}
}
