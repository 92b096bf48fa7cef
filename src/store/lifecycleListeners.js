import { subscribeWhile } from './effects'
import { checkDeadlines, selectAreEffectsStarted, selectIsForeground, setIsForeground } from './runtime'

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
  // The car screen changes settings while the phone is in the background.
  startListening({
    predicate: (action, state) => checkDeadlines.match(action) && !selectIsForeground(state),
    effect: (_action, { extra: { flushStorage } }) => flushStorage()
  })
}
