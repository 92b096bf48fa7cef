// Bounds are `{ west, south, east, north }` in degrees. `west` exceeds `east` across the antimeridian.
import { METERS_PER_LAT_DEGREE, RADIANS_PER_DEGREE, wrapDegrees } from './geodesy'

function getEastwardOffsetDeg(west, lon) {
  return lon >= west ? lon - west : lon - west + 360
}

function getWidthDeg({ west, east }) {
  return getEastwardOffsetDeg(west, east)
}

/** Converts bounds whose longitudes ascend from `west` to `east`, possibly beyond ±180°, to the wrapped form. */
export function wrapBounds({ west, south, east, north }) {
  const coversAllLongitudes = east - west >= 360
  return {
    west: coversAllLongitudes ? -180 : wrapDegrees(west),
    south: Math.max(south, -90),
    east: coversAllLongitudes ? 180 : wrapDegrees(east),
    north: Math.min(north, 90)
  }
}

function addMargins(bounds, { latMarginDeg, lonMarginDeg }) {
  return wrapBounds({
    west: bounds.west - lonMarginDeg,
    south: bounds.south - latMarginDeg,
    east: bounds.west + getWidthDeg(bounds) + lonMarginDeg,
    north: bounds.north + latMarginDeg
  })
}

/** Returns bounds that contain every position within `marginKm` of `bounds`. */
export function expandBounds(bounds, marginKm) {
  const latMarginDeg = (marginKm * 1000) / METERS_PER_LAT_DEGREE
  const highestLat = Math.max(bounds.north, -bounds.south)
  const reachesPole = highestLat + latMarginDeg >= 90
  const lonMarginSine = Math.sin(latMarginDeg * RADIANS_PER_DEGREE) / Math.cos(highestLat * RADIANS_PER_DEGREE)
  const lonMarginDeg = reachesPole ? 180 : Math.asin(lonMarginSine) / RADIANS_PER_DEGREE
  return addMargins(bounds, { latMarginDeg, lonMarginDeg })
}

/** Extends each side of `bounds` by `fraction` of its width or height. */
export function padBounds(bounds, fraction) {
  return addMargins(bounds, {
    latMarginDeg: (bounds.north - bounds.south) * fraction,
    lonMarginDeg: getWidthDeg(bounds) * fraction
  })
}

export function getBoundsAround({ lat, lon }, radiusKm) {
  return expandBounds({ west: lon, south: lat, east: lon, north: lat }, radiusKm)
}

export function containsPosition({ west, south, east, north }, { lat, lon }) {
  if (lat < south || lat > north) return false
  return west <= east ? lon >= west && lon <= east : lon >= west || lon <= east
}

export function containsBounds(outer, inner) {
  if (inner.south < outer.south || inner.north > outer.north) return false
  const outerWidthDeg = getWidthDeg(outer)
  return outerWidthDeg === 360 || getEastwardOffsetDeg(outer.west, inner.west) + getWidthDeg(inner) <= outerWidthDeg
}

/** Returns a path's `[lon, lat]` pairs. Longitudes continue beyond ±180°, so that each step takes the short way. */
export function unwrapPath(positions) {
  let previousLon = positions[0]?.lon
  return positions.map(({ lat, lon }) => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360)
    return [previousLon, lat]
  })
}

/** Returns the `{ ne, sw }` corners that a Camera needs to fit a path of at least one position. */
export function getPathCorners(positions) {
  const ne = [-Infinity, -Infinity]
  const sw = [Infinity, Infinity]
  for (const [lon, lat] of unwrapPath(positions)) {
    ne[0] = Math.max(ne[0], lon)
    ne[1] = Math.max(ne[1], lat)
    sw[0] = Math.min(sw[0], lon)
    sw[1] = Math.min(sw[1], lat)
  }
  return { ne, sw }
}
