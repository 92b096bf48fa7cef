export function createAuthFunctions() {
  return {}
}
