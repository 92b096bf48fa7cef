import { Platform } from 'react-native'
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS
} from 'react-native-permissions'

// The Android API levels that introduced each runtime permission.
const BACKGROUND_LOCATION_API_LEVEL = 29
const BLUETOOTH_API_LEVEL = 31
const NOTIFICATIONS_API_LEVEL = 33

// Ordered from most to least permissive.
const STATUS_BY_RESULT = {
  [RESULTS.GRANTED]: 'granted',
  [RESULTS.LIMITED]: 'granted',
  [RESULTS.DENIED]: 'requestable',
  [RESULTS.BLOCKED]: 'blocked',
  [RESULTS.UNAVAILABLE]: 'unavailable'
}

function getIosPermissions() {
  const { BLUETOOTH, LOCATION_ALWAYS, LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS
  return { location: [LOCATION_WHEN_IN_USE], backgroundLocation: [LOCATION_ALWAYS], bluetooth: [BLUETOOTH] }
}

function getAndroidPermissions(apiLevel) {
  const { ANDROID } = PERMISSIONS
  // Android 12 ignores a request for fine location that does not include coarse location.
  const location = [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION]
  const nearbyDevices = [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]

  return {
    location,
    backgroundLocation: apiLevel >= BACKGROUND_LOCATION_API_LEVEL ? [ANDROID.ACCESS_BACKGROUND_LOCATION] : location,
    bluetooth: apiLevel >= BLUETOOTH_API_LEVEL ? nearbyDevices : [ANDROID.ACCESS_FINE_LOCATION]
  }
}

function getNativePermissions(name) {
  const permissionsByName = Platform.OS === 'ios' ? getIosPermissions() : getAndroidPermissions(Platform.Version)
  return permissionsByName[name]
}

// Each group has one dialog. Its results differ only for approximate location, which counts as granted.
function getGroupStatus(resultsByPermission) {
  const results = Object.values(resultsByPermission)
  return STATUS_BY_RESULT[Object.keys(STATUS_BY_RESULT).find(result => results.includes(result))]
}

async function checkNotificationStatus() {
  const status = STATUS_BY_RESULT[(await checkNotifications()).status]
  const hasPrompt = Platform.OS === 'ios' || Platform.Version >= NOTIFICATIONS_API_LEVEL
  return status === 'requestable' && !hasPrompt ? 'blocked' : status
}

async function checkStatus(name) {
  if (name === 'notifications') return checkNotificationStatus()
  return getGroupStatus(await checkMultiple(getNativePermissions(name)))
}

async function requestStatus(name) {
  if (name === 'notifications') return STATUS_BY_RESULT[(await requestNotifications()).status]

  // Both systems offer background location only as an upgrade of foreground location.
  if (name === 'backgroundLocation') {
    const foregroundStatus = await requestStatus('location')
    if (foregroundStatus !== 'granted') return foregroundStatus
  }
  const status = getGroupStatus(await requestMultiple(getNativePermissions(name)))
  // While Bluetooth is off, an iOS request for it resolves as unavailable even if the user has granted it.
  return status === 'unavailable' ? checkStatus(name) : status
}

/** Android reveals a permanent denial only to `request`: `check` reports it as 'requestable'. */
export function createPermissionsService() {
  return { check: checkStatus, request: requestStatus, openSettings: () => openSettings('application') }
}
