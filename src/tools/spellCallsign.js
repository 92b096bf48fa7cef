const CALLSIGN_PATTERN = /\b[A-Z\d]?[A-Z]\d[A-Z\d]{0,3}[A-Z](?:-[A-Z\d]{1,2})?\b/g

/** Separates the characters of a station id, so that a screen reader spells it instead of pronouncing it. */
export function spellCallsign(stationId) {
  return [...stationId].join(' ')
}

/** Spells each callsign, with its SSID, that occurs in `text`. */
export function spellCallsignsInText(text) {
  return text.replace(CALLSIGN_PATTERN, spellCallsign)
}
