import { ANALOG_CHANNEL_COUNT, DIGITAL_CHANNEL_COUNT } from '../constants.js'
import { assertMatch, assertText, formatInteger } from './fields.js'
import { formatAddressee } from './message.js'

const SEQUENCE_MODULUS = 1000
const LIST_ITEM_PATTERN = /^[^,]*$/

function formatBits(bits) {
  return Array.from({ length: DIGITAL_CHANNEL_COUNT }, (_, index) => (bits[index] ? '1' : '0')).join('')
}

/** Returns the information field of a telemetry frame. `analog` has five raw values, written as three digits each. */
export function encodeTelemetry({ seq, analog, digital = [] }) {
  const values = [seq % SEQUENCE_MODULUS, ...analog]
  if (analog.length !== ANALOG_CHANNEL_COUNT || !values.every(Number.isFinite)) {
    throw new RangeError(`seq and ${ANALOG_CHANNEL_COUNT} analog values must be numbers, received ${values}`)
  }
  return `T#${values.map(value => formatInteger(value, 3)).join(',')},${formatBits(digital)}`
}

function formatList(fieldName, items) {
  items.forEach(item => assertMatch(fieldName, item, LIST_ITEM_PATTERN))
  return items.join(',')
}

function formatDefinition({ labels, units, coefficients, bitSense, projectName = '' }) {
  if (labels) return `PARM.${formatList('label', labels)}`
  if (units) return `UNIT.${formatList('unit', units)}`
  if (coefficients) return `EQNS.${coefficients.flat().join(',')}`
  return `BITS.${formatBits(bitSense)},${projectName}`
}

/**
 * Returns the information field of a telemetry definition. `definition` has one of `labels`, `units`,
 * `coefficients` (`[a, b, c]` per channel), or `bitSense` with `projectName`.
 */
export function encodeTelemetryDefinition({ stationId, ...definition }) {
  const text = formatDefinition(definition)
  assertText('definition', text)
  return formatAddressee(stationId) + text
}
