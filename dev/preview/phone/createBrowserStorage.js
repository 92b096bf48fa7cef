const KEY_PREFIX = 'app:'

/** The `storage` service on localStorage, which it shares with Firebase Auth and the simulated phone. */
export function createBrowserStorage() {
  return {
    getItem: async key => localStorage.getItem(KEY_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
    removeItem: async key => localStorage.removeItem(KEY_PREFIX + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(KEY_PREFIX))
        .map(key => key.slice(KEY_PREFIX.length))
  }
}
