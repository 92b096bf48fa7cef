export function createCarHost() {
  return {}
}
