import { registerSettingsListeners } from './settingsListeners'
import { settingsSlice } from './settingsSlice'

export * from './settingsSlice'

export const settingsDomain = {
  slice: settingsSlice,
  persistOptions: { blacklist: ['deviceDefaults'] },
  registerListeners: registerSettingsListeners
}
