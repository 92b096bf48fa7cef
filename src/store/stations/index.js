import { registerCacheListeners } from './cacheListeners'
import { registerFeedListeners } from './feedListeners'
import { registerRetentionListeners } from './retentionListeners'
import { registerRfListeners } from './rfListeners'
import { stationsSlice } from './stationsSlice'

export * from './feedSelectors'
export * from './stationAge'
export { acceptRfPacket, receiveStations } from './stationCollection'
export * from './stationSelectors'
export { acquireNearby, acquireStation, releaseNearby, releaseStation, retryFeed, setMapArea } from './stationsSlice'

function registerListeners(startListening) {
  registerCacheListeners(startListening)
  registerFeedListeners(startListening)
  registerRetentionListeners(startListening)
  registerRfListeners(startListening)
}

export const stationsDomain = { slice: stationsSlice, registerListeners }
