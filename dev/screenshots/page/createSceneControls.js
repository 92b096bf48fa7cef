import { waitUntil, waitUntilSettled } from './waitUntilSettled'
import { i18n } from '../../../src/i18n'
import { requestRoute } from '../../../src/store/runtime'

// Text that is no translation key, such as a callsign, stands for itself.
function resolveName(keyOrText, values) {
  return i18n.exists(keyOrText, values) ? i18n.t(keyOrText, values) : keyOrText
}

async function performGesture(gestureName, ...gestureArguments) {
  await waitUntilSettled()
  await window.performGesture(gestureName, gestureArguments)
}

/** Returns the argument of a scene's `arrange` and `act`. */
export function createSceneControls({ store, services }) {
  return {
    store,
    services,

    async navigate(name, params) {
      store.dispatch(requestRoute({ name, params }))
      await waitUntilSettled()
    },

    disconnectNetwork() {
      services.auth.setReachable(false)
      services.billing.setFailure('offline')
      services.outbox.setErrorCode('unavailable')
      services.stationFeed.setOffline(true)
      services.network.setValue(false)
    },

    waitForState: isConditionMet => waitUntil(isConditionMet, store.getState),
    waitForText: (key, values) => performGesture('waitForText', resolveName(key, values)),
    tap: (key, values) => performGesture('tap', resolveName(key, values)),
    longPress: (key, values) => performGesture('longPress', resolveName(key, values)),
    scrollTo: (key, values) => performGesture('scrollTo', resolveName(key, values)),
    typeText: (key, text, values) => performGesture('typeText', resolveName(key, values), text),
    tapFeature: properties => performGesture('tapFeature', properties),
    moveCamera: camera => performGesture('moveCamera', camera)
  }
}
