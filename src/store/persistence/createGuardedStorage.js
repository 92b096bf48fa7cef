import { createWriteQueue } from './createWriteQueue'

export const STORAGE_FORMAT_VERSION = 1

/**
 * Wraps the storage service with two guarantees:
 * - A key that could not be read is never overwritten, so that default state cannot replace the user's data.
 * - Writes run in order and never reject. A failed write stays in memory and is retried with the next one.
 */
export function createGuardedStorage(storage, { onReadFailure, onWriteResult }) {
  const unreadableKeys = new Set()
  const { enqueueWrite, flushWrites, pendingWriteByKey } = createWriteQueue(storage, {
    isWritable: key => !unreadableKeys.has(key),
    onWriteResult
  })

  async function getItem(key) {
    return pendingWriteByKey.has(key) ? pendingWriteByKey.get(key).value : storage.getItem(key)
  }

  function removeItem(key) {
    unreadableKeys.delete(key)
    return enqueueWrite(key, null)
  }

  /** Resolves with the result of `readValue`, or with undefined after write-protecting `key` if it throws. */
  async function guardRead(key, readValue) {
    try {
      const value = await readValue()
      // The value of a pending write comes from memory, so it does not show that the stored one is readable again.
      if (!pendingWriteByKey.has(key)) unreadableKeys.delete(key)
      return value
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
    return enqueueWrite(key, JSON.stringify({ version: STORAGE_FORMAT_VERSION, data }))
  }

  async function listKeys(prefix) {
    await flushWrites()
    const keys = new Set([...(await storage.getAllKeys()), ...pendingWriteByKey.keys()])
    return [...keys].filter(key => key.startsWith(prefix) && pendingWriteByKey.get(key)?.value !== null)
  }

  /** Replaces each unreadable value with the value held back since, or removes it. */
  function discardUnreadableKeys() {
    for (const key of unreadableKeys) enqueueWrite(key, pendingWriteByKey.get(key)?.value ?? null)
    unreadableKeys.clear()
    return flushWrites()
  }

  return {
    getItem,
    setItem: enqueueWrite,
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
