import { STATION_EXPIRY_AGE_MS } from '@widepath/domain'

import { removeStaleStations } from './actions/evictionActions'
import { createBatchQueue } from './createBatchQueue'
import { parseFeedKey } from './feedKeys'
import { selectFeedKeys } from './feedSelectors'
import { receiveStations } from './stationCollection'
import { updateLoadStatuses } from './stationsSlice'
import { getServerNow } from '../connection'
import { subscribeWithBackoff, syncSubscriptions } from '../effects'

// Each batch copies the collection, reruns its selectors and redraws the map.
export const BATCH_INTERVAL_MS = 400

/** An update is `{ feedKey, stations, loadStatus, range }`; the last two are optional. */
const applyUpdates = updates => dispatch => {
  dispatch(receiveStations(updates.flatMap(update => update.stations)))

  const ranges = updates.map(update => update.range).filter(Boolean)
  if (ranges.length > 0) dispatch(removeStaleStations(ranges))

  const statusEntries = updates.filter(update => update.loadStatus).map(update => [update.feedKey, update.loadStatus])
  if (statusEntries.length > 0) dispatch(updateLoadStatuses(statusEntries))
}

/** Adds the range's complete membership, as `range`, to each snapshot that can make a stored position obsolete. */
function subscribeToRange(geohashPrefix, { getState, extra: { stationFeed } }, { onChange, onError }) {
  const sinceAt = getServerNow(getState()) - STATION_EXPIRY_AGE_MS
  const range = { geohashPrefix, sinceAt, stationIds: new Set() }
  let isReported = false

  function handleChange({ stations, removedIds, isFromCache }) {
    for (const station of stations) range.stationIds.add(station.id)
    for (const stationId of removedIds) range.stationIds.delete(stationId)
    const shouldReport = !isFromCache && (!isReported || removedIds.length > 0)
    isReported ||= shouldReport
    onChange({ stations, isFromCache, range: shouldReport ? range : null })
  }

  return stationFeed.subscribeToRange(geohashPrefix, { sinceAt }, { onChange: handleChange, onError })
}

function subscribeToFeedKey(feedKey, listenerApi, updateQueue) {
  const { kind, target } = parseFeedKey(feedKey)
  let isLoaded = false

  const subscribe = listener =>
    kind === 'range'
      ? subscribeToRange(target, listenerApi, listener)
      : listenerApi.extra.stationFeed.subscribeToStation(target, listener)

  const unsubscribe = subscribeWithBackoff(subscribe, {
    onChange({ stations, range, isFromCache }) {
      const isFirstResult = !isLoaded && !isFromCache
      isLoaded ||= isFirstResult
      updateQueue.addItem({ feedKey, stations, range, loadStatus: isFirstResult ? 'loaded' : null })
    },
    onError() {
      isLoaded = false
      updateQueue.addItem({ feedKey, stations: [], loadStatus: 'failed' })
    }
  })

  return () => {
    unsubscribe()
    updateQueue.flushItems()
    listenerApi.dispatch(updateLoadStatuses([[feedKey, null]]))
  }
}

export function registerFeedListeners(startListening) {
  let updateQueue
  syncSubscriptions(startListening, {
    selectKeys: selectFeedKeys,
    subscribe(feedKey, listenerApi) {
      updateQueue ??= createBatchQueue(BATCH_INTERVAL_MS, updates => listenerApi.dispatch(applyUpdates(updates)))
      // Ends the current interval, which would delay the new listener's first result.
      updateQueue.flushItems()
      return subscribeToFeedKey(feedKey, listenerApi, updateQueue)
    }
  })
}
