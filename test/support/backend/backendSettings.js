/** Returns the `settings` of the backend that the global setup started. */
export function getBackendSettings() {
  return JSON.parse(process.env.WIDEPATH_BACKEND_SETTINGS)
}
