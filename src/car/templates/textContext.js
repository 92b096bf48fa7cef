import { createSelector } from '@reduxjs/toolkit'

import { i18n } from '../../i18n'
import { selectFormatters, selectLanguage, selectUnits } from '../../store/settings'

/** `{ t, formatters, units }`. It changes with the language and the units, which rebuilds every template. */
export const selectTextContext = createSelector(
  [selectLanguage, selectFormatters, selectUnits],
  (language, formatters, units) => ({ t: i18n.getFixedT(language), formatters, units })
)
