import { Buffer } from 'buffer'

// `|` and `~` switch TNC channels and `{` starts a message number. Cs matches unpaired surrogates only.
const FORBIDDEN_CHARACTER_PATTERN = /[{|~\p{Cc}\p{Cs}\p{Zl}\p{Zp}]/u
const STATION_ID_PATTERN = /^[A-Za-z0-9-]{1,9}$/
const SINGLE_LINE_PATTERN = /^[^\r\n]+$/

/** Returns the first character that a message, comment or status must not contain, or null. */
export function findForbiddenCharacter(text) {
  return FORBIDDEN_CHARACTER_PATTERN.exec(text)?.[0] ?? null
}

export function assertText(fieldName, text) {
  const character = findForbiddenCharacter(text)
  if (character !== null) throw new RangeError(`${fieldName} must not contain ${JSON.stringify(character)}`)
}

export function assertMatch(fieldName, value, pattern) {
  if (typeof value !== 'string' || !pattern.test(value)) {
    throw new RangeError(`${fieldName} must match ${pattern}, received ${JSON.stringify(value)}`)
  }
}

export function assertStationId(fieldName, value) {
  assertMatch(fieldName, value, STATION_ID_PATTERN)
}

/** On APRS-IS, a line break in `value` would inject a second packet under any callsign. */
export function assertSingleLine(fieldName, value) {
  assertMatch(fieldName, value, SINGLE_LINE_PATTERN)
}

export function assertByteLength(fieldName, text, maxByteCount) {
  const byteCount = Buffer.byteLength(text)
  if (byteCount > maxByteCount) {
    throw new RangeError(`${fieldName} must be at most ${maxByteCount} bytes, received ${byteCount}`)
  }
}

/** Rounds `value` and zero-pads it to exactly `width` characters, sign included. A value that does not fit saturates. */
export function formatInteger(value, width) {
  const integer = Math.round(value)
  if (integer < 0) return `-${formatInteger(-integer, width - 1)}`
  return String(Math.min(integer, 10 ** width - 1)).padStart(width, '0')
}

/** Formats a course or wind direction as 001 to 360. 000 means unknown, so north is 360. */
export function formatDirection(directionDeg) {
  if (!Number.isFinite(directionDeg) || directionDeg < 0) return '000'
  return formatInteger(Math.round(directionDeg) % 360 || 360, 3)
}
