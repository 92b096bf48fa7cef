import {
  applyCheckedStatuses,
  permissionsSlice,
  selectPermissionStatus,
  setPermissionStatus
} from '../permissionsSlice'

const PERMISSION_NAMES = Object.keys(permissionsSlice.getInitialState())

export const checkPermissions =
  () =>
  async (dispatch, _getState, { permissions }) => {
    const entries = await Promise.all(PERMISSION_NAMES.map(async name => [name, await permissions.check(name)]))
    dispatch(applyCheckedStatuses(Object.fromEntries(entries)))
  }

/** Prompts for a permission, or opens the system settings after a permanent denial. Resolves with true if granted. */
export const requestPermission =
  name =>
  async (dispatch, getState, { permissions }) => {
    const wasBlocked = selectPermissionStatus(getState(), name) === 'blocked'
    const status = await permissions.request(name)
    dispatch(setPermissionStatus({ name, status }))
    if (wasBlocked && status === 'blocked') await permissions.openSettings()
    // One grant can imply another: location includes background location before Android 10.
    await dispatch(checkPermissions())
    return status === 'granted'
  }
