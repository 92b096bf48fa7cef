import { isPlottable } from '@widepath/domain'

import { getDistanceM } from '../../tools/geodesy'
import { selectFollowedIds } from '../follows'
import { selectUserPosition } from '../location'
import { selectOwnStationId } from '../profile'
import { selectNearbyStationIds, selectStationById } from '../stations'

function getSortDistanceM(station, userPosition) {
  if (!station || !isPlottable(station)) return Number.MAX_VALUE
  return userPosition ? getDistanceM(userPosition, station) : 0
}

function selectFollowedIdsByDistance(state) {
  const userPosition = selectUserPosition(state)
  return selectFollowedIds(state)
    .map(id => ({ id, distanceM: getSortDistanceM(selectStationById(state, id), userPosition) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ id }) => id)
}

/** The stations for the list of `kind`, nearest first. The user's own station is no destination. */
export function selectDestinationIds(state, kind) {
  const stationIds = kind === 'nearby' ? selectNearbyStationIds(state) : selectFollowedIdsByDistance(state)
  const ownStationId = selectOwnStationId(state)
  return stationIds.filter(stationId => stationId !== ownStationId)
}
