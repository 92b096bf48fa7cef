import { subscribeWhile } from '../effects'
import { checkPermissions } from '../permissions'
import { checkDeadlines } from '../runtime'
import { receiveFix, receiveLocationError, selectIsLocationActive } from './locationSlice'

function watchPosition({ dispatch, extra: { location } }) {
  return location.watchPosition({
    onFix(fix) {
      dispatch(receiveFix(fix))
      dispatch(checkDeadlines())
    },
    onError({ code }) {
      dispatch(receiveLocationError(code))
      if (code === 'permissionDenied') dispatch(checkPermissions())
    }
  })
}

export function registerLocationListeners(startListening) {
  subscribeWhile(startListening, { selectIsActive: selectIsLocationActive, subscribe: watchPosition })
}
