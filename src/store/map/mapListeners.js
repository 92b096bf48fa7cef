import { createSelector } from '@reduxjs/toolkit'

import { registerFirstViewListeners } from './firstViewListeners'
import { selectIsClustered, selectViewportCellKeys } from './mapSelectors'
import {
  deactivateMap,
  receiveCells,
  selectHighlightedStationId,
  selectMapFilter,
  selectViewport,
  setHasCellFailure
} from './mapSlice'
import { expandBounds } from '../../tools/bounds'
import { scheduleDeadline, subscribeWithBackoff, syncSubscriptions, watchSelector } from '../effects'
import { acquireStation, releaseStation, selectIsFeedActive, setMapArea } from '../stations'

const VIEWPORT_MARGIN_KM = 50

// Followed stations have their own listeners, so that filter reads nothing by area.
const selectIsAreaNeeded = state => state.map.isActive && selectMapFilter(state) !== 'followed'

const selectMapArea = createSelector(
  [selectViewport, state => selectIsAreaNeeded(state) && !selectIsClustered(state)],
  ({ center, bounds }, isLive) => ({ center, bounds: isLive ? expandBounds(bounds, VIEWPORT_MARGIN_KM) : null })
)

function selectLiveCellKeys(state) {
  const isLive = selectIsFeedActive(state) && selectIsAreaNeeded(state) && selectIsClustered(state)
  return isLive ? selectViewportCellKeys(state) : []
}

function selectLiveStationIds(state) {
  const stationId = selectHighlightedStationId(state)
  return state.map.isActive && stationId !== null ? [stationId] : []
}

function subscribeToCells(queryKey, { dispatch, extra: { stationFeed } }) {
  const unsubscribe = subscribeWithBackoff(listener => stationFeed.subscribeToCells(queryKey, listener), {
    onChange({ cells, isFromCache }) {
      if (!isFromCache) dispatch(receiveCells({ queryKey, cells }))
    },
    onError: () => dispatch(setHasCellFailure({ queryKey, hasFailed: true }))
  })
  return () => {
    unsubscribe()
    dispatch(setHasCellFailure({ queryKey, hasFailed: false }))
  }
}

function subscribeToStation(stationId, { dispatch }) {
  dispatch(acquireStation(stationId))
  return () => dispatch(releaseStation(stationId))
}

export function registerMapListeners(startListening) {
  watchSelector(startListening, selectMapArea, (mapArea, { dispatch }) => dispatch(setMapArea(mapArea)))
  syncSubscriptions(startListening, { selectKeys: selectLiveCellKeys, subscribe: subscribeToCells })
  syncSubscriptions(startListening, { selectKeys: selectLiveStationIds, subscribe: subscribeToStation })
  scheduleDeadline(startListening, {
    selectDeadlineAt: state => state.map.deactivateAt,
    onDeadline: ({ dispatch }) => dispatch(deactivateMap())
  })
  registerFirstViewListeners(startListening)
}
