import { watchSelector } from '../effects'
import { selectIsCarConnected, selectIsForeground } from '../runtime'
import { checkPermissions } from './actions/permissionActions'

export function registerPermissionsListeners(startListening) {
  // No event reports a change made in the system settings.
  watchSelector(
    startListening,
    state => [selectIsForeground(state), selectIsCarConnected(state)],
    (_visibility, { dispatch }) => dispatch(checkPermissions())
  )
}
