// Dropping a fraction at a time keeps the cost per packet constant.
const DROP_FRACTION = 0.01

/**
 * Entries with `isMessage` (messages and acks) are dequeued first and are never dropped.
 * Beyond `capacity` other entries, the oldest of those are dropped.
 */
export function createPacketQueue(capacity) {
  const messageEntries = []
  const otherEntries = []
  let droppedCount = 0

  return {
    addEntry(entry) {
      if (entry.isMessage) {
        messageEntries.push(entry)
        return
      }
      if (otherEntries.length >= capacity) {
        droppedCount += otherEntries.splice(0, Math.ceil(capacity * DROP_FRACTION)).length
      }
      otherEntries.push(entry)
    },

    takeEntries(maxCount) {
      const entries = messageEntries.splice(0, maxCount)
      return entries.concat(otherEntries.splice(0, maxCount - entries.length))
    },

    /** Returns the number of packets dropped since the previous call. */
    takeDroppedCount() {
      const count = droppedCount
      droppedCount = 0
      return count
    },

    getSize: () => messageEntries.length + otherEntries.length
  }
}
