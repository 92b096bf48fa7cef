// eslint-disable-next-line no-control-regex -- Trackers pad their text with NUL and other control characters.
const CONTROL_CHARACTERS_PATTERN = /[\x00-\x1f\x7f]+/g

/** Returns `text` trimmed and without control characters, or null when nothing remains. */
export function cleanText(text) {
  return text.replace(CONTROL_CHARACTERS_PATTERN, ' ').trim() || null
}

/** Returns the input of a regular expression `match` without the matched part. */
export function removeMatch(match) {
  return match.input.slice(0, match.index) + match.input.slice(match.index + match[0].length)
}

/** Returns the decimal number at the start of `field`, or null for an absent, non-numeric or overflowing field. */
export function parseNumber(field) {
  const value = parseFloat(field)
  return Math.abs(value) <= Number.MAX_SAFE_INTEGER ? value : null
}
