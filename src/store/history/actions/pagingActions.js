import { getServerNow } from '../../connection'
import { getHistoryCutoffAt, selectHistoryLog, selectHistoryStatus } from '../historySelectors'
import { receiveOlderPackets, setPageStatus } from '../historySlice'
import { formatLogKey, LOG_KINDS } from '../logKinds'

// The largest packet query that the rules allow.
const MAX_PAGE_SIZE = 2000
// Covers almost 7 days at one packet every 5 minutes.
const MAX_CHART_PACKET_COUNT = 2000

// Each page makes the selectors process the whole history, so pages grow with it to keep the total cost linear.
function getPageSize(packetCount) {
  return Math.min(Math.max(LOG_KINDS.history.pageSize, Math.ceil(packetCount / 2)), MAX_PAGE_SIZE)
}

/** Extends a partial history back to `sinceAt`, or until it has `maxPacketCount` packets. */
const extendHistory =
  (stationId, { sinceAt, maxPacketCount }) =>
  async (dispatch, getState, { stationFeed }) => {
    const { serverPackets, completeSinceAt } = selectHistoryLog(getState(), stationId)
    const limit = maxPacketCount - serverPackets.length
    if (limit <= 0 || completeSinceAt <= sinceAt) return

    const logKey = formatLogKey('history', stationId)
    const before = serverPackets.at(-1)
    const filter = { stationId, before, limit, sinceAt: Math.max(sinceAt, getHistoryCutoffAt(getState())) }
    dispatch(setPageStatus({ logKey, pageStatus: 'loading' }))
    await stationFeed.fetchPackets(filter).then(
      packets => dispatch(receiveOlderPackets({ logKey, packets, sinceAt, limit, before })),
      () => dispatch(setPageStatus({ logKey, pageStatus: 'failed' }))
    )
  }

/** Loads the next page. It does nothing unless the history's status is 'partial'. */
export const loadOlderPackets = stationId => async (dispatch, getState) => {
  if (selectHistoryStatus(getState(), stationId) !== 'partial') return
  const { sinceAt, serverPackets } = selectHistoryLog(getState(), stationId)
  const nextPacketCount = serverPackets.length + getPageSize(serverPackets.length)
  const maxPacketCount = Math.min(nextPacketCount, LOG_KINDS.history.maxPacketCount)
  await dispatch(extendHistory(stationId, { sinceAt, maxPacketCount }))
}

/** Loads the packets of the last `durationMs` in one query. It does nothing unless the status is 'partial'. */
export const loadChartPackets = (stationId, durationMs) => async (dispatch, getState) => {
  if (selectHistoryStatus(getState(), stationId) !== 'partial') return
  const sinceAt = Math.max(selectHistoryLog(getState(), stationId).sinceAt, getServerNow(getState()) - durationMs)
  await dispatch(extendHistory(stationId, { sinceAt, maxPacketCount: MAX_CHART_PACKET_COUNT }))
}
