import debounce from 'debounce'

import { MAX_SEARCH_RESULT_COUNT, selectSearchPrefixes } from './searchSelectors'
import { setRequestStatus } from './searchSlice'
import { selectIsOffline } from '../connection'
import { watchSelector } from '../effects'
import { stopEffects } from '../runtime'
import { receiveStations } from '../stations'

const DEBOUNCE_DELAY_MS = 300

const selectRequest = state => ({
  prefixes: selectSearchPrefixes(state),
  isOffline: selectIsOffline(state),
  retryCount: state.search.retryCount
})

export function registerSearchListeners(startListening) {
  let latestRequest = null

  async function sendRequest(request, { dispatch, extra: { stationFeed } }) {
    const searchPrefix = prefix => stationFeed.searchStations({ prefix, limit: MAX_SEARCH_RESULT_COUNT })
    const results = await Promise.all(request.prefixes.map(searchPrefix)).catch(() => null)
    if (request !== latestRequest) return
    if (results) dispatch(receiveStations(results.flat()))
    dispatch(setRequestStatus(results ? 'loaded' : 'failed'))
  }

  const scheduleRequest = debounce(sendRequest, DEBOUNCE_DELAY_MS)

  watchSelector(startListening, selectRequest, (request, listenerApi) => {
    latestRequest = request
    scheduleRequest.clear()
    if (request.prefixes.length === 0 || request.isOffline) return
    listenerApi.dispatch(setRequestStatus('loading'))
    scheduleRequest(request, listenerApi)
  })
  startListening({ actionCreator: stopEffects, effect: () => scheduleRequest.clear() })
}
