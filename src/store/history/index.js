import { historySlice } from './historySlice'
import { registerLogListeners } from './logListeners'
import { registerRfArchiveListeners } from './rfArchiveListeners'

export * from './actions/pagingActions'
export {
  selectHistoryDurationMs,
  selectHistoryStatus,
  selectPackets,
  selectPositionSamples,
  selectTelemetrySamples,
  selectTrail,
  selectWeatherSamples
} from './historySelectors'
export { acquireHistory, acquireTrail, releaseHistory, releaseTrail, retryHistory } from './historySlice'

function registerListeners(startListening) {
  registerLogListeners(startListening)
  registerRfArchiveListeners(startListening)
}

export const historyDomain = { slice: historySlice, registerListeners }
