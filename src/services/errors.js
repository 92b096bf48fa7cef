import { SECOND_MS } from '@widepath/domain'

const FATAL_ERROR_TIMEOUT_MS = 2 * SECOND_MS

function waitForSettlement(promise, timeoutMs) {
  return new Promise(resolve => {
    setTimeout(resolve, timeoutMs)
    promise.then(resolve)
  })
}

/** Creates the source of errors that no code handled. React Native still logs or terminates as it does by default. */
export function createErrorSource() {
  const { ErrorUtils, HermesInternal } = globalThis

  function trackRejections(onRejection) {
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_rejectionId, error) => onRejection(error)
    })
  }

  /** Calls `onError({ error, origin, isFatal })`, and delays a fatal termination until its promise settles. */
  function subscribe(onError) {
    const defaultHandler = ErrorUtils.getGlobalHandler()

    async function notifySubscriber(event) {
      try {
        await onError(event)
      } catch (subscriberError) {
        // Left unhandled, this rejection would be reported to the same subscriber indefinitely.
        defaultHandler(subscriberError, false)
      }
    }

    ErrorUtils.setGlobalHandler(async (error, isFatal) => {
      const notification = notifySubscriber({ error, origin: 'uncaughtError', isFatal })
      if (isFatal) await waitForSettlement(notification, FATAL_ERROR_TIMEOUT_MS)
      defaultHandler(error, isFatal)
    })
    trackRejections(error => {
      notifySubscriber({ error, origin: 'unhandledRejection', isFatal: false })
      defaultHandler(error, false)
    })

    return function unsubscribe() {
      ErrorUtils.setGlobalHandler(defaultHandler)
      trackRejections(error => defaultHandler(error, false))
    }
  }

  return { subscribe }
}
