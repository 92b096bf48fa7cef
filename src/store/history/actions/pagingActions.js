import { getServerNow } from '../../connection'
import { getHistoryCutoffAt, selectHistoryLog, selectHistoryStatus } from '../historySelectors'
import { receiveOlderPackets, setPageStatus } from '../historySlice'
import { formatLogKey, LOG_KINDS } from '../logKinds'

// The largest packet query that the rules allow.
const MAX_PAGE_SIZE = 2000

// Each page makes the selectors process the whole history, so pages grow with it.
function getPageSize(packetCount) {
  return Math.min(Math.max(LOG_KINDS.history.pageSize, Math.ceil(packetCount / 2)), MAX_PAGE_SIZE)
}

/** Returns whether an open history lacks packets since `sinceAt` that can be loaded now. */
function canLoadPage(state, stationId, sinceAt = 0) {
  return (
    selectHistoryStatus(state, stationId) === 'partial' &&
    selectHistoryLog(state, stationId).completeSinceAt > sinceAt &&
    !state.history.closedKeys.includes(formatLogKey('history', stationId))
  )
}

/** Extends a partial history by at most `pageSize` packets, none older than `requestedSinceAt`. */
const loadPage =
  (stationId, pageSize, requestedSinceAt = 0) =>
  async (dispatch, getState, { stationFeed }) => {
    const log = selectHistoryLog(getState(), stationId)
    const logKey = formatLogKey('history', stationId)
    const sinceAt = Math.max(requestedSinceAt, log.sinceAt)
    const limit = Math.min(pageSize, LOG_KINDS.history.maxPacketCount - log.serverPackets.length)
    const before = log.serverPackets.at(-1)
    const filter = { stationId, before, limit, sinceAt: Math.max(sinceAt, getHistoryCutoffAt(getState())) }
    dispatch(setPageStatus({ logKey, pageStatus: 'loading' }))
    await stationFeed.fetchPackets(filter).then(
      packets => dispatch(receiveOlderPackets({ logKey, packets, sinceAt, limit, before })),
      () => dispatch(setPageStatus({ logKey, pageStatus: 'failed' }))
    )
  }

/** Loads the next page. It does nothing unless the history's status is 'partial'. */
export const loadOlderPackets = stationId => async (dispatch, getState) => {
  if (!canLoadPage(getState(), stationId)) return
  const { serverPackets } = selectHistoryLog(getState(), stationId)
  await dispatch(loadPage(stationId, getPageSize(serverPackets.length)))
}

/** Loads pages until the history covers the last `durationMs`, is released, or has a status other than 'partial'. */
export const loadChartPackets = (stationId, durationMs) => async (dispatch, getState) => {
  const sinceAt = getServerNow(getState()) - durationMs
  while (canLoadPage(getState(), stationId, sinceAt)) await dispatch(loadPage(stationId, MAX_PAGE_SIZE, sinceAt))
}
