import { createSelector, lruMemoize } from '@reduxjs/toolkit'
import { parseStationId } from '@widepath/aprs'
import { shallowEqual } from 'react-redux'

import { getSearchPrefixes } from './getSearchPrefixes'
import { selectIsOffline } from '../connection'
import { selectAllStations } from '../stations'

export const MAX_SEARCH_RESULT_COUNT = 50

const STABLE_ARRAY_OPTIONS = { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } }

// Unlike typed text, an id is trimmed ASCII.
const getStationKey = station => station.id.toUpperCase()
// Padding sorts SSID 9 before SSID 10.
const getSortKey = station => getStationKey(station).replace(/-(\d)$/, '-0$1')

function getSortedIds(stations) {
  return stations
    .map(station => ({ id: station.id, sortKey: getSortKey(station) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : Number(first.sortKey > second.sortKey)))
    .map(({ id }) => id)
}

function findMatchingIds(stations, prefixes) {
  const matches = stations.filter(station => prefixes.some(prefix => getStationKey(station).startsWith(prefix)))
  return getSortedIds(matches).slice(0, MAX_SEARCH_RESULT_COUNT)
}

function findOtherSsids(stations, stationId) {
  const { callsign } = parseStationId(stationId)
  const ssidPrefix = `${callsign}-`
  const hasSameCallsign = ({ id }) => id === callsign || id.startsWith(ssidPrefix)
  return getSortedIds(
    stations.filter(station => hasSameCallsign(station) && station.id !== stationId && station.ownerCallsign === null)
  )
}

export const selectSearchQuery = state => state.search.query
export const selectSearchPrefixes = createSelector([selectSearchQuery], getSearchPrefixes, STABLE_ARRAY_OPTIONS)

/** The server's results are merged into the station collection, so one filter serves both. */
export const selectSearchResultIds = createSelector(
  [selectAllStations, selectSearchPrefixes],
  findMatchingIds,
  STABLE_ARRAY_OPTIONS
)

/** 'idle' without a query; otherwise 'offline', 'loading', 'loaded' or 'failed'. */
export function selectSearchStatus(state) {
  if (selectSearchPrefixes(state).length === 0) return 'idle'
  return selectIsOffline(state) ? 'offline' : state.search.requestStatus
}

/** The ids of the other known stations with the callsign of `stationId`. */
export const selectOtherSsids = createSelector([selectAllStations, (_state, stationId) => stationId], findOtherSsids)
