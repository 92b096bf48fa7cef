import { MINUTE_MS } from '@widepath/domain'

import { evictSurplusStations } from './actions/evictionActions'
import { setAgesCheckedAt } from './stationsSlice'
import { subscribeWhile } from '../effects'
import { selectHasVisibleScreen } from '../runtime'

function startRetentionTimer({ dispatch }) {
  dispatch(setAgesCheckedAt(Date.now()))
  const timerId = setInterval(() => {
    dispatch(setAgesCheckedAt(Date.now()))
    dispatch(evictSurplusStations())
  }, MINUTE_MS)
  return () => clearInterval(timerId)
}

export function registerRetentionListeners(startListening) {
  subscribeWhile(startListening, { selectIsActive: selectHasVisibleScreen, subscribe: startRetentionTimer })
}
