import { createCodedError, SECOND_MS } from '@widepath/domain'
import { AppState, Platform } from 'react-native'
import BackgroundActions from 'react-native-background-actions'

const START_TIMEOUT_MS = 10 * SECOND_MS

const TASK_OPTIONS = {
  taskName: 'Widepath',
  taskIcon: { name: 'ic_notification', type: 'drawable' },
  color: '#1B4D89'
}

function getServiceTypes({ needsLocation, needsDevice }) {
  const serviceTypes = []
  if (needsLocation) serviceTypes.push('location')
  // The manifest's CHANGE_NETWORK_STATE qualifies for this type, so a TCP TNC needs no Bluetooth permission.
  if (needsDevice) serviceTypes.push('connectedDevice')
  // Android 14 terminates an app that starts a foreground service without a type.
  if (serviceTypes.length === 0) throw new RangeError('needsLocation or needsDevice must be true')
  return serviceTypes
}

// The library resolves before Android accepts the service and ignores a refusal. Only the task body proves a start.
function startTask(options) {
  let timeoutTimer

  return new Promise((resolve, reject) => {
    const rejectStart = message => reject(createCodedError('unavailable', message))
    timeoutTimer = setTimeout(
      () => rejectStart(`The service did not start in ${START_TIMEOUT_MS} ms`),
      START_TIMEOUT_MS
    )

    function runTask() {
      resolve()
      // The service, and on Android every JavaScript timer, runs while this promise is pending.
      return new Promise(() => {})
    }

    BackgroundActions.start(runTask, { ...TASK_OPTIONS, ...options }).catch(error => rejectStart(error.message))
  }).finally(() => clearTimeout(timeoutTimer))
}

// Without this permission Android throws a SecurityException inside the service, which crashes the app.
async function assertLocationPermission(permissions) {
  const isAndroidBackgroundStart = Platform.OS === 'android' && AppState.currentState !== 'active'
  const name = isAndroidBackgroundStart ? 'backgroundLocation' : 'location'
  const status = await permissions.check(name)
  if (status !== 'granted') throw createCodedError('permissionDenied', `Permission ${name} is ${status}`)
}

/**
 * Android runs a foreground service. iOS gets about 30 s from this service; after that the location watch keeps
 * the app running, and Bluetooth traffic wakes it.
 *
 * Calls must not overlap: Android terminates an app that stops a service before its start has completed.
 */
export function createBackgroundService({ permissions }) {
  let runningTypes = []

  async function stop() {
    runningTypes = []
    await BackgroundActions.stop()
  }

  async function start({ needsLocation, needsDevice, title, description }) {
    const serviceTypes = getServiceTypes({ needsLocation, needsDevice })
    const notification = { taskTitle: title, taskDesc: description }

    // Android can refuse a restart from the background, so only an additional type causes one.
    if (serviceTypes.every(type => runningTypes.includes(type))) {
      await BackgroundActions.updateNotification(notification)
      return
    }

    if (needsLocation) await assertLocationPermission(permissions)
    await stop()
    await startTask({ ...notification, foregroundServiceType: serviceTypes })
    runningTypes = serviceTypes
  }

  return { start, stop }
}
