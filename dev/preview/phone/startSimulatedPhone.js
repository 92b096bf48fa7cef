import { createBrowserStorage } from './createBrowserStorage'
import { createPhoneState } from './createPhoneState'
import { downloadSharedFiles } from './downloadSharedFiles'
import { startGps } from './startGps'
import { createFakeBilling } from '../../fakes/billing'
import { createFakeServices } from '../../fakes/createFakeServices'

function recordPermissionRequests(permissions, { getState, updateState }) {
  const { request } = permissions
  permissions.request = async name => {
    const status = await request(name)
    updateState({ permissions: { ...getState().permissions, [name]: status } })
    return status
  }
}

function createControls({ appState, location, network, permissions }, { getState, updateState }) {
  function setForeground(isForeground) {
    updateState({ isForeground })
    appState.setValue(isForeground)
  }

  /** The user leaves the app for the system settings, changes the permission and returns. */
  function setPermission(name, status) {
    setForeground(false)
    permissions.setStatus(name, status)
    updateState({ permissions: { ...getState().permissions, [name]: status } })
    setForeground(true)
  }

  async function setConnected(isConnected) {
    updateState({ isConnected })
    await fetch('/network', {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ isConnected })
    })
    network.setValue(isConnected)
  }

  /** The GPS repeats `position` every second. A `position` of null is a lost signal. */
  function setPosition(position) {
    updateState({ position, driveDistanceKm: null })
    if (position) location.emitFix(position)
    else location.emitError('unavailable')
  }

  return {
    setForeground,
    setPermission,
    setConnected,
    setPosition,
    startDrive: () => updateState({ driveDistanceKm: 0 })
  }
}

/** Returns the fake `services` of a phone whose state outlives the page, and its controls as `phone`. */
export async function startSimulatedPhone() {
  const phoneState = createPhoneState()
  const { permissions, position, isConnected, device } = phoneState.getState()
  const storage = createBrowserStorage()
  const services = {
    ...createFakeServices({ permissions, position, device: { languageTags: navigator.languages, ...device } }),
    billing: createFakeBilling({ storage }),
    storage
  }
  const phone = {
    getState: phoneState.getState,
    subscribe: phoneState.subscribe,
    ...createControls(services, phoneState)
  }

  recordPermissionRequests(services.permissions, phoneState)
  downloadSharedFiles(services.files)
  startGps(services.location, phoneState)
  await phone.setConnected(isConnected)
  return { services, phone }
}
