import { createSelector, createSlice } from '@reduxjs/toolkit'
import { formatStationId } from '@widepath/aprs'
import { isPasscodeValid } from '@widepath/domain'

import { SMART_PRESETS } from '../../tools/smartBeaconing'

export const isAutoBeaconMode = beaconMode => beaconMode === 'interval' || beaconMode === 'smart'

export const profileSlice = createSlice({
  name: 'profile',
  initialState: {
    callsign: null,
    ssid: 0,
    passcode: null,
    licenseConfirmed: false,
    symbolTable: '/',
    symbolCode: '[',
    comment: '',
    beaconMode: 'off',
    lastAutoBeaconMode: 'smart',
    intervalSec: 600,
    ...SMART_PRESETS.car,
    ambiguityDigitCount: 0,
    privacyZone: null,
    hasDeclinedPrivacyZone: false,
    transmitVia: 'internet',
    carTraffic: false
  },
  reducers: {
    updateProfile(state, { payload: changes }) {
      Object.assign(state, changes)
      if (isAutoBeaconMode(state.beaconMode)) state.lastAutoBeaconMode = state.beaconMode
    }
  }
})

export const { updateProfile } = profileSlice.actions

export const selectProfile = state => state.profile
export const selectCallsign = state => state.profile.callsign
export const selectOwnStationId = ({ profile }) => (profile.callsign ? formatStationId(profile) : null)
export const selectHasValidPasscode = createSelector([selectProfile], isPasscodeValid)
export const selectBeaconMode = state => state.profile.beaconMode
export const selectPrivacyZone = state => state.profile.privacyZone
export const selectNeedsPrivacyZoneOffer = ({ profile }) => !profile.privacyZone && !profile.hasDeclinedPrivacyZone
