import { i18n } from './i18n'
import { createMeasurementFormatters } from './measurementFormatters'
import { createTimeFormatters } from './timeFormatters'

/** Returns every number, unit and time formatter for a language and a unit system ('metric' or 'imperial'). */
export function createFormatters(language, units) {
  const context = { language, units, t: i18n.getFixedT(language) }
  return { ...createMeasurementFormatters(context), ...createTimeFormatters(context) }
}
