const IDENTITY_COEFFICIENTS = [0, 1, 0]
const MAX_FRACTION_DIGIT_COUNT = 3

/** Returns the value of one analog channel of `frame`, scaled by the equation of `definition`, or null. */
export function getAnalogValue(frame, definition, channelIndex) {
  const rawValue = frame.analog[channelIndex]
  if (rawValue === null) return null
  const [quadratic, linear, offset] = definition?.coefficients?.[channelIndex] ?? IDENTITY_COEFFICIENTS
  const value = quadratic * rawValue ** 2 + linear * rawValue + offset
  return Number.isFinite(value) ? value : null
}

function getNames(definition, nameIndex) {
  return { label: definition?.labels?.[nameIndex] || null, unit: definition?.units?.[nameIndex] || null }
}

/** Returns `{ index, label, unit, value }` for each analog channel that has a value. */
export function getAnalogChannels(frame, definition) {
  return frame.analog
    .map((_rawValue, index) => ({
      index,
      ...getNames(definition, index),
      value: getAnalogValue(frame, definition, index)
    }))
    .filter(channel => channel.value !== null)
}

/**
 * Returns `{ index, label, unit, isActive }` for the digital channels. A bit is active when it equals its bit sense,
 * and its `unit` names that state. Where the station names some bits, the unnamed inactive ones are unused.
 */
export function getDigitalChannels(frame, definition) {
  const channels = (frame.digital ?? []).map((bit, index) => ({
    index,
    ...getNames(definition, frame.analog.length + index),
    isActive: bit === (definition?.bitSense?.[index] ?? true)
  }))
  const hasLabels = channels.some(channel => channel.label)
  return hasLabels ? channels.filter(channel => channel.label || channel.isActive) : channels
}

/** Returns how many fraction digits show `value` without trailing zeros. */
export function getFractionDigitCount(value) {
  const [, fraction = ''] = value.toFixed(MAX_FRACTION_DIGIT_COUNT).split('.')
  return Math.min(fraction.replace(/0+$/, '').length, MAX_FRACTION_DIGIT_COUNT)
}
