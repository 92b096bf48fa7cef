import { convertToDisplayUnit, getDisplayUnit } from '../tools/units'

const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ')
const COMPASS_POINT_WIDTH_DEG = 360 / COMPASS_POINTS.length
// Shorter distances are shown in metres or feet.
const MIN_LONG_DISTANCE_M = { metric: 999.5, imperial: 304.6 }
const MIN_DISTANCE_WITHOUT_FRACTION = 99.95

export function createMeasurementFormatters({ language, units, t }) {
  // Constructing an Intl.NumberFormat is slow on Hermes.
  const numberFormats = []

  function formatNumber(value, fractionDigitCount = 0) {
    numberFormats[fractionDigitCount] ??= new Intl.NumberFormat(language, {
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount
    })
    const roundsToZero = Math.abs(value) * 10 ** fractionDigitCount < 0.5
    return numberFormats[fractionDigitCount].format(roundsToZero ? 0 : value)
  }

  function getUnitLabel(quantity) {
    return t(`units.${getDisplayUnit(quantity, units).name}`)
  }

  /** Returns the strings `{ value, unit }` for a quantity of tools/units, such as `('speedKmh', 86)`. */
  function getMeasurement(quantity, storedValue) {
    const isDistance = quantity === 'distanceM'
    if (isDistance && storedValue < MIN_LONG_DISTANCE_M[units]) return getMeasurement('altitudeM', storedValue)

    const value = convertToDisplayUnit(quantity, storedValue, units)
    const hasFraction = !isDistance || value < MIN_DISTANCE_WITHOUT_FRACTION
    const fractionDigitCount = hasFraction ? getDisplayUnit(quantity, units).fractionDigitCount : 0
    return { value: formatNumber(value, fractionDigitCount), unit: getUnitLabel(quantity) }
  }

  function formatMeasurement(quantity, storedValue) {
    return t('units.measurement', getMeasurement(quantity, storedValue))
  }

  /** Formats a search radius in whole kilometres or miles. */
  function formatRadius(radiusKm) {
    const value = formatNumber(convertToDisplayUnit('distanceM', radiusKm * 1000, units))
    return t('units.measurement', { value, unit: getUnitLabel('distanceM') })
  }

  function formatCompassPoint(bearingDeg) {
    const index = Math.round(bearingDeg / COMPASS_POINT_WIDTH_DEG) % COMPASS_POINTS.length
    return t(`compass.${COMPASS_POINTS[index]}`)
  }

  return { formatNumber, getUnitLabel, getMeasurement, formatMeasurement, formatRadius, formatCompassPoint }
}
