export const STORAGE_FORMAT_VERSION = 1

/**
 * Wraps the storage service with two guarantees:
 * - A key that could not be read is never overwritten, so that default state cannot replace the user's data.
 * - Writes run in order and never reject. A failed write stays in memory and is retried with the next one.
 */
export function createGuardedStorage(storage, { onReadFailure, onWriteResult }) {
  const unreadableKeys = new Set()
  const pendingValueByKey = new Map()
  let writeQueue = Promise.resolve()

  async function writePendingValues() {
    let hasFailed = false
    for (const [key, value] of [...pendingValueByKey]) {
      if (unreadableKeys.has(key)) continue
      try {
        await (value === null ? storage.removeItem(key) : storage.setItem(key, value))
        if (pendingValueByKey.get(key) === value) pendingValueByKey.delete(key)
      } catch {
        hasFailed = true
      }
    }
    onWriteResult({ hasFailed })
  }

  function flushWrites() {
    writeQueue = writeQueue.then(writePendingValues)
    return writeQueue
  }

  async function getItem(key) {
    return pendingValueByKey.has(key) ? pendingValueByKey.get(key) : storage.getItem(key)
  }

  function setItem(key, value) {
    pendingValueByKey.set(key, value)
    return flushWrites()
  }

  function removeItem(key) {
    unreadableKeys.delete(key)
    return setItem(key, null)
  }

  /** Resolves with the result of `readValue`, or with undefined after write-protecting `key` if it throws. */
  async function guardRead(key, readValue) {
    try {
      return await readValue()
    } catch {
      unreadableKeys.add(key)
      onReadFailure(key)
      return undefined
    }
  }

  /** Resolves with the data stored by `writeRecord`: null if `key` is absent, undefined if it is unreadable. */
  function readRecord(key) {
    return guardRead(key, async () => {
      const json = await getItem(key)
      if (json === null) return null
      const { version, data } = JSON.parse(json)
      assertFormatVersion(version)
      return data
    })
  }

  function writeRecord(key, data) {
    return setItem(key, JSON.stringify({ version: STORAGE_FORMAT_VERSION, data }))
  }

  async function listKeys(prefix) {
    await writeQueue
    const keys = new Set([...(await storage.getAllKeys()), ...pendingValueByKey.keys()])
    return [...keys].filter(key => key.startsWith(prefix) && pendingValueByKey.get(key) !== null)
  }

  /** Replaces each unreadable value with the value held back since, or removes it. */
  function discardUnreadableKeys() {
    for (const key of unreadableKeys) pendingValueByKey.set(key, pendingValueByKey.get(key) ?? null)
    unreadableKeys.clear()
    return flushWrites()
  }

  return {
    getItem,
    setItem,
    removeItem,
    guardRead,
    readRecord,
    writeRecord,
    listKeys,
    flushWrites,
    discardUnreadableKeys
  }
}

export function assertFormatVersion(version) {
  if (version !== STORAGE_FORMAT_VERSION) {
    throw new RangeError(`version must be ${STORAGE_FORMAT_VERSION}, received ${version}`)
  }
}
