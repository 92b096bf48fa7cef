import { createSelector, lruMemoize } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'

import { isStationOnMap } from './stationAge'
import { findStation } from './stationCollection'
import { containsPosition, getBoundsAround } from '../../tools/bounds'
import { createArrayMapper } from '../../tools/createArrayMapper'
import { getDistanceM } from '../../tools/geodesy'
import { selectClockOffsetMs } from '../connection'
import { selectUserPosition } from '../location'
import { selectNearbyRadiusKm } from '../settings'

const selectStationCollection = state => state.stations.collection

// A station that only another station's telemetry definition names has never been heard.
const isHeard = station => station.lastHeardAt !== null

/** The station, of any age, or null. */
export function selectStationById(state, stationId) {
  const station = findStation(selectStationCollection(state), stationId)
  return station && isHeard(station) ? station : null
}

/** Every known station, including expired ones, killed objects and those without a position. */
export const selectAllStations = createSelector([selectStationCollection], ({ stations }) => stations.filter(isHeard))

/** The server's time, refreshed once a minute. Fading and expiry are evaluated against it. */
export const selectAgeReferenceAt = state => state.stations.feed.agesCheckedAt + selectClockOffsetMs(state)

const getIsOnMapMapper = lruMemoize(now => createArrayMapper(station => isStationOnMap(station, now)))

function filterPlottedStations({ stations }, now) {
  const isOnMapByIndex = getIsOnMapMapper(now)(stations)
  return stations.filter((_station, index) => isOnMapByIndex[index])
}

/** The stations that have a marker. */
export const selectPlottedStations = createSelector(
  [selectStationCollection, selectAgeReferenceAt],
  filterPlottedStations
)

/** Returns the ids of the `stations` within `radiusKm` of `position`, nearest first. */
export function findNearbyIds(stations, position, radiusKm) {
  if (!position) return []
  const bounds = getBoundsAround(position, radiusKm)
  const sortKeys = []
  stations.forEach((station, index) => {
    const distanceM = containsPosition(bounds, station) ? getDistanceM(position, station) : Infinity
    // A typed array sorts without calling a comparator, so one number holds both the distance and the index.
    if (distanceM <= radiusKm * 1000) sortKeys.push(Math.round(distanceM) * stations.length + index)
  })
  return Array.from(new Float64Array(sortKeys).sort(), sortKey => stations[sortKey % stations.length].id)
}

/** The array keeps its identity until the order changes, so that an update re-renders only its own row. */
export const selectNearbyStationIds = createSelector(
  [selectPlottedStations, selectUserPosition, selectNearbyRadiusKm],
  findNearbyIds,
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } }
)
