import { HOUR_MS, SECOND_MS } from '@widepath/domain'

import { DRIVE_ROUTE, getRoutePosition } from '../../simulator/world'

const FIX_INTERVAL_MS = SECOND_MS
const DRIVE_SPEED_KMH = 80
const DRIVE_STEP_KM = (DRIVE_SPEED_KMH * FIX_INTERVAL_MS) / HOUR_MS
const MEAN_ALTITUDE_M = 110
const ALTITUDE_AMPLITUDE_M = 60

// Invented terrain, so that a recorded drive has an elevation profile.
function getAltitudeM(driveDistanceKm) {
  return MEAN_ALTITUDE_M - ALTITUDE_AMPLITUDE_M * Math.cos(driveDistanceKm)
}

function advanceDrive(driveDistanceKm) {
  const altitudeM = getAltitudeM(driveDistanceKm)
  return {
    position: { ...getRoutePosition(DRIVE_ROUTE, driveDistanceKm), altitudeM, speedKmh: DRIVE_SPEED_KMH },
    driveDistanceKm: driveDistanceKm + DRIVE_STEP_KM
  }
}

/** Reports the phone's position to the fake `location` service every second, moving it while a drive is active. */
export function startGps(location, { getState, updateState }) {
  setInterval(() => {
    const { driveDistanceKm } = getState()
    if (driveDistanceKm !== null) updateState(advanceDrive(driveDistanceKm))

    const { position } = getState()
    if (position) location.emitFix({ speedKmh: 0, ...position })
  }, FIX_INTERVAL_MS)
}
