export function createOutboxFunctions() {
  return {}
}
export function applyAcks() {
  return {}
}
