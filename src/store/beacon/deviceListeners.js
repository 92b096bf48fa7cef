import { INITIAL_MOTION, updateMotion } from '../../tools/smartBeaconing'
import { acquireBackgroundService, releaseBackgroundService } from '../background'
import { subscribeWhile } from '../effects'
import { acquireLocation, receiveFix, releaseLocation } from '../location'
import { selectBeaconMode, selectProfile } from '../profile'
import { selectHasBackgroundLocation, selectIsAutoBeaconAllowed, selectIsAutoBeaconRunning } from './beaconSelectors'
import { selectIsWaitingForFix, selectMotion, setMotion } from './beaconSlice'

const selectIsSmartBeaconRunning = state => selectBeaconMode(state) === 'smart' && selectIsAutoBeaconRunning(state)
const selectNeedsBackgroundService = state => selectIsAutoBeaconAllowed(state) && selectHasBackgroundLocation(state)

function subscribeToLocation(dispatch, consumerId) {
  dispatch(acquireLocation(consumerId))
  return () => dispatch(releaseLocation(consumerId))
}

function startMotionTracking({ dispatch }) {
  dispatch(setMotion(INITIAL_MOTION))
  return subscribeToLocation(dispatch, 'beaconMotion')
}

function acquireBackgroundExecution({ dispatch, extra: { device } }) {
  dispatch(acquireBackgroundService('beacon'))
  // iOS suspends an app that has no location watch. Android's foreground service runs timers without one.
  if (device.platform === 'ios') dispatch(acquireLocation('beaconBackground'))
  return () => {
    dispatch(releaseLocation('beaconBackground'))
    dispatch(releaseBackgroundService('beacon'))
  }
}

function trackMotion({ payload: fix }, { dispatch, getState, extra: { timing } }) {
  if (!selectIsSmartBeaconRunning(getState())) return
  const { smartSlowKmh } = selectProfile(getState())
  const options = { now: Date.now(), smartSlowKmh, minMovingDurationMs: timing.minMovingDurationMs }
  dispatch(setMotion(updateMotion(selectMotion(getState()), fix, options)))
}

export function registerDeviceListeners(startListening) {
  subscribeWhile(startListening, { selectIsActive: selectIsSmartBeaconRunning, subscribe: startMotionTracking })
  subscribeWhile(startListening, {
    selectIsActive: selectNeedsBackgroundService,
    subscribe: acquireBackgroundExecution
  })
  subscribeWhile(startListening, {
    selectIsActive: selectIsWaitingForFix,
    subscribe: ({ dispatch }) => subscribeToLocation(dispatch, 'beaconFix')
  })

  startListening({ actionCreator: receiveFix, effect: trackMotion })
}
