import { shallowEqual } from 'react-redux'

import { buildCacheRecords, CACHE_KEY_PREFIX } from './cacheRecords'
import { receiveStations } from './stationCollection'
import { setCacheDueAt } from './stationsSlice'
import { scheduleDeadline, watchSelector } from '../effects'
import { selectFollowedIds } from '../follows'
import { setIsForeground, startEffects } from '../runtime'

const SAVE_DELAY_MS = 30_000

const selectCacheDueAt = state => state.stations.feed.cacheDueAt
const selectCacheInputs = state => [state.stations.collection, selectFollowedIds(state)]

export function registerCacheListeners(startListening) {
  let storedRecords
  let storageQueue

  async function loadCache({ dispatch, extra: { storage } }) {
    const keys = await storage.listKeys(CACHE_KEY_PREFIX)
    const entries = await Promise.all(keys.map(async key => [key, (await storage.readRecord(key)) ?? []]))
    dispatch(receiveStations(entries.flatMap(([, stations]) => stations)))
    storedRecords = new Map(entries)
  }

  // Awaiting each record keeps the serialization of the whole cache out of a single task.
  async function writeChangedRecords({ getState, extra: { storage } }) {
    const records = buildCacheRecords(getState())
    for (const [key, stations] of records) {
      if (!shallowEqual(stations, storedRecords.get(key))) await storage.writeRecord(key, stations)
    }
    for (const key of storedRecords.keys()) {
      if (!records.has(key)) await storage.removeItem(key)
    }
    storedRecords = records
  }

  // The queue starts with the read, because an earlier save would replace the cache with a nearly empty one.
  function getStorageQueue(listenerApi) {
    storageQueue ??= loadCache(listenerApi)
    return storageQueue
  }

  function saveCache(listenerApi) {
    listenerApi.dispatch(setCacheDueAt(null))
    storageQueue = getStorageQueue(listenerApi).then(() => writeChangedRecords(listenerApi))
    return storageQueue
  }

  startListening({ actionCreator: startEffects, effect: (_action, listenerApi) => getStorageQueue(listenerApi) })
  scheduleDeadline(startListening, { selectDeadlineAt: selectCacheDueAt, onDeadline: saveCache })
  watchSelector(startListening, selectCacheInputs, (_inputs, { dispatch, getState }) => {
    if (selectCacheDueAt(getState()) === null) dispatch(setCacheDueAt(Date.now() + SAVE_DELAY_MS))
  })
  startListening({
    predicate: action => setIsForeground.match(action) && !action.payload,
    effect: (_action, listenerApi) => saveCache(listenerApi)
  })
}
