import { createSimulatedError } from './createSimulatedError.js'

/** Delivers query results as Firestore does, over a connection that can be offline, unresponsive or failing. */
export function createSubscriptionRegistry() {
  const subscriptions = new Set()
  const connection = { isOffline: false, isResponding: true, errorCode: null }
  let pendingFetchCallbacks = []

  function notifyListener(subscription) {
    if (!subscriptions.has(subscription) || !connection.isResponding) return
    const { query, listener, result: previousResult, isFromCache: wasFromCache } = subscription
    if (connection.errorCode) {
      subscriptions.delete(subscription)
      listener.onError(createSimulatedError(connection.errorCode))
      return
    }

    const isFromCache = connection.isOffline
    const result = isFromCache ? (previousResult ?? []) : query.runQuery()
    if (isFromCache === wasFromCache && query.isEqual(result, previousResult)) return
    Object.assign(subscription, { result, isFromCache })
    const isLiveUpdate = wasFromCache === false && !isFromCache
    listener.onChange({ ...query.buildChange(result, previousResult, isLiveUpdate), isFromCache })
  }

  function notifyListeners() {
    Array.from(subscriptions).forEach(notifyListener)
  }

  function updateConnection(changes) {
    Object.assign(connection, changes)
    notifyListeners()
    if (!connection.isResponding) return
    pendingFetchCallbacks.forEach(resumeFetch => resumeFetch())
    pendingFetchCallbacks = []
  }

  return {
    notifyListeners,

    /** `query` is `{ runQuery, isEqual, buildChange }`; `runQuery` returns an array. */
    subscribe(query, listener) {
      const subscription = { query, listener }
      subscriptions.add(subscription)
      Promise.resolve(subscription).then(notifyListener)
      return () => {
        subscriptions.delete(subscription)
      }
    },

    async fetchResult(runQuery) {
      if (!connection.isResponding) await new Promise(resolve => pendingFetchCallbacks.push(resolve))
      if (connection.errorCode) throw createSimulatedError(connection.errorCode)
      if (connection.isOffline) throw createSimulatedError('unavailable')
      return runQuery()
    },

    /** While offline, listeners report `isFromCache` and fetches reject with the code `unavailable`. */
    setOffline: isOffline => updateConnection({ isOffline }),
    /** While not responding, listeners and fetches get neither a result nor an error. */
    setResponding: isResponding => updateConnection({ isResponding }),
    /** Ends every subscription, and rejects every fetch, with `errorCode` until it is set to null. */
    setErrorCode: errorCode => updateConnection({ errorCode }),
    getListenerCount: () => subscriptions.size
  }
}
