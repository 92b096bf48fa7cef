const EARTH_RADIUS_M = 6_371_008.8
export const RADIANS_PER_DEGREE = Math.PI / 180
export const METERS_PER_LAT_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE

/** Wraps a longitude, or a difference of two angles, into the range from -180 to 180 degrees. */
export function wrapDegrees(angleDeg) {
  return angleDeg - 360 * Math.round(angleDeg / 360)
}

/** Returns the great-circle distance between two `{ lat, lon }` positions. */
export function getDistanceM(origin, target) {
  const halfLatDelta = ((target.lat - origin.lat) * RADIANS_PER_DEGREE) / 2
  const halfLonDelta = ((target.lon - origin.lon) * RADIANS_PER_DEGREE) / 2
  const latitudeFactor = Math.cos(origin.lat * RADIANS_PER_DEGREE) * Math.cos(target.lat * RADIANS_PER_DEGREE)
  const haversine = Math.sin(halfLatDelta) ** 2 + latitudeFactor * Math.sin(halfLonDelta) ** 2
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)))
}

/** Returns the initial bearing from `origin` to `target`, clockwise from true north, from 0 up to 360. */
export function getBearingDeg(origin, target) {
  const originLat = origin.lat * RADIANS_PER_DEGREE
  const targetLat = target.lat * RADIANS_PER_DEGREE
  const lonDelta = (target.lon - origin.lon) * RADIANS_PER_DEGREE
  const east = Math.sin(lonDelta) * Math.cos(targetLat)
  const north =
    Math.cos(originLat) * Math.sin(targetLat) - Math.sin(originLat) * Math.cos(targetLat) * Math.cos(lonDelta)
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360
}
