import { HOUR_MS } from '@widepath/domain'

/**
 * A log holds one station's packets for one purpose. Its listener reads the newest `pageSize` packets of `type`,
 * within `maxAgeMs` and the plan's limit.
 */
export const LOG_KINDS = {
  // 12,000 packets cover 7 days at one packet a minute.
  history: { type: null, maxAgeMs: Infinity, pageSize: 50, maxPacketCount: 12_000 },
  trail: { type: 'position', maxAgeMs: 6 * HOUR_MS, pageSize: 120, maxPacketCount: 360 }
}

// The prefix also makes every station id a safe object key.
export const formatLogKey = (kind, stationId) => `${kind}:${stationId}`
