export function StationScreen() {
  return null
}
