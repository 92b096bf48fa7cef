import { waitUntil, waitUntilIdle } from './waitUntilIdle'
import { i18n } from '../../../src/i18n'
import { requestRoute } from '../../../src/store/runtime'

// Text that is not a translation key, such as a callsign, is used literally.
function resolveName(keyOrText, values) {
  return i18n.exists(keyOrText, values) ? i18n.t(keyOrText, values) : keyOrText
}

async function performGesture(gestureName, ...gestureArguments) {
  await waitUntilIdle()
  await window.performGesture(gestureName, gestureArguments)
}

/** Returns the argument of a scene's `arrange` and `act`. */
export function createSceneControls({ store, services }) {
  return {
    store,
    services,

    async navigate(name, params) {
      store.dispatch(requestRoute({ name, params }))
      await waitUntilIdle()
    },

    disconnectNetwork() {
      services.auth.setReachable(false)
      services.billing.setErrorCode('offline')
      services.outbox.setErrorCode('unavailable')
      services.stationFeed.setOffline(true)
      services.network.setValue(false)
    },

    waitForState: isConditionMet => waitUntil(() => isConditionMet(store.getState())),
    waitForText: (key, values) => performGesture('waitForText', resolveName(key, values)),
    tap: (key, values) => performGesture('tap', resolveName(key, values)),
    longPress: (key, values) => performGesture('longPress', resolveName(key, values)),
    scrollTo: (key, values) => performGesture('scrollTo', resolveName(key, values)),
    typeText: (key, text, values) => performGesture('typeText', resolveName(key, values), text),
    tapFeature: properties => performGesture('tapFeature', properties),
    moveCamera: camera => performGesture('moveCamera', camera)
  }
}
