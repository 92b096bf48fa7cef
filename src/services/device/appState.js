import { AutoPlayModules, HybridAutoPlay } from '@iternio/react-native-auto-play'
import { AppState, Platform } from 'react-native'

import { skipRepeatedValues } from './skipRepeatedValues'

// AppState follows the whole iOS application, which stays active on a locked phone while a CarPlay scene is visible.
function subscribeToPhoneScene(reportIsForeground) {
  // The library replays the scene's state, but a launch from the car or by Bluetooth restoration has no phone scene.
  reportIsForeground(false)

  // A system prompt or Control Center causes only 'willDisappear'.
  return HybridAutoPlay.addListenerRenderState(AutoPlayModules.App, visibilityState => {
    reportIsForeground(visibilityState !== 'didDisappear')
  })
}

function subscribeToActivity(reportIsForeground) {
  const reportState = state => reportIsForeground(state === 'active')
  const subscription = AppState.addEventListener('change', reportState)
  reportState(AppState.currentState)
  return () => subscription.remove()
}

export function createAppStateService() {
  const subscribeToPlatform = Platform.OS === 'ios' ? subscribeToPhoneScene : subscribeToActivity
  return { subscribe: onChange => subscribeToPlatform(skipRepeatedValues(onChange)) }
}
