import { isStationMoving } from '../../../tools/isStationMoving'
import { selectLocationErrorCode, selectUserPosition } from '../../location'
import { showNotice } from '../../notices'
import { requestRoute } from '../../runtime'
import { selectHighlightedStation } from '../mapSelectors'
import {
  awaitUserPosition,
  clearSelection,
  openStationSheet,
  REGION_ZOOM,
  requestCamera,
  selectSelectedStationId,
  selectViewport,
  unlockCamera
} from '../mapSlice'

// Two levels spread a cluster over about the width of a phone.
const ZOOM_STEP = 2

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

export const centerMapOnUser = () => (dispatch, getState) => {
  dispatch(awaitUserPosition())
  if (selectUserPosition(getState())) return
  const messageKey = selectLocationErrorCode(getState()) ? 'map.locationUnavailable' : 'map.waitingForFix'
  dispatch(showNotice({ messageKey }))
}

/** Called on every frame of a gesture, so it dispatches only if that changes the state. */
export const reportMapGesture = () => (dispatch, getState) => {
  const { lockedId, cameraRequest, isAwaitingPosition, isViewportChosen } = getState().map
  if (lockedId || cameraRequest || isAwaitingPosition || !isViewportChosen) dispatch(unlockCamera())
}

const changeZoom = (center, zoomChange) => (dispatch, getState) => {
  dispatch(unlockCamera())
  dispatch(requestCamera({ center, zoom: Math.max(selectViewport(getState()).zoom + zoomChange, 0) }))
}

export const zoomMapIn = center => changeZoom(center, ZOOM_STEP)

export const zoomMapOut = () => (dispatch, getState) =>
  dispatch(changeZoom(selectViewport(getState()).center, -ZOOM_STEP))

/** Opens the Map tab with the station's sheet, and locks the camera to the station. */
export const showStationOnMap = stationId => (dispatch, getState) => {
  dispatch(openStationSheet(stationId))
  const station = selectHighlightedStation(getState())
  if (station) dispatch(revealPosition(station))
  dispatch(requestRoute({ name: 'Tabs', params: { screen: 'Map' } }))
}

/** The camera stays locked to a moving station, so that it can be watched on the whole map. */
export const closeStationSheet = () => (dispatch, getState) => {
  if (selectSelectedStationId(getState()) === null) return
  const station = selectHighlightedStation(getState())
  if (!station || !isStationMoving(station)) dispatch(unlockCamera())
  dispatch(clearSelection())
}
