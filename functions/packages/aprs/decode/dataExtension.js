import { KMH_PER_KNOT } from '../constants.js'
import { validateCourse } from './coordinates.js'

const EXTENSION_LENGTH = 7
const COURSE_AND_SPEED_PATTERN = /^[\d. ]{3}\/[\d. ]{3}/
// Power, height and gain (optionally with a beacon rate), radio range, or direction-finding signal strength.
const ANTENNA_PATTERN = /^(?:PHG\d[0-~]\d\d(?:[0-9A-Z](?=\/))?|RNG\d{4}|DFS\d[0-~]\d\d)/
const BEARING_PATTERN = /^\/\d{3}\/\d{3}/
const AREA_SHAPE_PATTERN = /^\d{3}[/1]\d{3}/
const DIRECTION_FINDER_SYMBOL = '/\\'
const AREA_SYMBOL = '\\l'

/** Copies course and speed from the start of `text` to `position`. Returns `text` without its data extension. */
export function extractDataExtension(position, text) {
  const symbol = position.symbolTable + position.symbolCode
  if (symbol === AREA_SYMBOL) return text.replace(AREA_SHAPE_PATTERN, '')
  if (!COURSE_AND_SPEED_PATTERN.test(text)) return text.replace(ANTENNA_PATTERN, '')

  const speedKnots = parseInt(text.slice(4, EXTENSION_LENGTH), 10)
  position.speedKmh = Number.isNaN(speedKnots) ? null : speedKnots * KMH_PER_KNOT
  position.courseDeg = validateCourse(parseInt(text.slice(0, 3), 10))

  const remainingText = text.slice(EXTENSION_LENGTH)
  return symbol === DIRECTION_FINDER_SYMBOL ? remainingText.replace(BEARING_PATTERN, '') : remainingText
}
