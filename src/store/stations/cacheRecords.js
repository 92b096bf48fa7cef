import { isStationExpired } from './stationAge'
import { selectAllStations, selectStationById } from './stationSelectors'
import { getDistanceM } from '../../tools/geodesy'
import { getServerNow } from '../connection'
import { selectFollowedIds, selectFollowedIdSet } from '../follows'
import { selectUserPosition } from '../location'

export const CACHE_KEY_PREFIX = 'stations:'

const MAX_RECENT_STATION_COUNT = 2000
// A station with every text at its longest serializes to less than 20 kB, so a record stays under 1 MB.
const STATIONS_PER_RECORD = 50

function getEvictionRank(station, centers) {
  if (station.source === 'rf') return 0
  if (station.lat === null) return Infinity
  return centers.reduce((minDistanceM, center) => Math.min(minDistanceM, getDistanceM(center, station)), Infinity)
}

/** Keeps the RF stations and those nearest to one of `centers`, in their original order. */
function limitStations(stations, centers) {
  if (stations.length <= MAX_RECENT_STATION_COUNT) return stations
  const ranks = stations.map(station => getEvictionRank(station, centers))
  const firstExcludedRank = Float64Array.from(ranks).sort()[MAX_RECENT_STATION_COUNT]
  const includedStations = stations.filter((_station, index) => ranks[index] < firstExcludedRank)
  const tiedStations = stations.filter((_station, index) => ranks[index] === firstExcludedRank)
  return [...includedStations, ...tiedStations].slice(0, MAX_RECENT_STATION_COUNT)
}

function getRecentStations(state) {
  const now = getServerNow(state)
  const followedIds = selectFollowedIdSet(state)
  const stations = selectAllStations(state).filter(
    station => !followedIds.has(station.id) && !isStationExpired(station, now)
  )
  return limitStations(stations, [state.stations.feed.mapArea.center, selectUserPosition(state)].filter(Boolean))
}

function getFollowedStations(state) {
  return selectFollowedIds(state)
    .map(stationId => selectStationById(state, stationId))
    .filter(Boolean)
}

function splitIntoRecords(groupName, stations) {
  return Array.from({ length: Math.ceil(stations.length / STATIONS_PER_RECORD) }, (_value, index) => [
    `${CACHE_KEY_PREFIX}${groupName}:${index}`,
    stations.slice(index * STATIONS_PER_RECORD, (index + 1) * STATIONS_PER_RECORD)
  ])
}

/** Returns the content of the offline cache as a Map from storage key to stations. */
export function buildCacheRecords(state) {
  return new Map([
    ...splitIntoRecords('followed', getFollowedStations(state)),
    ...splitIntoRecords('recent', getRecentStations(state))
  ])
}
