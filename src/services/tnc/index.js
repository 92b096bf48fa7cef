export function createTncTransports() {
  return {}
}
