export function PrivacyZoneScreen() {
  return null
}
