import { convertMinutesToDegrees, countAmbiguousDigits, createPosition } from './coordinates.js'

export const UNCOMPRESSED_LENGTH = 19

// 4830.00N/01115.00E>  latitude, symbol table, longitude, symbol code
// 0123456789012345678
const UNCOMPRESSED_PATTERN = /^\d\d[\d ]{2}\.[\d ]{2}[NSns][/\\0-9A-Z]\d{3}[\d ]{2}\.[\d ]{2}[EWew][!-~]/

/** Returns the uncompressed position at the start of `text`, or null. */
export function parseUncompressedPosition(text) {
  if (!UNCOMPRESSED_PATTERN.test(text)) return null

  const latMinuteDigits = text.slice(2, 4) + text.slice(5, 7)
  const lonMinuteDigits = text.slice(12, 14) + text.slice(15, 17)
  // The ambiguity of the latitude applies to the longitude too.
  const ambiguityDigitCount = countAmbiguousDigits(latMinuteDigits)
  const lat = Number(text.slice(0, 2)) + convertMinutesToDegrees(latMinuteDigits, ambiguityDigitCount)
  const lon = Number(text.slice(9, 12)) + convertMinutesToDegrees(lonMinuteDigits, ambiguityDigitCount)
  const isSouth = text[7] === 'S' || text[7] === 's'
  const isWest = text[17] === 'W' || text[17] === 'w'
  return createPosition(isSouth ? -lat : lat, isWest ? -lon : lon, text[8], text[18], ambiguityDigitCount)
}
