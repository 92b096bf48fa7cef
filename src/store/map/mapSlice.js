import { createSlice } from '@reduxjs/toolkit'
import { getCellQueryKeys } from '@widepath/domain'

/** Below this zoom the map reads aggregated cells and draws clusters. */
export const MIN_STATION_ZOOM = 8
/** Shows a city and its surroundings. */
export const REGION_ZOOM = 9

// A reopened listener reads every station again, so the listeners stay open briefly on other screens.
const RELEASE_DELAY_MS = 30_000

const WORLD_VIEWPORT = {
  center: { lat: 35, lon: -40 },
  zoom: 1,
  bounds: { west: -110, south: -60, east: 30, north: 80 }
}

function stopAutomaticMovement(state) {
  state.lockedId = null
  state.cameraRequest = null
  state.isAwaitingPosition = false
  state.isViewportChosen = true
}

export const mapSlice = createSlice({
  name: 'map',
  initialState: {
    viewport: WORLD_VIEWPORT,
    isViewportChosen: false,
    filter: 'all',
    isActive: false,
    deactivateAt: null,
    selectedId: null,
    lockedId: null,
    cameraRequest: null,
    isAwaitingPosition: false,
    cellsByKey: {},
    shownCellKeys: null,
    failedCellKeys: []
  },
  reducers: {
    acquireMap(state) {
      state.isActive = true
      state.deactivateAt = null
    },
    releaseMap: {
      prepare: () => ({ payload: Date.now() + RELEASE_DELAY_MS }),
      reducer(state, { payload: deactivateAt }) {
        state.deactivateAt = deactivateAt
      }
    },
    deactivateMap(state) {
      state.isActive = false
      state.deactivateAt = null
    },
    /** Records `{ center, zoom, bounds }` once the camera has stopped. */
    setViewport(state, { payload: viewport }) {
      state.viewport = viewport
      state.cameraRequest = null
      if (viewport.zoom < MIN_STATION_ZOOM) return
      state.cellsByKey = {}
      state.shownCellKeys = null
    },
    /** 'all', 'weather' or 'followed'. */
    setMapFilter(state, { payload: filter }) {
      state.filter = filter
    },
    /** Opens the station's sheet and locks the camera to it. */
    openStationSheet(state, { payload: stationId }) {
      stopAutomaticMovement(state)
      state.selectedId = stationId
      state.lockedId = stationId
    },
    clearSelection(state) {
      state.selectedId = null
    },
    /** Ends every automatic camera movement: the lock, a pending request and the choice of a first view. */
    unlockCamera: stopAutomaticMovement,
    /** Centres the map on the user as soon as their position is known. */
    awaitUserPosition(state) {
      state.isAwaitingPosition = true
    },
    /** Moves the camera to `{ center, zoom }` or `{ corners }` once the map is mounted. The request lasts until it stops. */
    requestCamera(state, { payload: cameraRequest }) {
      state.cameraRequest = cameraRequest
    },
    /** The previous cells stay on the map until every key of the viewport has arrived. */
    receiveCells(state, { payload: { queryKey, cells } }) {
      state.cellsByKey[queryKey] = cells
      state.failedCellKeys = state.failedCellKeys.filter(key => key !== queryKey)
      const queryKeys = getCellQueryKeys(state.viewport.bounds)
      if (!queryKeys.every(key => key in state.cellsByKey)) return
      state.shownCellKeys = queryKeys
      state.cellsByKey = Object.fromEntries(queryKeys.map(key => [key, state.cellsByKey[key]]))
    },
    setHasCellFailure(state, { payload: { queryKey, hasFailed } }) {
      state.failedCellKeys = state.failedCellKeys.filter(key => key !== queryKey)
      if (hasFailed) state.failedCellKeys.push(queryKey)
    }
  }
})

export const {
  acquireMap,
  releaseMap,
  deactivateMap,
  setViewport,
  setMapFilter,
  openStationSheet,
  clearSelection,
  unlockCamera,
  awaitUserPosition,
  requestCamera,
  receiveCells,
  setHasCellFailure
} = mapSlice.actions

export const selectViewport = state => state.map.viewport
export const selectMapFilter = state => state.map.filter
export const selectSelectedStationId = state => state.map.selectedId
export const selectLockedStationId = state => state.map.lockedId
export const selectCameraRequest = state => state.map.cameraRequest

/** The station whose sheet is open or, without a sheet, the one that the camera is locked to. */
export const selectHighlightedStationId = state => state.map.selectedId ?? state.map.lockedId
