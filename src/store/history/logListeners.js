import { createSelector } from '@reduxjs/toolkit'
import { MINUTE_MS } from '@widepath/domain'

import { getHistoryCutoffAt, selectHistoryDurationMs } from './historySelectors'
import { closeLog, openLog, receiveNewestPackets, reportListenerFailure } from './historySlice'
import { formatLogKey, LOG_KINDS } from './logKinds'
import { getServerNow } from '../connection'
import { subscribeWithBackoff, syncSubscriptions } from '../effects'

// During a relay handover, a packet can be committed after one with a later timestamp.
const RESUME_OVERLAP_MS = MINUTE_MS

// The duration and the retry count are part of the key, so that a change of either reopens the listener.
const selectSubscriptionKeys = createSelector(
  [state => state.history.consumers, selectHistoryDurationMs, state => state.history.retryCount],
  (consumers, durationMs, retryCount) =>
    consumers.map(consumer => JSON.stringify({ ...consumer, durationMs, retryCount }))
)

function subscribeToLog(subscriptionKey, { dispatch, getState, extra: { stationFeed } }) {
  const { kind, stationId } = JSON.parse(subscriptionKey)
  const { type, maxAgeMs, pageSize: limit } = LOG_KINDS[kind]
  const logKey = formatLogKey(kind, stationId)
  const getCutoffAt = () => Math.max(getHistoryCutoffAt(getState()), getServerNow(getState()) - maxAgeMs)
  const logSinceAt = getCutoffAt()

  function subscribe({ onChange, onError }) {
    const [newestPacket] = getState().history.logByKey[logKey].serverPackets
    const sinceAt = newestPacket ? newestPacket.receivedAt - RESUME_OVERLAP_MS : logSinceAt
    // The rules deny a cutoff that has become too old, so each attempt computes it again.
    const filter = { stationId, type, limit, sinceAt: Math.max(sinceAt, getCutoffAt()) }
    return stationFeed.subscribeToPackets(filter, { onChange: result => onChange({ ...result, sinceAt }), onError })
  }

  dispatch(openLog({ logKey, kind, stationId, sinceAt: logSinceAt }))
  const unsubscribe = subscribeWithBackoff(subscribe, {
    onChange({ packets, sinceAt, isFromCache }) {
      // Firestore's cache can hold any subset of the result.
      if (!isFromCache) dispatch(receiveNewestPackets({ logKey, packets, sinceAt, limit }))
    },
    onError: () => dispatch(reportListenerFailure(logKey))
  })

  return () => {
    unsubscribe()
    dispatch(closeLog(logKey))
  }
}

export function registerLogListeners(startListening) {
  syncSubscriptions(startListening, { selectKeys: selectSubscriptionKeys, subscribe: subscribeToLog })
}
