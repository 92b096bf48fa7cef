import { findSupportedLanguage, i18n } from '../../i18n'
import { watchSelector } from '../effects'
import { selectIsForeground } from '../runtime'
import { selectLanguage, updateSettings } from './settingsSlice'

export function registerSettingsListeners(startListening) {
  // Android keeps the process running when the user changes the system language.
  watchSelector(startListening, selectIsForeground, (_isForeground, { dispatch, extra: { device } }) => {
    const deviceDefaults = {
      language: findSupportedLanguage(device.getLanguageTags()),
      units: device.usesMetricSystem() ? 'metric' : 'imperial'
    }
    dispatch(updateSettings({ deviceDefaults }))
  })

  watchSelector(startListening, selectLanguage, language => i18n.changeLanguage(language))
}
