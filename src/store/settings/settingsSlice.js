import { createSelector, createSlice } from '@reduxjs/toolkit'

import { createFormatters } from '../../i18n'

export const settingsSlice = createSlice({
  name: 'settings',
  // A `language` or `units` of null follows `deviceDefaults`.
  initialState: {
    language: null,
    theme: 'system',
    units: null,
    nearbyRadiusKm: 50,
    notifyMessages: true,
    hasCompletedOnboarding: false,
    deviceDefaults: { language: 'en', units: 'metric' }
  },
  reducers: {
    updateSettings(state, { payload: changes }) {
      Object.assign(state, changes)
    }
  }
})

export const { updateSettings } = settingsSlice.actions

export const selectChosenLanguage = state => state.settings.language
export const selectDeviceLanguage = state => state.settings.deviceDefaults.language
export const selectLanguage = state => selectChosenLanguage(state) ?? selectDeviceLanguage(state)
export const selectTheme = state => state.settings.theme
export const selectUnits = state => state.settings.units ?? state.settings.deviceDefaults.units
export const selectNearbyRadiusKm = state => state.settings.nearbyRadiusKm
export const selectNotifyMessages = state => state.settings.notifyMessages
export const selectHasCompletedOnboarding = state => state.settings.hasCompletedOnboarding
export const selectFormatters = createSelector([selectLanguage, selectUnits], createFormatters)
