import { AMBIGUITY_CELL_CENTIMINUTES, CENTIMINUTES_PER_DEGREE } from '../constants.js'
import { assertMatch, formatInteger } from './fields.js'

const LATITUDE_AXIS = { name: 'lat', maxDeg: 90, degreeWidth: 2, positiveLetter: 'N', negativeLetter: 'S' }
const LONGITUDE_AXIS = { name: 'lon', maxDeg: 180, degreeWidth: 3, positiveLetter: 'E', negativeLetter: 'W' }
const MINUTE_DIGIT_COUNT = 4
const SYMBOL_TABLE_PATTERN = /^[/\\0-9A-Z]$/
const SYMBOL_CODE_PATTERN = /^[!-~]$/

// Rounding precedes the split into degrees and minutes, so that minutes never become 60.00.
function roundToCentiminutes(degrees, axis) {
  if (!Number.isFinite(degrees) || Math.abs(degrees) > axis.maxDeg) {
    throw new RangeError(`${axis.name} must be a number from -${axis.maxDeg} to ${axis.maxDeg}, received ${degrees}`)
  }
  return Math.round(Math.abs(degrees) * CENTIMINUTES_PER_DEGREE)
}

function getCellCenterCentiminutes(centiminutes, axis, ambiguityDigitCount) {
  if (ambiguityDigitCount === 0) return centiminutes

  const cellCentiminutes = AMBIGUITY_CELL_CENTIMINUTES[ambiguityDigitCount]
  const lastCellIndex = (axis.maxDeg * CENTIMINUTES_PER_DEGREE) / cellCentiminutes - 1
  const cellIndex = Math.min(Math.floor(centiminutes / cellCentiminutes), lastCellIndex)
  return (cellIndex + 0.5) * cellCentiminutes
}

function reduceCoordinate(degrees, axis, ambiguityDigitCount) {
  const centiminutes = getCellCenterCentiminutes(roundToCentiminutes(degrees, axis), axis, ambiguityDigitCount)
  const isNegative = degrees < 0 && centiminutes > 0
  return (isNegative ? -centiminutes : centiminutes) / CENTIMINUTES_PER_DEGREE
}

/** Returns what a receiver decodes: the position to 0.01 minutes, or the centre of its ambiguity cell. */
export function reducePrecision({ lat, lon }, ambiguityDigitCount) {
  if (!Number.isInteger(ambiguityDigitCount) || ambiguityDigitCount < 0 || ambiguityDigitCount > MINUTE_DIGIT_COUNT) {
    throw new RangeError(`ambiguityDigitCount must be an integer from 0 to 4, received ${ambiguityDigitCount}`)
  }
  return {
    lat: reduceCoordinate(lat, LATITUDE_AXIS, ambiguityDigitCount),
    lon: reduceCoordinate(lon, LONGITUDE_AXIS, ambiguityDigitCount)
  }
}

function formatCoordinate(degrees, axis, ambiguityDigitCount) {
  const centiminutes = roundToCentiminutes(degrees, axis)
  const degreeDigits = formatInteger(Math.floor(centiminutes / CENTIMINUTES_PER_DEGREE), axis.degreeWidth)
  const minuteDigits = formatInteger(centiminutes % CENTIMINUTES_PER_DEGREE, MINUTE_DIGIT_COUNT)
    .slice(0, MINUTE_DIGIT_COUNT - ambiguityDigitCount)
    .padEnd(MINUTE_DIGIT_COUNT)
  const hemisphere = degrees < 0 ? axis.negativeLetter : axis.positiveLetter
  return `${degreeDigits}${minuteDigits.slice(0, 2)}.${minuteDigits.slice(2)}${hemisphere}`
}

/** Returns the 19 characters of an uncompressed position and its symbol, such as `4830.00N/01115.00E>`. */
export function formatCoordinates({ lat, lon, symbolTable, symbolCode, ambiguityDigitCount }) {
  assertMatch('symbolTable', symbolTable, SYMBOL_TABLE_PATTERN)
  assertMatch('symbolCode', symbolCode, SYMBOL_CODE_PATTERN)

  const blankDigitCount = ambiguityDigitCount ?? 0
  const position = reducePrecision({ lat, lon }, blankDigitCount)
  const latField = formatCoordinate(position.lat, LATITUDE_AXIS, blankDigitCount)
  const lonField = formatCoordinate(position.lon, LONGITUDE_AXIS, blankDigitCount)
  return `${latField}${symbolTable}${lonField}${symbolCode}`
}
