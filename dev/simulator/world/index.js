// The browser bundles this directory, so it has no Node imports.
import { DRIVE_WAYPOINTS } from './bayArea/waypoints.js'
import { buildReturnRoute } from './routes.js'

export { createWorld } from './createWorld.js'
export { getRoutePosition } from './routes.js'

const [[homeLat, homeLon]] = DRIVE_WAYPOINTS

/** The position of the simulated phone, and a route that starts there. */
export const HOME_POSITION = { lat: homeLat, lon: homeLon }
export const DRIVE_ROUTE = buildReturnRoute(DRIVE_WAYPOINTS)
