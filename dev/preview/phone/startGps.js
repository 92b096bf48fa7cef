import { HOUR_MS, SECOND_MS } from '@widepath/domain'

import { DRIVE_ROUTE, getRoutePosition } from '../../simulator/world'

const FIX_INTERVAL_MS = SECOND_MS
const DRIVE_SPEED_KMH = 80
const DRIVE_STEP_KM = (DRIVE_SPEED_KMH * FIX_INTERVAL_MS) / HOUR_MS

function advanceDrive(driveDistanceKm) {
  return {
    position: { ...getRoutePosition(DRIVE_ROUTE, driveDistanceKm), speedKmh: DRIVE_SPEED_KMH },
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
