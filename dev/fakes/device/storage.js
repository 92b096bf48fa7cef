/** `valueByKey` is the stored data. Reads and writes reject while `isReadFailing` and `isWriteFailing` are set. */
export function createFakeStorage(initialEntries = []) {
  const storage = {
    valueByKey: new Map(initialEntries),
    isReadFailing: false,
    isWriteFailing: false,
    async getItem(key) {
      if (storage.isReadFailing) throw new Error(`Simulated read failure for key ${key}`)
      return storage.valueByKey.get(key) ?? null
    },
    async setItem(key, value) {
      if (storage.isWriteFailing) throw new Error(`Simulated write failure for key ${key}`)
      storage.valueByKey.set(key, value)
    },
    async removeItem(key) {
      storage.valueByKey.delete(key)
    },
    async getAllKeys() {
      return [...storage.valueByKey.keys()]
    }
  }
  return storage
}
