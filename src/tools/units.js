import { KMH_PER_MPH, METERS_PER_FOOT } from '@widepath/aprs'

const METERS_PER_MILE = KMH_PER_MPH * 1000

// A displayed value is `storedValue / size + offset`. `name` is the unit's key in the translations.
const defineUnit = (name, size, fractionDigitCount = 0, offset = 0) => ({ name, size, fractionDigitCount, offset })

const UNITS_BY_QUANTITY = {
  distanceM: { metric: defineUnit('km', 1000, 1), imperial: defineUnit('mi', METERS_PER_MILE, 1) },
  altitudeM: { metric: defineUnit('m', 1), imperial: defineUnit('ft', METERS_PER_FOOT) },
  speedKmh: { metric: defineUnit('kmh', 1), imperial: defineUnit('mph', KMH_PER_MPH) },
  climbRateMps: { metric: defineUnit('mps', 1, 1), imperial: defineUnit('fpm', METERS_PER_FOOT / 60) },
  tempC: { metric: defineUnit('celsius', 1, 1), imperial: defineUnit('fahrenheit', 5 / 9, 1, 32) },
  pressureHpa: { metric: defineUnit('hpa', 1), imperial: defineUnit('inhg', 33.8639, 2) },
  rainMm: { metric: defineUnit('mm', 1, 1), imperial: defineUnit('in', 25.4, 2) },
  humidityPct: { metric: defineUnit('percent', 1), imperial: defineUnit('percent', 1) }
}

/** Returns `{ name, fractionDigitCount }` for a quantity in the 'metric' or 'imperial' unit system. */
export function getDisplayUnit(quantity, unitSystem) {
  return UNITS_BY_QUANTITY[quantity][unitSystem]
}

export function convertToDisplayUnit(quantity, storedValue, unitSystem) {
  const { size, offset } = getDisplayUnit(quantity, unitSystem)
  return storedValue / size + offset
}

export function convertFromDisplayUnit(quantity, displayedValue, unitSystem) {
  const { size, offset } = getDisplayUnit(quantity, unitSystem)
  return (displayedValue - offset) * size
}
