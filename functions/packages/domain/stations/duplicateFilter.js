/** Copies of a packet differ in their path, and gateways may strip trailing spaces from the payload. */
export function getDuplicateKey({ senderId, destination, payload }) {
  return `${senderId}>${destination}:${payload.trimEnd()}`
}

/**
 * Detects a key that repeats within `windowMs` of its last accepted occurrence.
 * Keys are evicted a generation at a time, once they are older than the window and `minKeyCount` newer ones exist.
 * Once `maxKeyCount` newer ones exist, they are evicted at any age.
 */
export function createDuplicateFilter(windowMs, { minKeyCount = 0, maxKeyCount = Infinity } = {}) {
  let currentGeneration = new Map()
  let previousGeneration = new Map()
  let generationStartedAt = -Infinity

  function evictExpiredKeys(now) {
    const keyCountLimit = now - generationStartedAt < windowMs ? maxKeyCount : minKeyCount
    if (currentGeneration.size < keyCountLimit) return
    previousGeneration = currentGeneration
    currentGeneration = new Map()
    generationStartedAt = now
  }

  return {
    /** Returns false for a duplicate. Otherwise records the key and returns true. */
    acceptKey(key, receivedAt) {
      const acceptedAt = currentGeneration.get(key) ?? previousGeneration.get(key)
      if (acceptedAt !== undefined && receivedAt - acceptedAt < windowMs) return false
      evictExpiredKeys(receivedAt)
      currentGeneration.set(key, receivedAt)
      return true
    },

    /** Returns the retained `[key, acceptedAt]` pairs, oldest first. */
    exportEntries() {
      return [...previousGeneration, ...currentGeneration].sort((first, second) => first[1] - second[1])
    },

    importEntries(entries) {
      for (const [key, acceptedAt] of entries) currentGeneration.set(key, acceptedAt)
    }
  }
}
