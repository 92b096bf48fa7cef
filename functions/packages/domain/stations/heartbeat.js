import { SECOND_MS } from '../durations.js'

/** A running relay updates `relayStatus/heartbeat` at this interval. */
export const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS
