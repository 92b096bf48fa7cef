export const MAX_RETRY_COUNT = 3

/** Returns the offset of a retry from the first transmission. The step after the last retry is the ack timeout. */
function getOffsetMs(retryNumber, timing) {
  if (retryNumber === 0) return 0
  if (retryNumber > MAX_RETRY_COUNT) return timing.ackTimeoutMs

  const nominalOffsetMs = timing.firstRetryOffsetMs * 2 ** (retryNumber - 1)
  return Math.max(nominalOffsetMs, getOffsetMs(retryNumber - 1, timing) + timing.minRetransmitIntervalMs)
}

/**
 * Returns how long a message waits for an ack after transmission number `transmitCount`, counted from 1.
 * The wait starts at that transmission, so a delayed retry postpones the later ones instead of causing a burst.
 */
export function getAckWaitMs(transmitCount, timing) {
  return Math.round(getOffsetMs(transmitCount, timing) - getOffsetMs(transmitCount - 1, timing))
}
