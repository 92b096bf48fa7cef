import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit'
import { persistStore } from 'redux-persist'

import { DOMAINS } from './domains'
import { createGuardedStorage, persistSlice, reportWriteResult, setHasReadFailure } from './persistence'
import { reportError, startEffects } from './runtime'

function createReducers(storage) {
  const entries = DOMAINS.map(({ slice, persistOptions }) => [
    slice.name,
    persistOptions ? persistSlice(slice, persistOptions, storage) : slice.reducer
  ])
  return Object.fromEntries(entries)
}

function createErrorHandler(dispatch) {
  // A listener predicate that throws would throw again on the reportError action itself.
  let isReporting = false
  return error => {
    if (isReporting) return
    isReporting = true
    console.error(error)
    dispatch(reportError(error))
    isReporting = false
  }
}

/**
 * Creates the store, rehydrates it and then starts its effects, all without a React tree.
 * Thunks and listeners receive `services` as their extra argument. `whenStarted` resolves once the effects run.
 */
export function createStore(services) {
  const storage = createGuardedStorage(services.storage, {
    onReadFailure: () => store.dispatch(setHasReadFailure(true)),
    onWriteResult: result => store.dispatch(reportWriteResult(result))
  })
  const flushStorage = () => persistor.flush().then(storage.flushWrites)
  const extra = { ...services, storage, flushStorage }

  const listenerMiddleware = createListenerMiddleware({
    extra,
    onError: createErrorHandler(action => store.dispatch(action))
  })
  DOMAINS.forEach(domain => domain.registerListeners?.(listenerMiddleware.startListening))

  const store = configureStore({
    reducer: createReducers(storage),
    // The development checks traverse the whole state on every action, which is too slow with thousands of stations.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false
      }).prepend(listenerMiddleware.middleware),
    devTools: false
  })

  let persistor
  const whenStarted = new Promise(resolve => {
    persistor = persistStore(store, null, resolve)
  }).then(() => store.dispatch(startEffects()))

  return { store, whenStarted }
}
