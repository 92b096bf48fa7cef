/** A request for a requestable permission results in `promptResult`. `setStatus` simulates the system settings. */
export function createFakePermissions(initialStatusByName = {}) {
  const statusByName = { ...initialStatusByName }
  const getStatus = name => statusByName[name] ?? 'requestable'
  const permissions = {
    promptResult: 'granted',
    settingsOpenCount: 0,
    async check(name) {
      return getStatus(name)
    },
    async request(name) {
      if (getStatus(name) === 'requestable') statusByName[name] = permissions.promptResult
      return getStatus(name)
    },
    async openSettings() {
      permissions.settingsOpenCount += 1
    },
    setStatus(name, status) {
      statusByName[name] = status
    }
  }
  return permissions
}
