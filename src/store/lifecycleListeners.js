import { subscribeWhile } from './effects'
import { checkDeadlines, selectAreEffectsStarted, setIsForeground } from './runtime'

function subscribeToAppState({ dispatch, extra: { appState, flushStorage } }) {
  return appState.subscribe(isForeground => {
    dispatch(setIsForeground(isForeground))
    // Timers stop in the background: pending writes cannot wait for them, and deadlines can pass unnoticed.
    if (isForeground) dispatch(checkDeadlines())
    else flushStorage()
  })
}

export function registerLifecycleListeners(startListening) {
  subscribeWhile(startListening, { selectIsActive: selectAreEffectsStarted, subscribe: subscribeToAppState })
}
