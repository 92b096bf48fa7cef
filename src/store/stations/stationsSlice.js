import { combineReducers, createSlice } from '@reduxjs/toolkit'

import { reduceStationCollection } from './stationCollection'

const feedSlice = createSlice({
  name: 'stations',
  initialState: {
    // An id occurs once for each consumer that holds it.
    acquiredIds: [],
    nearbyConsumerCount: 0,
    mapArea: { center: null, bounds: null },
    loadStatusByKey: {},
    isPaused: false,
    agesCheckedAt: 0,
    cacheDueAt: null
  },
  reducers: {
    acquireStation(state, { payload: stationId }) {
      state.acquiredIds.push(stationId)
    },
    releaseStation(state, { payload: stationId }) {
      const index = state.acquiredIds.indexOf(stationId)
      if (index >= 0) state.acquiredIds.splice(index, 1)
    },
    acquireNearby(state) {
      state.nearbyConsumerCount += 1
    },
    releaseNearby(state) {
      state.nearbyConsumerCount -= 1
    },
    /** Stations within `bounds` are kept live, unless it is null. The offline cache prefers those near `center`. */
    setMapArea(state, { payload: { center, bounds } }) {
      state.mapArea = { center, bounds }
    },
    /** Applies `[feedKey, loadStatus]` pairs. A status of null removes the key. */
    updateLoadStatuses(state, { payload: entries }) {
      for (const [feedKey, loadStatus] of entries) {
        if (loadStatus) state.loadStatusByKey[feedKey] = loadStatus
        else delete state.loadStatusByKey[feedKey]
      }
    },
    setIsFeedPaused(state, { payload: isPaused }) {
      state.isPaused = isPaused
    },
    setAgesCheckedAt(state, { payload: agesCheckedAt }) {
      state.agesCheckedAt = agesCheckedAt
    },
    setCacheDueAt(state, { payload: cacheDueAt }) {
      state.cacheDueAt = cacheDueAt
    }
  }
})

export const stationsSlice = {
  name: 'stations',
  reducer: combineReducers({ collection: reduceStationCollection, feed: feedSlice.reducer })
}

export const {
  acquireStation,
  releaseStation,
  acquireNearby,
  releaseNearby,
  setMapArea,
  updateLoadStatuses,
  setAgesCheckedAt,
  setCacheDueAt
} = feedSlice.actions

/** Reopens every station listener now, without waiting for its backoff delay. */
export const retryFeed = () => dispatch => {
  dispatch(feedSlice.actions.setIsFeedPaused(true))
  dispatch(feedSlice.actions.setIsFeedPaused(false))
}
