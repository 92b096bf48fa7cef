import { openSession } from './openSession'
import { skipRepeatedValues } from '../device/skipRepeatedValues'

/** `autoPlay` holds the exports of react-native-auto-play, whose import creates native objects. */
export function createTemplateHost(autoPlay) {
  return {
    /** Reports `isConnected` on each change, and soon after subscribing if a car is connected already. */
    subscribe(onChange) {
      const reportIsConnected = skipRepeatedValues(onChange)
      const listenerRemovers = [
        autoPlay.HybridAutoPlay.addListener('didDisconnect', () => reportIsConnected(false)),
        autoPlay.HybridAutoPlay.addListener('didConnect', () => reportIsConnected(true))
      ]
      return () => listenerRemovers.forEach(removeListener => removeListener())
    },

    openSession: (mapConfig, listener) => openSession(autoPlay, mapConfig, listener)
  }
}
