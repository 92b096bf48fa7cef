import { registerHistoryListeners } from './historyListeners'
import { historySlice } from './historySlice'

export * from './actions/pagingActions'
export * from './historySelectors'
export { acquireHistory, acquireTrail, releaseHistory, releaseTrail, retryHistory } from './historySlice'

export const historyDomain = {
  slice: historySlice,
  // The server has its own packets. Those that only the phone's radio heard exist nowhere else.
  persistOptions: { whitelist: ['rfPackets'], throttle: 10_000 },
  registerListeners: registerHistoryListeners
}
