import { INTERNET_PATH, LOCAL_DIGIPEATER_ID, LOCAL_GATEWAY_ID } from '../networkIds.js'

/** `path` is the packet's path on APRS-IS. `rfPath` is its path at the simulated TNC, or null when out of range. */
function buildGatedPaths(rfPath, gatewayId) {
  const isInTncRange = gatewayId === LOCAL_GATEWAY_ID || rfPath.includes(`${LOCAL_DIGIPEATER_ID}*`)
  return { path: [...rfPath, 'qAR', gatewayId], rfPath: isInTncRange ? rfPath : null }
}

export const INTERNET_PATHS = { path: INTERNET_PATH, rfPath: null }
export const DIRECT_PATHS = buildGatedPaths(['WIDE2-1'], LOCAL_GATEWAY_ID)
export const EAST_BAY_PATHS = buildGatedPaths([`${LOCAL_DIGIPEATER_ID}*`], 'QE6GW-10')
export const NORTH_BAY_PATHS = buildGatedPaths(['QN6TAM-3*', 'WIDE2-1'], 'QE6GW-10')
export const PENINSULA_PATHS = buildGatedPaths(['QN6SKY-3*', 'WIDE2-1'], 'QE6SJC-10')
export const SOUTH_BAY_PATHS = buildGatedPaths(['QN6HAM-3*', 'WIDE2-1'], 'QE6SJC-10')
export const TWO_HOP_PATHS = buildGatedPaths(['QN6VAC-3', `${LOCAL_DIGIPEATER_ID}*`], LOCAL_GATEWAY_ID)
