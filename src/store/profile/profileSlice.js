import { createSlice } from '@reduxjs/toolkit'
import { computePasscode, formatStationId } from '@widepath/aprs'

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
    intervalSec: 600,
    smartFastKmh: 80,
    smartSlowKmh: 5,
    smartSlowRateSec: 1800,
    smartFastRateSec: 60,
    turnAngleDeg: 28,
    ambiguityDigitCount: 0,
    privacyZone: null,
    transmitVia: 'internet',
    carTraffic: false
  },
  reducers: {
    updateProfile(state, { payload: changes }) {
      Object.assign(state, changes)
    }
  }
})

export const { updateProfile } = profileSlice.actions

export const selectProfile = state => state.profile
export const selectCallsign = state => state.profile.callsign
export const selectOwnStationId = ({ profile }) => (profile.callsign ? formatStationId(profile) : null)
export const selectHasValidPasscode = ({ profile }) =>
  profile.callsign !== null && profile.passcode === computePasscode(profile.callsign)
