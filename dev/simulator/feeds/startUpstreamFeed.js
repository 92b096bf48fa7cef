import { connectToFeed } from '../../../functions/src/relay/feedConnection.js'
import { RELAY_INTERVALS } from '../../../functions/src/relay/relayIntervals.js'

/** Copies the feed of another APRS-IS server into the simulator. Only a receive-only login is ever sent to it. */
export function startUpstreamFeed(simulator, feedSettings) {
  const connection = connectToFeed(feedSettings, {
    silenceTimeoutMs: RELAY_INTERVALS.silenceTimeoutMs,
    logger: console,
    onLine: line => simulator.injectLines([line])
  })
  return { stop: connection.close }
}
