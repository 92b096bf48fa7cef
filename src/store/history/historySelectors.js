import { createSelector } from '@reduxjs/toolkit'
import { FREE_PLAN_LIMITS } from '@widepath/domain'

import { buildTrail, extractSamples, mergePacketSources } from './derivePackets'
import { formatLogKey, LOG_KINDS } from './logKinds'
import { selectPremiumClaimExpiresAt } from '../auth'
import { getServerNow, selectIsOffline } from '../connection'
import { selectPlanLimits } from '../premium'

const NO_PACKETS = []

/** The rules check the session's claim, which arrives later than the entitlement. Until then the free limit applies. */
export function selectHistoryDurationMs(state) {
  const hasPremiumClaim = selectPremiumClaimExpiresAt(state) > getServerNow(state)
  return (hasPremiumClaim ? selectPlanLimits(state) : FREE_PLAN_LIMITS).historyDurationMs
}

export const getHistoryCutoffAt = state => getServerNow(state) - selectHistoryDurationMs(state)

const selectTrailLog = (state, stationId) => state.history.logByKey[formatLogKey('trail', stationId)]
export const selectHistoryLog = (state, stationId) => state.history.logByKey[formatLogKey('history', stationId)]

function createPacketSelector(selectLog) {
  return createSelector(
    [
      (state, stationId) => selectLog(state, stationId)?.serverPackets ?? NO_PACKETS,
      (state, stationId) => selectLog(state, stationId)?.rfPackets ?? NO_PACKETS
    ],
    mergePacketSources
  )
}

/** The loaded packets of an acquired history, newest first: `{ id, raw, type, source, receivedAt }`. */
export const selectPackets = createPacketSelector(selectHistoryLog)

/** The positions of an acquired trail, oldest first. */
export const selectTrail = createSelector([createPacketSelector(selectTrailLog)], buildTrail)

export const selectPositionSamples = createSelector([selectPackets], packets => extractSamples(packets, 'position'))
export const selectWeatherSamples = createSelector([selectPackets], packets => extractSamples(packets, 'weather'))
export const selectTelemetrySamples = createSelector([selectPackets], packets => extractSamples(packets, 'telemetry'))

/**
 * 'loading', 'failed' or 'offline'; otherwise 'partial' while older packets can be loaded, 'truncated' at the limit of
 * packets in memory, or 'complete'.
 */
export function selectHistoryStatus(state, stationId) {
  const log = selectHistoryLog(state, stationId)
  if (selectIsOffline(state)) return 'offline'
  if (!log) return 'loading'
  if (log.loadStatus !== 'loaded') return log.loadStatus
  if (log.pageStatus !== 'idle') return log.pageStatus
  if (log.completeSinceAt <= log.sinceAt || log.serverPackets.length === 0) return 'complete'
  return log.serverPackets.length < LOG_KINDS.history.maxPacketCount ? 'partial' : 'truncated'
}
