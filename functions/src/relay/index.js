export function createRelayFunctions() {
  return {}
}
