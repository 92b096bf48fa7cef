/** Intervals of messages and beacons. Each entry point hands them in, so that the dev entries can shorten them. */
export const PROTOCOL_TIMING = {
  duplicateWindowMs: 30_000,
  // APRS-IS drops an identical packet that arrives within about 31 s of the previous one.
  minRetransmitIntervalMs: 32_000,
  // Retries are due at 1, 2 and 4 times this offset after the first transmission.
  firstRetryOffsetMs: 30_000,
  ackTimeoutMs: 210_000,
  minBeaconGapMs: 15_000,
  // A stop causes an arrival beacon only after this much continuous movement.
  minMovingDurationMs: 60_000
}
