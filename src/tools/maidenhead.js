const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWX'
const SQUARES_PER_FIELD = 10
const SUBSQUARES_PER_SQUARE = 24
const SUBSQUARES_PER_AXIS = 18 * SQUARES_PER_FIELD * SUBSQUARES_PER_SQUARE
// Keeps a position on a grid line, such as 11° 20′, from being rounded into the previous subsquare.
const ROUNDING_TOLERANCE = 1e-9

/** Returns the field, square and subsquare characters at `fraction` (0 to 1) of an axis. */
function encodeAxis(fraction) {
  const subsquareIndex = Math.min(
    Math.floor(fraction * SUBSQUARES_PER_AXIS + ROUNDING_TOLERANCE),
    SUBSQUARES_PER_AXIS - 1
  )
  const squareIndex = Math.floor(subsquareIndex / SUBSQUARES_PER_SQUARE)
  return [
    LETTERS[Math.floor(squareIndex / SQUARES_PER_FIELD)],
    String(squareIndex % SQUARES_PER_FIELD),
    LETTERS[subsquareIndex % SUBSQUARES_PER_SQUARE].toLowerCase()
  ]
}

/** Returns the six-character Maidenhead locator of a position, such as `CM87rx`. */
export function formatLocator({ lat, lon }) {
  const latCharacters = encodeAxis((lat + 90) / 180)
  const lonCharacters = encodeAxis((lon + 180) / 360)
  return lonCharacters.map((lonCharacter, index) => lonCharacter + latCharacters[index]).join('')
}
