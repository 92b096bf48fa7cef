import { createSelector } from '@reduxjs/toolkit'

import { selectClusterPoints, selectFilteredStations, selectIsClustered, selectViewportCellKeys } from './mapSelectors'
import { selectMapFilter, selectViewport } from './mapSlice'
import { containsPosition } from '../../tools/bounds'
import { selectIsOffline } from '../connection'
import { selectFollowedIds } from '../follows'
import { selectMapAreaLoadStatus } from '../stations'

function selectLoadStatus(state) {
  if (!selectIsClustered(state)) return selectMapAreaLoadStatus(state)
  if (state.map.failedCellKeys.length > 0) return 'failed'
  return selectViewportCellKeys(state).every(key => key in state.map.cellsByKey) ? 'loaded' : 'loading'
}

const selectIsViewportEmpty = createSelector(
  [state => (selectIsClustered(state) ? selectClusterPoints(state) : selectFilteredStations(state)), selectViewport],
  (positions, { bounds }) => !positions.some(position => containsPosition(bounds, position))
)

/** 'ready', 'loading', 'failed', 'empty', 'offlineEmpty' or 'noFollows'. */
export function selectMapStatus(state) {
  if (!state.map.isActive) return 'loading'
  const isEmpty = selectIsViewportEmpty(state)
  if (selectMapFilter(state) === 'followed') {
    if (selectFollowedIds(state).length === 0) return 'noFollows'
    return isEmpty ? 'empty' : 'ready'
  }
  if (selectIsOffline(state)) return isEmpty ? 'offlineEmpty' : 'ready'

  const loadStatus = selectLoadStatus(state)
  if (loadStatus !== 'loaded') return loadStatus
  return isEmpty ? 'empty' : 'ready'
}
