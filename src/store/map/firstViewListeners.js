import { formatGridKey, getGridSquare } from '@widepath/domain'

import { centerMapOn } from './actions/cameraActions'
import { REGION_ZOOM, requestCamera } from './mapSlice'
import { wrapDegrees } from '../../tools/geodesy'
import { subscribeWhile, subscribeWithBackoff, watchSelector } from '../effects'
import { selectUserPosition } from '../location'
import { acceptRfPacket, selectIsFeedActive } from '../stations'

// A tile has 8 by 8 cells, so one of its cells is a whole tile three levels further down.
const SEARCH_TILE_LEVELS = [0, 3, 6]
const MINUTES_PER_LONGITUDE_DEG = 4
// A cell this far east or west of the phone's time zone counts half.
const HALF_WEIGHT_OFFSET_DEG = 30

const selectNeedsFirstView = state => state.map.isActive && !state.map.isViewportChosen

function scoreCell({ stationCount, lon }) {
  const timeZoneLon = -new Date().getTimezoneOffset() / MINUTES_PER_LONGITUDE_DEG
  return stationCount / (1 + (wrapDegrees(lon - timeZoneLon) / HALF_WEIGHT_OFFSET_DEG) ** 2)
}

/** Descends from the world tile to a dense region, one document read for each level, and moves the camera there. */
function searchDenseRegion({ dispatch, extra: { stationFeed } }) {
  let unsubscribe

  function searchTile(position, [level, ...remainingLevels]) {
    const queryKey = formatGridKey({ level, ...getGridSquare(position, level) })
    unsubscribe = subscribeWithBackoff(listener => stationFeed.subscribeToCells(queryKey, listener), {
      onChange({ cells }) {
        if (cells.length === 0) return
        unsubscribe()
        const { lat, lon } = cells.reduce((best, cell) => (scoreCell(cell) > scoreCell(best) ? cell : best))
        if (remainingLevels.length > 0) searchTile({ lat, lon }, remainingLevels)
        else dispatch(requestCamera({ center: { lat, lon }, zoom: REGION_ZOOM }))
      }
    })
  }

  searchTile({ lat: 0, lon: 0 }, SEARCH_TILE_LEVELS)
  return () => unsubscribe()
}

/** Until the user moves the map, it shows their position or the first RF station, and meanwhile a dense region. */
export function registerFirstViewListeners(startListening) {
  watchSelector(
    startListening,
    state => (selectNeedsFirstView(state) || state.map.isAwaitingPosition ? selectUserPosition(state) : null),
    (position, { dispatch }) => position && dispatch(centerMapOn(position))
  )
  startListening({
    actionCreator: acceptRfPacket,
    effect({ payload: { packet } }, { dispatch, getState }) {
      if (packet.position && !getState().map.isViewportChosen) dispatch(centerMapOn(packet.position))
    }
  })
  subscribeWhile(startListening, {
    selectIsActive: state => selectNeedsFirstView(state) && selectIsFeedActive(state),
    subscribe: searchDenseRegion
  })
}
