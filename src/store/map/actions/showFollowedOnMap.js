import { getPathCorners } from '../../../tools/bounds'
import { selectFollowedIds } from '../../follows'
import { requestRoute } from '../../runtime'
import { isStationOnMap, selectAgeReferenceAt, selectStationById } from '../../stations'
import { clearSelection, requestCamera, setMapFilter, unlockCamera } from '../mapSlice'

// Keeps the outermost symbols and their labels clear of the map's edges and buttons.
const MARGIN_FRACTION = 0.375
// About 1 km. Bounds without an extent would select the highest zoom.
const MIN_MARGIN_DEG = 0.01

function findFollowedMarkers(state) {
  return selectFollowedIds(state)
    .map(stationId => selectStationById(state, stationId))
    .filter(station => station && isStationOnMap(station, selectAgeReferenceAt(state)))
}

function addMargins({ ne: [east, north], sw: [west, south] }) {
  const lonMarginDeg = Math.max((east - west) * MARGIN_FRACTION, MIN_MARGIN_DEG)
  const latMarginDeg = Math.max((north - south) * MARGIN_FRACTION, MIN_MARGIN_DEG)
  return {
    ne: [east + lonMarginDeg, Math.min(north + latMarginDeg, 90)],
    sw: [west - lonMarginDeg, Math.max(south - latMarginDeg, -90)]
  }
}

export const selectHasFollowedMarkers = state => findFollowedMarkers(state).length > 0

/** Opens the Map tab with only the followed stations, all in view. At least one of them must have a marker. */
export const showFollowedOnMap = () => (dispatch, getState) => {
  dispatch(unlockCamera())
  dispatch(clearSelection())
  dispatch(setMapFilter('followed'))
  dispatch(requestCamera({ corners: addMargins(getPathCorners(findFollowedMarkers(getState()))) }))
  dispatch(requestRoute({ name: 'Tabs', params: { screen: 'Map' } }))
}
