const KEY_PREFIX = 'messages:'

export function writeChunk(storage, chunkIndex, messages) {
  return storage.writeRecord(KEY_PREFIX + chunkIndex, messages)
}

/** Resolves with the stored chunks by index. The last one is writable; an absent or unreadable one is empty. */
export async function readChunks(storage) {
  const keys = await storage.listKeys(KEY_PREFIX)
  const lastIndex = Math.max(0, ...keys.map(key => Number(key.slice(KEY_PREFIX.length))))
  const reads = Array.from({ length: lastIndex + 1 }, (_, chunkIndex) => storage.readRecord(KEY_PREFIX + chunkIndex))
  const records = await Promise.all(reads)

  const chunks = records.map(messages => messages ?? [])
  const isLastChunkUnreadable = records[lastIndex] === undefined
  return isLastChunkUnreadable ? [...chunks, []] : chunks
}
