export const MAX_SSID = 15
const PASSCODE_SEED = 0x73e2
const PASSCODE_MASK = 0x7fff
// toUpperCase() keeps the dot of the Turkish İ, precomposed or combining.
const DOTTED_CAPITAL_I_PATTERN = /\u0130|I\u0307/g
const NUMERIC_SSID_PATTERN = /^(0|[1-9]\d?)$/

/** Trims and upper-cases typed text, folding full-width and Turkish letters to ASCII. It does not validate. */
export function normalizeCallsign(text) {
  return text.normalize('NFKC').trim().toUpperCase().replace(DOTTED_CAPITAL_I_PATTERN, 'I')
}

export function removeZeroSsid(stationId) {
  return stationId.endsWith('-0') ? stationId.slice(0, -2) : stationId
}

export function normalizeStationId(text) {
  return removeZeroSsid(normalizeCallsign(text))
}

export function formatStationId({ callsign, ssid }) {
  if (!Number.isInteger(ssid) || ssid < 0 || ssid > MAX_SSID) {
    throw new RangeError(`ssid must be an integer from 0 to ${MAX_SSID}, received ${ssid}`)
  }
  return ssid === 0 ? callsign : `${callsign}-${ssid}`
}

/** Returns `{ callsign, ssid }`. `ssid` is a number (0 when absent), or a string for an APRS-IS suffix such as `GW`. */
export function parseStationId(stationId) {
  const hyphenIndex = stationId.indexOf('-')
  if (hyphenIndex === -1) return { callsign: stationId, ssid: 0 }

  const suffix = stationId.slice(hyphenIndex + 1)
  const ssid = NUMERIC_SSID_PATTERN.test(suffix) ? Number(suffix) : suffix
  return { callsign: stationId.slice(0, hyphenIndex), ssid }
}

/** Returns the APRS-IS passcode of `callsign`, ignoring case and SSID. */
export function computePasscode(callsign) {
  const baseCallsign = parseStationId(normalizeCallsign(callsign)).callsign
  let hash = PASSCODE_SEED
  for (let index = 0; index < baseCallsign.length; index++) {
    const bitShift = index % 2 === 0 ? 8 : 0
    hash ^= baseCallsign.charCodeAt(index) << bitShift
  }
  return hash & PASSCODE_MASK
}
