/** Separates the characters of a station id, so that a screen reader spells it instead of pronouncing it. */
export function spellCallsign(stationId) {
  return [...stationId].join(' ')
}
