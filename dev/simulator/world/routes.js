import { wrapToPeriod } from './cycles.js'

// Routes span tens of kilometers, so they are computed on a flat projection.
const KM_PER_DEGREE = 111.195
const RADIANS_PER_DEGREE = Math.PI / 180

function getKmPerLonDegree(lat) {
  return KM_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)
}

/** Returns the `[lat, lon]` that lies `distanceKm` from the first argument in the direction `bearingDeg`. */
export function offsetCoordinates([lat, lon], bearingDeg, distanceKm) {
  const bearing = bearingDeg * RADIANS_PER_DEGREE
  return [
    lat + (distanceKm * Math.cos(bearing)) / KM_PER_DEGREE,
    lon + (distanceKm * Math.sin(bearing)) / getKmPerLonDegree(lat)
  ]
}

function buildSegment([lat, lon], [endLat, endLon]) {
  const latDelta = endLat - lat
  const lonDelta = endLon - lon
  const northKm = latDelta * KM_PER_DEGREE
  const eastKm = lonDelta * getKmPerLonDegree(lat)
  const courseDeg = wrapToPeriod(Math.atan2(eastKm, northKm) / RADIANS_PER_DEGREE, 360)
  return { lat, lon, latDelta, lonDelta, courseDeg, lengthKm: Math.hypot(eastKm, northKm) }
}

/** Builds a closed route through `waypoints` (`[lat, lon]`). Distance 0 is at the waypoint `startIndex`. */
export function buildLoopRoute(waypoints, startIndex = 0) {
  const getWaypoint = index => waypoints[(startIndex + index) % waypoints.length]
  const segments = waypoints.map((_, index) => buildSegment(getWaypoint(index), getWaypoint(index + 1)))
  return { segments, lengthKm: segments.reduce((sum, segment) => sum + segment.lengthKm, 0) }
}

/** Builds a route that runs to the last of `waypoints` and returns the same way. */
export function buildReturnRoute(waypoints, startIndex) {
  return buildLoopRoute([...waypoints, ...waypoints.slice(1, -1).reverse()], startIndex)
}

/** Returns `{ lat, lon, courseDeg }` after `distanceKm` on `route`, which repeats in both directions. */
export function getRoutePosition({ segments, lengthKm }, distanceKm) {
  let remainingKm = wrapToPeriod(distanceKm, lengthKm)
  let index = 0
  while (index < segments.length - 1 && remainingKm >= segments[index].lengthKm) {
    remainingKm -= segments[index].lengthKm
    index += 1
  }
  const segment = segments[index]
  const fraction = remainingKm / segment.lengthKm
  return {
    lat: segment.lat + fraction * segment.latDelta,
    lon: segment.lon + fraction * segment.lonDelta,
    courseDeg: segment.courseDeg
  }
}
