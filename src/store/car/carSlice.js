import { createAction, createSlice } from '@reduxjs/toolkit'

const AUTOMATIC_CAMERA = { center: null, zoom: null }

const initialState = {
  // `{ stationId, routedPosition, hasArrived, stalePositionAt }` while guiding.
  guidance: null,
  // `{ kind, stationIds }` while a list is open. `stationIds` is null until the list has rows.
  list: null,
  cameraOverride: AUTOMATIC_CAMERA,
  // What the head unit reports. `insets` is the part of the map that its templates cover.
  display: { colorScheme: null, isPanMode: false, size: null, insets: { top: 0, right: 0, bottom: 0, left: 0 } },
  hasCheckedPermissions: false,
  // Not null while the outcome of a beacon that was requested in the car is unknown.
  beaconRequestedAt: null,
  disconnectedAt: null
}

export const carSlice = createSlice({
  name: 'car',
  initialState,
  reducers: {
    startGuidance(state, { payload: stationId }) {
      state.guidance = { stationId, routedPosition: null, hasArrived: false, stalePositionAt: null }
      state.list = null
      state.cameraOverride = AUTOMATIC_CAMERA
    },
    updateGuidance(state, { payload: changes }) {
      Object.assign(state.guidance, changes)
    },
    stopGuidance(state) {
      state.guidance = null
    },
    /** `kind` is 'nearby' or 'followed'. */
    openCarList(state, { payload: kind }) {
      state.list = { kind, stationIds: null }
    },
    freezeCarList(state, { payload: stationIds }) {
      state.list.stationIds = stationIds
    },
    closeCarList(state) {
      state.list = null
    },
    overrideCarCamera(state, { payload: changes }) {
      state.cameraOverride = { ...state.cameraOverride, ...changes }
    },
    recenterCarMap(state) {
      state.cameraOverride = AUTOMATIC_CAMERA
    },
    updateCarDisplay(state, { payload: changes }) {
      Object.assign(state.display, changes)
    },
    finishCarPermissionCheck(state) {
      state.hasCheckedPermissions = true
    },
    setBeaconRequestedAt(state, { payload: requestedAt }) {
      state.beaconRequestedAt = requestedAt
    },
    endCarSession(state, { payload: disconnectedAt }) {
      return { ...initialState, guidance: state.guidance, disconnectedAt }
    }
  }
})

export const {
  startGuidance,
  updateGuidance,
  stopGuidance,
  openCarList,
  freezeCarList,
  closeCarList,
  overrideCarCamera,
  recenterCarMap,
  updateCarDisplay,
  finishCarPermissionCheck,
  setBeaconRequestedAt,
  endCarSession
} = carSlice.actions

/** Shows `{ kind, stationId, reason }`, with a key of `car.alerts`, or `{ status }` as an alert on a connected car. */
export const showCarAlert = createAction('car/showAlert')

export const selectGuidance = state => state.car.guidance
export const selectTargetId = state => state.car.guidance?.stationId ?? null
export const selectRoutedPosition = state => state.car.guidance?.routedPosition ?? null
export const selectCarList = state => state.car.list
export const selectCameraOverride = state => state.car.cameraOverride
export const selectIsCarMapPanned = state => state.car.cameraOverride.center !== null
export const selectCarDisplay = state => state.car.display
export const selectHasCheckedPermissions = state => state.car.hasCheckedPermissions
export const selectBeaconRequestedAt = state => state.car.beaconRequestedAt
export const selectDisconnectedAt = state => state.car.disconnectedAt
