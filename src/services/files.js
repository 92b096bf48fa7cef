export function createFiles() {
  return {}
}
