import { isStationMoving } from '../../../tools/isStationMoving'
import { requestRoute } from '../../runtime'
import { selectHighlightedStation } from '../mapSelectors'
import { clearSelection, openStationSheet, REGION_ZOOM, requestCamera, selectViewport, unlockCamera } from '../mapSlice'

/** Centres the map on a position, zooming in if it shows more than a region. */
const revealPosition =
  ({ lat, lon }) =>
  (dispatch, getState) => {
    const zoom = Math.max(selectViewport(getState()).zoom, REGION_ZOOM)
    dispatch(requestCamera({ center: { lat, lon }, zoom }))
  }

export const centerMapOn = position => dispatch => {
  dispatch(unlockCamera())
  dispatch(revealPosition(position))
}

/** Opens the Map tab with the station's sheet, and locks the camera to the station. */
export const showStationOnMap = stationId => (dispatch, getState) => {
  dispatch(openStationSheet(stationId))
  const station = selectHighlightedStation(getState())
  if (station) dispatch(revealPosition(station))
  dispatch(requestRoute({ name: 'Tabs', params: { screen: 'Map' } }))
}

/** The camera stays locked to a moving station, so that it can be watched on the whole map. */
export const closeStationSheet = () => (dispatch, getState) => {
  const station = selectHighlightedStation(getState())
  if (!station || !isStationMoving(station)) dispatch(unlockCamera())
  dispatch(clearSelection())
}
