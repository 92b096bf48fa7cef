export function createFakeCarHost() {
  return {}
}
