import { State } from 'react-native-ble-plx'

import { getAdapterStateError } from './bleErrors'

/**
 * Calls `onReady` once, when the adapter is powered on, and `onError` whenever it is unusable. On iOS a new manager
 * is in the state Unknown at first and refuses every operation. Returns the library's subscription.
 */
export function watchAdapterState(manager, { onReady, onError }) {
  let hasReportedReady = false

  return manager.onStateChange(state => {
    const error = getAdapterStateError(state)
    if (error) {
      onError(error)
    } else if (state === State.PoweredOn && !hasReportedReady) {
      hasReportedReady = true
      onReady()
    }
  }, true)
}
