import { HEARTBEAT_INTERVAL_MS, MINUTE_MS, PROTOCOL_TIMING, SECOND_MS } from '@widepath/domain'

export const RELAY_INTERVALS = {
  batchIntervalMs: 250,
  duplicateWindowMs: PROTOCOL_TIMING.duplicateWindowMs,
  tileCheckIntervalMs: 2 * SECOND_MS,
  tileWriteIntervalMs: 30 * SECOND_MS,
  expiryCheckIntervalMs: MINUTE_MS,
  databaseRetryDelayMs: SECOND_MS,
  // APRS-IS sends a keepalive every 20 s.
  silenceTimeoutMs: MINUTE_MS,
  // Every commit renews the lease, so the heartbeat renews it when the feed is idle.
  heartbeatIntervalMs: HEARTBEAT_INTERVAL_MS,
  leaseDurationMs: 30 * SECOND_MS,
  // Leaves 5 min of the function's timeout for the handover.
  handoverDelayMs: 25 * MINUTE_MS,
  successorRetryIntervalMs: MINUTE_MS,
  // The two relays can be on different APRS-IS servers, which do not deliver a packet at the same instant.
  handoverOverlapMs: 2 * SECOND_MS
}
