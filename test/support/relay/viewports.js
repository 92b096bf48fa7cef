export const PHONE_SIZE = { width: 390, height: 844 }
export const TABLET_SIZE = { width: 1366, height: 1024 }

const MAP_TILE_SIZE = 512

function wrapLongitude(lon) {
  return ((((lon + 180) % 360) + 360) % 360) - 180
}

function offsetLatitude(lat, worldFraction) {
  const ordinate = Math.asinh(Math.tan((lat * Math.PI) / 180)) + worldFraction * 2 * Math.PI
  return (Math.atan(Math.sinh(ordinate)) * 180) / Math.PI
}

/** Returns the bounds that a Web Mercator map of `width` by `height` points shows. */
export function getViewportBounds({ lat, lon, zoom }, { width, height }) {
  const worldSize = MAP_TILE_SIZE * 2 ** zoom
  const halfSpanDeg = (180 * width) / worldSize
  const isWholeWorld = width >= worldSize
  return {
    west: isWholeWorld ? -180 : wrapLongitude(lon - halfSpanDeg),
    east: isWholeWorld ? 180 : wrapLongitude(lon + halfSpanDeg),
    south: offsetLatitude(lat, -height / 2 / worldSize),
    north: offsetLatitude(lat, height / 2 / worldSize)
  }
}
