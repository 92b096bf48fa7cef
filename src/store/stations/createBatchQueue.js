/**
 * Collects items and passes them to `onBatch` at most once every `intervalMs`.
 * After an idle interval, the next items are delivered as soon as the current task ends.
 */
export function createBatchQueue(intervalMs, onBatch) {
  let items = []
  let timerId = null

  function deliverItems() {
    const batch = items
    items = []
    if (batch.length > 0) onBatch(batch)
  }

  function handleTimeout() {
    timerId = items.length > 0 ? setTimeout(handleTimeout, intervalMs) : null
    deliverItems()
  }

  return {
    addItem(item) {
      items.push(item)
      timerId ??= setTimeout(handleTimeout, 0)
    },

    flushItems() {
      clearTimeout(timerId)
      timerId = null
      deliverItems()
    }
  }
}
