import { shallowEqual, useSelector } from 'react-redux'

import { selectConversations } from '../../store/messages'
import { selectOwnStationId } from '../../store/profile'
import { selectStationById } from '../../store/stations'
import { useUserPosition } from '../../ui'
import { ICON_BY_SERVICE_ID, isServiceId } from '../../ui/messages'
import { useNearbyStationIds } from '../../ui/stations'

const MAX_RECENT_COUNT = 3
const MAX_NEARBY_COUNT = 4
// Digipeater, gateway, repeater and weather station.
const UNATTENDED_SYMBOL_CODES = ['#', '&', 'r', '_']

const canHaveOperator = station =>
  station !== null && !station.ownerCallsign && !UNATTENDED_SYMBOL_CODES.includes(station.symbolCode)

/** Returns the `recentIds`, `nearbyIds` and `serviceIds` that contain the normalized `query`, each id once. */
export function useSuggestions(query) {
  useUserPosition()
  const allNearbyIds = useNearbyStationIds()
  const conversations = useSelector(selectConversations)
  const ownStationId = useSelector(selectOwnStationId)
  const isSuggestedStation = id => id.includes(query) && id !== ownStationId && !isServiceId(id)

  const recentIds = conversations
    .map(conversation => conversation.peer)
    .filter(isSuggestedStation)
    .slice(0, MAX_RECENT_COUNT)
  const candidateIds = allNearbyIds.filter(id => isSuggestedStation(id) && !recentIds.includes(id))
  const nearbyIds = useSelector(
    state => candidateIds.filter(id => canHaveOperator(selectStationById(state, id))).slice(0, MAX_NEARBY_COUNT),
    shallowEqual
  )
  const serviceIds = [...ICON_BY_SERVICE_ID.keys()].filter(id => id.includes(query))
  return { recentIds, nearbyIds, serviceIds }
}
