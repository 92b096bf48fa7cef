import { createSelector } from '@reduxjs/toolkit'
import { getCellQueryKeys, isPlottable, isWeatherStation } from '@widepath/domain'

import { buildClusterPoints } from './buildClusterPoints'
import { MIN_STATION_ZOOM, selectHighlightedStationId, selectMapFilter, selectViewport } from './mapSlice'
import { containsPosition } from '../../tools/bounds'
import { selectIsOffline } from '../connection'
import { selectFollowedIdSet } from '../follows'
import { selectMapAreaLoadStatus, selectPlottedStations, selectStationById } from '../stations'

export const selectIsClustered = state => selectViewport(state).zoom < MIN_STATION_ZOOM

export const selectViewportCellKeys = createSelector([selectViewport], ({ bounds }) => getCellQueryKeys(bounds))

/** The highlighted station if it has a position. It is drawn whatever its age, the filter and the zoom. */
export function selectHighlightedStation(state) {
  const station = selectStationById(state, selectHighlightedStationId(state))
  return station && isPlottable(station) ? station : null
}

export const selectFilteredStations = createSelector(
  [selectPlottedStations, selectFollowedIdSet, selectMapFilter],
  (stations, followedIds, filter) => {
    if (filter === 'weather') return stations.filter(isWeatherStation)
    if (filter === 'followed') return stations.filter(station => followedIds.has(station.id))
    return stations
  },
  { devModeChecks: { identityFunctionCheck: 'never' } }
)

const selectShownCells = createSelector(
  [state => state.map.cellsByKey, state => state.map.shownCellKeys],
  (cellsByKey, shownCellKeys) => shownCellKeys?.flatMap(key => cellsByKey[key]) ?? null
)

/** The server's cells, or null when the phone's own stations are clustered instead. */
const selectUsableCells = state =>
  selectIsOffline(state) || selectMapFilter(state) === 'followed' ? null : selectShownCells(state)

export const selectClusterPoints = createSelector(
  [selectFilteredStations, selectUsableCells, selectFollowedIdSet, selectMapFilter],
  (stations, cells, followedIds, filter) => {
    const isCurrent = station => station.source === 'rf' || followedIds.has(station.id)
    return buildClusterPoints({
      cells: cells ?? [],
      stations: cells ? stations.filter(isCurrent) : stations,
      isWeatherOnly: filter === 'weather'
    })
  }
)

/** 'loading', 'loaded' or 'failed'. */
export function selectMapLoadStatus(state) {
  if (selectMapFilter(state) === 'followed') return 'loaded'
  if (!selectIsClustered(state)) return selectMapAreaLoadStatus(state)
  if (state.map.failedCellKeys.length > 0) return 'failed'
  return selectViewportCellKeys(state).every(key => key in state.map.cellsByKey) ? 'loaded' : 'loading'
}

const selectDrawnPoints = state =>
  selectIsClustered(state) ? selectClusterPoints(state) : selectFilteredStations(state)

export const selectIsViewportEmpty = createSelector(
  [selectDrawnPoints, selectViewport],
  (points, { bounds }) => !points.some(point => containsPosition(bounds, point))
)
