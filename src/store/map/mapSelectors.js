import { createSelector } from '@reduxjs/toolkit'
import { getCellQueryKeys, isPlottable, isWeatherStation } from '@widepath/domain'

import { buildClusterPoints } from './buildClusterPoints'
import {
  MIN_STATION_ZOOM,
  selectHighlightedStationId,
  selectLockedStationId,
  selectMapFilter,
  selectViewport
} from './mapSlice'
import { getSymbolSizeKm } from '../../tools/collisionGrid'
import { selectIsOffline } from '../connection'
import { selectFollowedIds, selectFollowedIdSet } from '../follows'
import {
  findNearbyIds,
  isStationOnMap,
  selectAgeReferenceAt,
  selectPlottedStations,
  selectStationById
} from '../stations'

const MAX_COVERED_STATION_COUNT = 30

export const selectIsClustered = state => selectViewport(state).zoom < MIN_STATION_ZOOM

export const selectViewportCellKeys = createSelector([selectViewport], ({ bounds }) => getCellQueryKeys(bounds))

function selectPlottableStation(state, stationId) {
  const station = selectStationById(state, stationId)
  return station && isPlottable(station) ? station : null
}

/** The highlighted station if it has a position. It is drawn whatever its age, the filter and the zoom. */
export const selectHighlightedStation = state => selectPlottableStation(state, selectHighlightedStationId(state))

export function selectLockedPosition(state) {
  const station = selectPlottableStation(state, selectLockedStationId(state))
  return station && { lat: station.lat, lon: station.lon }
}

const selectWeatherStations = createSelector([selectPlottedStations], stations => stations.filter(isWeatherStation))

const selectFollowedStations = createSelector([selectPlottedStations, selectFollowedIdSet], (stations, followedIds) =>
  stations.filter(station => followedIds.has(station.id))
)

const SELECTOR_BY_FILTER = {
  all: selectPlottedStations,
  weather: selectWeatherStations,
  followed: selectFollowedStations
}
const NO_STATIONS = []

export const selectFilteredStations = state => SELECTOR_BY_FILTER[selectMapFilter(state)](state)

/** The stations to draw individually: the highlighted one and, unless `isClustered`, those that pass the filter. */
export const selectUnclusteredStations = createSelector(
  [(state, isClustered) => (isClustered ? NO_STATIONS : selectFilteredStations(state)), selectHighlightedStation],
  (stations, highlighted) => (highlighted && !stations.includes(highlighted) ? [...stations, highlighted] : stations)
)

/** The ids of the other stations under the symbol of `stationId`, nearest first. */
export const selectCoveredStationIds = createSelector(
  [selectFilteredStations, selectPlottableStation, state => selectViewport(state).zoom],
  (stations, station, zoom) => {
    if (!station) return []
    const stationIds = findNearbyIds(stations, station, getSymbolSizeKm(station.lat, zoom))
    return stationIds.filter(id => id !== station.id).slice(0, MAX_COVERED_STATION_COUNT)
  }
)

function selectHasMarker(state, stationId) {
  const station = selectStationById(state, stationId)
  if (!station || !isStationOnMap(station, selectAgeReferenceAt(state))) return false
  return selectMapFilter(state) !== 'weather' || isWeatherStation(station)
}

/** The highlighted station and the followed stations that have a marker. */
export function selectTrailStationIds(state) {
  if (!state.map.isActive) return []
  const stationIds = new Set(selectFollowedIds(state).filter(stationId => selectHasMarker(state, stationId)))
  const highlighted = selectHighlightedStation(state)
  return [...(highlighted ? stationIds.add(highlighted.id) : stationIds)]
}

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
