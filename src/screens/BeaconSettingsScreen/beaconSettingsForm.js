import * as v from 'valibot'

import { parseDecimal } from '../../tools/parseDecimal'
import { findPresetName, SMART_PRESETS } from '../../tools/smartBeaconing'
import { convertFromDisplayUnit, convertToDisplayUnit } from '../../tools/units'

/** The range of each smart parameter, in the unit that the form displays. */
export const RANGE_BY_FIELD = {
  smartFastKmh: { min: 2, max: 300 },
  smartFastRateSec: { min: 15, max: 3600 },
  smartSlowKmh: { min: 1, max: 100 },
  smartSlowRateSec: { min: 60, max: 7200 },
  turnAngleDeg: { min: 5, max: 180 }
}

const SMART_FIELD_NAMES = Object.keys(RANGE_BY_FIELD)
const SPEED_FIELD_NAMES = ['smartFastKmh', 'smartSlowKmh']

const mapSmartFields = getValue => Object.fromEntries(SMART_FIELD_NAMES.map(name => [name, getValue(name)]))

function buildFieldSchema(name) {
  const { min, max } = RANGE_BY_FIELD[name]
  return v.pipe(
    v.string(),
    v.transform(parseDecimal),
    v.number('notNumeric'),
    v.check(value => value >= min && value <= max, 'outOfRange')
  )
}

export const BEACON_SETTINGS_SCHEMA = v.pipe(
  v.object({ ...mapSmartFields(buildFieldSchema), intervalSec: v.number(), ambiguityDigitCount: v.number() }),
  v.forward(
    v.check(values => values.smartSlowKmh < values.smartFastKmh, 'slowSpeedTooHigh'),
    ['smartSlowKmh']
  ),
  v.forward(
    v.check(values => values.smartSlowRateSec >= values.smartFastRateSec, 'slowRateTooShort'),
    ['smartSlowRateSec']
  )
)

/** Returns the text of each smart field in `units`. The speeds of a preset are shown as whole numbers. */
export function formatSmartFields(settings, units) {
  const fractionDigitCount = findPresetName(settings) === 'custom' ? 1 : 0
  return mapSmartFields(name => {
    const isSpeed = SPEED_FIELD_NAMES.includes(name)
    const value = isSpeed ? convertToDisplayUnit('speedKmh', settings[name], units) : settings[name]
    return String(Number(value.toFixed(fractionDigitCount)))
  })
}

/** Returns the name of the preset that `formValues` (typed or parsed) display, or null. */
export function findDisplayedPresetName(formValues, units) {
  function isDisplayed(presetName) {
    const presetTexts = formatSmartFields(SMART_PRESETS[presetName], units)
    return SMART_FIELD_NAMES.every(name => String(formValues[name]) === presetTexts[name])
  }
  return Object.keys(SMART_PRESETS).find(isDisplayed) ?? null
}

/** Converts the output of BEACON_SETTINGS_SCHEMA to profile fields. */
export function buildProfileChanges(formValues, units) {
  const presetName = findDisplayedPresetName(formValues, units)
  if (presetName) return { ...formValues, ...SMART_PRESETS[presetName] }
  return {
    ...formValues,
    smartFastKmh: convertFromDisplayUnit('speedKmh', formValues.smartFastKmh, units),
    smartSlowKmh: convertFromDisplayUnit('speedKmh', formValues.smartSlowKmh, units)
  }
}
