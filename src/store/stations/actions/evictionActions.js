import { getGeohashPrefix } from '@widepath/domain'

import { selectLivePrefixes, selectRetainedIds } from '../feedSelectors'
import { isStationExpired } from '../stationAge'
import { removeStations } from '../stationCollection'
import { selectAgeReferenceAt, selectPlottedStations } from '../stationSelectors'

const MAX_STATION_COUNT = 6000

const getGeohash = station => (station.lat === null ? '' : getGeohashPrefix(station))

function isMissingFromRanges(station, ranges) {
  if (ranges.some(range => range.stationIds.has(station.id))) return false
  const geohash = getGeohash(station)
  return ranges.some(range => geohash.startsWith(range.geohashPrefix) && station.lastHeardAt >= range.sinceAt)
}

/** Removes each station whose stored position is in one of `ranges` although the server no longer lists it there. */
export const removeStaleStations = ranges => (dispatch, getState) => {
  const retainedIds = selectRetainedIds(getState())
  const staleStations = selectPlottedStations(getState()).filter(
    station => !station.rfHeardAt && !retainedIds.has(station.id) && isMissingFromRanges(station, ranges)
  )
  dispatch(removeStations(staleStations.map(station => station.id)))
}

/** Above MAX_STATION_COUNT, removes the earliest loaded stations that neither a listener nor the radio keeps current. */
export const evictSurplusStations = () => (dispatch, getState) => {
  const state = getState()
  const { stations } = state.stations.collection
  const surplusCount = stations.length - MAX_STATION_COUNT
  if (surplusCount <= 0) return

  const retainedIds = selectRetainedIds(state)
  const livePrefixes = selectLivePrefixes(state)
  const now = selectAgeReferenceAt(state)

  function isEvictable(station) {
    if (retainedIds.has(station.id)) return false
    if (isStationExpired(station, now)) return true
    const geohash = getGeohash(station)
    return !station.rfHeardAt && !livePrefixes.some(prefix => geohash.startsWith(prefix))
  }

  const surplusStations = stations.filter(isEvictable).slice(0, surplusCount)
  dispatch(removeStations(surplusStations.map(station => station.id)))
}
