import { createSerialQueue } from '@widepath/domain'

/**
 * Applies writes in the order of their calls, so that a killed app has stored a prefix of them.
 * A write is `{ key, value }`, where a null value removes the key. A failed write is retried with the next flush.
 */
export function createWriteQueue(storage, { isWritable, onWriteResult }) {
  const enqueueFlush = createSerialQueue()
  // The latest write of each key, until it is stored.
  const pendingWriteByKey = new Map()
  const queuedWrites = []
  const failedWrites = []

  const isLatestWrite = write => pendingWriteByKey.get(write.key) === write

  async function applyWrite(write) {
    const { key, value } = write
    try {
      await (value === null ? storage.removeItem(key) : storage.setItem(key, value))
      if (isLatestWrite(write)) pendingWriteByKey.delete(key)
    } catch {
      failedWrites.push(write)
    }
  }

  async function applyQueuedWrites() {
    const writes = [...failedWrites.splice(0).filter(isLatestWrite), ...queuedWrites.splice(0)]
    for (const write of writes) {
      if (isWritable(write.key)) await applyWrite(write)
    }
    onWriteResult({ hasFailed: failedWrites.length > 0 })
  }

  /** Resolves once every earlier write has been attempted. It never rejects. */
  const flushWrites = () => enqueueFlush(applyQueuedWrites)

  function enqueueWrite(key, value) {
    const write = { key, value }
    if (queuedWrites.at(-1)?.key === key) queuedWrites.pop()
    queuedWrites.push(write)
    pendingWriteByKey.set(key, write)
    return flushWrites()
  }

  return { enqueueWrite, flushWrites, pendingWriteByKey }
}
