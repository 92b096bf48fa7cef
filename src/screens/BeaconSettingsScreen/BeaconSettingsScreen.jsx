export function BeaconSettingsScreen() {
  return null
}
