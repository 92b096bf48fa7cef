export function createFakeErrorSource() {
  const subscribers = new Set()

  function emitEvent(event) {
    return Promise.all([...subscribers].map(onError => onError(event)))
  }

  return {
    subscribe(onError) {
      subscribers.add(onError)
      return () => subscribers.delete(onError)
    },

    /** Resolves at the moment when a phone would terminate the process. */
    emitFatalError: error => emitEvent({ error, origin: 'uncaughtError', isFatal: true }),
    emitUnhandledRejection: error => emitEvent({ error, origin: 'unhandledRejection', isFatal: false })
  }
}
