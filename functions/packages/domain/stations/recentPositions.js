import { MINUTE_MS } from '../durations.js'

const DELAYED_POSITION_WINDOW_MS = 5 * MINUTE_MS
// Covers the window at one position every 5 s, and bounds the size of a station that sends more.
const MAX_RECENT_POSITION_COUNT = 60

const FNV_OFFSET_BASIS = 0x811c9dc5
const FNV_PRIME = 0x01000193

/** Returns the 32-bit FNV-1a hash of `payload`. */
export function hashPayload(payload) {
  let hash = FNV_OFFSET_BASIS
  for (let index = 0; index < payload.length; index++) hash = Math.imul(hash ^ payload.charCodeAt(index), FNV_PRIME)
  return hash
}

function isWithinWindow(entry, receivedAt) {
  return receivedAt - entry.receivedAt <= DELAYED_POSITION_WINDOW_MS
}

/** Returns whether the payload repeats a superseded position. A repeat of the latest one is a fixed station's beacon. */
export function isDelayedPosition(recentPositions, { payloadHash, receivedAt }) {
  return recentPositions
    .slice(0, -1)
    .some(entry => entry.payloadHash === payloadHash && isWithinWindow(entry, receivedAt))
}

export function appendRecentPosition(recentPositions, { payloadHash, receivedAt }) {
  return recentPositions
    .filter(entry => entry.payloadHash !== payloadHash && isWithinWindow(entry, receivedAt))
    .concat({ payloadHash, receivedAt })
    .slice(-MAX_RECENT_POSITION_COUNT)
}
