import { createCodedError, SECOND_MS } from '@widepath/domain'
import { Platform } from 'react-native'
import Geolocation, { PositionError } from 'react-native-geolocation-service'

import { buildFix } from './buildFix'

const RESTART_DELAY_MS = 5 * SECOND_MS

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  // With the default of 100 m a parked car gets no fixes, and therefore sends no arrival beacon.
  distanceFilter: 0,
  interval: SECOND_MS,
  fastestInterval: SECOND_MS,
  // Satellites are sufficient: neither request nor depend on Google's network location.
  showLocationDialog: false,
  forceRequestLocation: true,
  showsBackgroundLocationIndicator: true
}

export function createLocationService() {
  // All watchers share one native watch, because the library restarts only after its last watch is cleared.
  const watchers = new Set()
  let watchId = null
  let restartTimer = null

  function startWatch() {
    watchId = Geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS)
  }

  function stopWatch() {
    clearTimeout(restartTimer)
    Geolocation.clearWatch(watchId)
  }

  function scheduleRestart() {
    clearTimeout(restartTimer)
    restartTimer = setTimeout(() => {
      stopWatch()
      startWatch()
    }, RESTART_DELAY_MS)
  }

  function handlePosition(position) {
    clearTimeout(restartTimer)
    const fix = buildFix(position)
    if (fix) watchers.forEach(watcher => watcher.onFix(fix))
  }

  function handleError({ code, message }) {
    // An Android watch that fails to start, for example with location switched off, never recovers.
    // An iOS watch does, and stopping it in the background would suspend the app.
    if (Platform.OS === 'android') scheduleRestart()

    const error = createCodedError(
      code === PositionError.PERMISSION_DENIED ? 'permissionDenied' : 'unavailable',
      message
    )
    watchers.forEach(watcher => watcher.onError(error))
  }

  return {
    watchPosition({ onFix, onError }) {
      const watcher = { onFix, onError }
      watchers.add(watcher)
      if (watchers.size === 1) startWatch()

      return () => {
        const wasWatching = watchers.delete(watcher)
        if (wasWatching && watchers.size === 0) stopWatch()
      }
    }
  }
}
