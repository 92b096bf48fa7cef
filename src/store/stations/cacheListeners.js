import { shallowEqual } from 'react-redux'

import { buildCacheRecords, CACHE_KEY_PREFIX } from './cacheRecords'
import { receiveStations } from './stationCollection'
import { setCacheDueAt } from './stationsSlice'
import { scheduleDeadline, watchSelector } from '../effects'
import { selectFollowedIds } from '../follows'
import { selectIsForeground, startEffects } from '../runtime'

const SAVE_DELAY_MS = 30_000

const selectCacheDueAt = state => state.stations.feed.cacheDueAt
const selectCacheInputs = state => [state.stations.stationById, selectFollowedIds(state)]

export function registerCacheListeners(startListening) {
  // Null until the cache has been read: an earlier save would replace it with a nearly empty one.
  let storedRecords = null

  async function loadCache({ dispatch, extra: { storage } }) {
    const keys = await storage.listKeys(CACHE_KEY_PREFIX)
    const entries = await Promise.all(keys.map(async key => [key, (await storage.readRecord(key)) ?? []]))
    dispatch(receiveStations(entries.flatMap(([, stations]) => stations)))
    storedRecords = new Map(entries)
  }

  function saveCache({ dispatch, getState, extra: { storage } }) {
    dispatch(setCacheDueAt(storedRecords ? null : Date.now() + SAVE_DELAY_MS))
    if (!storedRecords) return

    const records = buildCacheRecords(getState())
    for (const [key, stations] of records) {
      if (!shallowEqual(stations, storedRecords.get(key))) storage.writeRecord(key, stations)
    }
    for (const key of storedRecords.keys()) {
      if (!records.has(key)) storage.removeItem(key)
    }
    storedRecords = records
  }

  startListening({ actionCreator: startEffects, effect: (_action, listenerApi) => loadCache(listenerApi) })
  scheduleDeadline(startListening, { selectDeadlineAt: selectCacheDueAt, onDeadline: saveCache })
  watchSelector(startListening, selectCacheInputs, (_inputs, { dispatch, getState }) => {
    if (selectCacheDueAt(getState()) === null) dispatch(setCacheDueAt(Date.now() + SAVE_DELAY_MS))
  })
  watchSelector(startListening, selectIsForeground, (isForeground, listenerApi) => {
    if (!isForeground) saveCache(listenerApi)
  })
}
