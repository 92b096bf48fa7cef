import { registerBeaconListeners } from './beaconListeners'
import { beaconSlice } from './beaconSlice'

export { sendManualBeacon, setAutoBeacon } from './actions/beaconActions'
export { selectIsAutoBeaconOn } from './beaconSelectors'
export { selectBeaconStatus } from './selectBeaconStatus'

export const beaconDomain = {
  slice: beaconSlice,
  persistOptions: { whitelist: ['lastBeacon', 'lastSentBeacon', 'period', 'gapEndAt'] },
  registerListeners: registerBeaconListeners
}
