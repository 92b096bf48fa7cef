import { stopEffects } from '../runtime'
import { watchSelector } from './watchSelector'

/**
 * Keeps one subscription open for each string that `selectKeys` returns.
 * `subscribe(key, listenerApi)` returns the function that ends that subscription.
 */
export function syncSubscriptions(startListening, { selectKeys, subscribe }) {
  const unsubscribeByKey = new Map()
  let pendingKeys = null
  let isSyncing = false

  function applyKeys(keys, listenerApi) {
    for (const [key, unsubscribe] of unsubscribeByKey) {
      if (keys.has(key)) continue
      unsubscribeByKey.delete(key)
      unsubscribe()
    }
    for (const key of keys) {
      if (!unsubscribeByKey.has(key)) unsubscribeByKey.set(key, subscribe(key, listenerApi))
    }
  }

  // `subscribe` can dispatch an action that changes the keys, so a re-entrant call is deferred to the outer one.
  function syncKeys(keys, listenerApi) {
    pendingKeys = keys
    if (isSyncing) return
    isSyncing = true
    try {
      while (pendingKeys) {
        const nextKeys = new Set(pendingKeys)
        pendingKeys = null
        applyKeys(nextKeys, listenerApi)
      }
    } finally {
      isSyncing = false
    }
  }

  watchSelector(startListening, selectKeys, syncKeys)
  startListening({ actionCreator: stopEffects, effect: (_action, listenerApi) => syncKeys([], listenerApi) })
}

/** Keeps one subscription open while `selectIsActive` is true. `subscribe(listenerApi)` returns its unsubscribe. */
export function subscribeWhile(startListening, { selectIsActive, subscribe }) {
  syncSubscriptions(startListening, {
    selectKeys: state => (selectIsActive(state) ? ['active'] : []),
    subscribe: (_key, listenerApi) => subscribe(listenerApi)
  })
}
