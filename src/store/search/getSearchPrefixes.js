import { normalizeStationId } from '@widepath/aprs'
import { getSearchKey } from '@widepath/domain'

// Spaces, hyphens, dashes, the minus sign and the prolonged sound mark that a Japanese keyboard types for a hyphen.
const SSID_SEPARATOR_PATTERN = /[\s\-\u2010-\u2015\u2212\u30fc]+/g
// Radio amateurs write a zero with a slash.
const SLASHED_ZERO_PATTERN = /Ø/g

/**
 * Returns the prefixes that `query` can mean: itself, as an object's name can contain any character, and its reading
 * as a callsign, if that differs. `q2def 9` gives `Q2DEF 9` and `Q2DEF-9`.
 */
export function getSearchPrefixes(query) {
  const literalPrefix = getSearchKey(query)
  const callsignPrefix = normalizeStationId(
    literalPrefix.replace(SSID_SEPARATOR_PATTERN, '-').replace(SLASHED_ZERO_PATTERN, '0')
  )
  return [...new Set([literalPrefix, callsignPrefix])].filter(Boolean)
}
