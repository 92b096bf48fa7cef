import { createSlice } from '@reduxjs/toolkit'

export const permissionsSlice = createSlice({
  name: 'permissions',
  // Each status is null until checked, then 'granted', 'requestable', 'blocked' or 'unavailable'.
  initialState: { location: null, backgroundLocation: null, notifications: null, bluetooth: null },
  reducers: {
    setPermissionStatus(state, { payload: { name, status } }) {
      state[name] = status
    },
    applyCheckedStatuses(state, { payload: statusByName }) {
      for (const [name, status] of Object.entries(statusByName)) {
        // Android reveals a permanent denial only in the result of a request: a check reports it as requestable.
        const isStillBlocked = state[name] === 'blocked' && status === 'requestable'
        if (!isStillBlocked) state[name] = status
      }
    }
  }
})

export const { setPermissionStatus, applyCheckedStatuses } = permissionsSlice.actions

export const selectPermissionStatus = (state, name) => state.permissions[name]
export const selectHasPermission = (state, name) => state.permissions[name] === 'granted'
export const selectHasLocationPermission = state => selectHasPermission(state, 'location')
