import { freezeCarList, selectCarList, selectDestinationIds } from '../store/car'
import { watchSelector } from '../store/effects'
import { selectNearbyLoadStatus } from '../store/stations'
import { buildList, selectListInputs } from './templates/list'

// The library does not expose a car's row limit. These are the limits that every car allows while it moves.
const MAX_ROW_COUNT_BY_PLATFORM = { android: 6, ios: 12 }

function selectIdsToFreeze(state) {
  const list = selectCarList(state)
  if (!list || list.stationIds) return []
  const isLoading = list.kind === 'nearby' && selectNearbyLoadStatus(state) === 'loading'
  return isLoading ? [] : selectDestinationIds(state, list.kind)
}

/** Shows the open list. Its first rows keep their order, so that none moves while the driver reaches for it. */
export function watchList(startListening, session, platform) {
  watchSelector(startListening, selectIdsToFreeze, (stationIds, { dispatch }) => {
    if (stationIds.length > 0) dispatch(freezeCarList(stationIds.slice(0, MAX_ROW_COUNT_BY_PLATFORM[platform])))
  })
  watchSelector(startListening, selectListInputs, (inputs, { dispatch }) =>
    session.setList(inputs && buildList(inputs, dispatch))
  )
}
