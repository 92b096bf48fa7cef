// The car formats these values itself, in the system's language.
import { MINUTE_MS, SECOND_MS } from '@widepath/domain'

import { convertToDisplayUnit } from '../../tools/units'

const SHORT_UNIT_NAMES = { metric: 'meters', imperial: 'feet' }
const LONG_UNIT_NAMES = { metric: 'kilometers', imperial: 'miles' }
const SHORT_VALUE_LIMIT = 1000

export function buildHostDistance(distanceM, units) {
  const shortValue = Math.round(convertToDisplayUnit('altitudeM', distanceM, units))
  if (shortValue < SHORT_VALUE_LIMIT) return { value: shortValue, unit: SHORT_UNIT_NAMES[units] }

  const longValue = convertToDisplayUnit('distanceM', distanceM, units)
  return { value: Number(longValue.toFixed(1)), unit: LONG_UNIT_NAMES[units] }
}

/** Returns a duration of at least one whole minute: CarPlay has no smaller unit. */
export function getHostDurationSec(durationMs) {
  return (Math.max(Math.round(durationMs / MINUTE_MS), 1) * MINUTE_MS) / SECOND_MS
}
