export const SYMBOL_SIZE_PT = 30

const WORLD_SIZE_AT_ZOOM_0_PT = 512
const EQUATOR_LENGTH_KM = 40_075
const MAX_MERCATOR_LAT = 85.05

/** Returns a position's Web Mercator `{ x, y }`, in points at zoom 0. */
export function projectPosition({ lat, lon }) {
  const latRad = (Math.max(-MAX_MERCATOR_LAT, Math.min(lat, MAX_MERCATOR_LAT)) * Math.PI) / 180
  return {
    x: (lon / 360 + 0.5) * WORLD_SIZE_AT_ZOOM_0_PT,
    y: (0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI)) * WORLD_SIZE_AT_ZOOM_0_PT
  }
}

/** Returns the distance on the ground that the width of a symbol covers at `lat` and `zoom`. */
export function getSymbolSizeKm(lat, zoom) {
  const parallelLengthKm = EQUATOR_LENGTH_KM * Math.cos((lat * Math.PI) / 180)
  return (parallelLengthKm * SYMBOL_SIZE_PT) / (WORLD_SIZE_AT_ZOOM_0_PT * 2 ** zoom)
}

/** Places squares of `sizePt` on a map at `zoom` so that none overlap, in constant time for each. */
export function createCollisionGrid({ zoom, sizePt }) {
  const size = sizePt / 2 ** zoom
  const columnCount = Math.ceil(WORLD_SIZE_AT_ZOOM_0_PT / size) + 1
  const neighborOffsets = [-columnCount, 0, columnCount].flatMap(offset => [offset - 1, offset, offset + 1])
  // Two squares whose centres share a cell overlap, so a cell holds at most one.
  const pointByCellIndex = new Map()

  return {
    /** Places a square at a projected point and returns true, or returns false if it would overlap an earlier one. */
    placePoint(point) {
      const cellIndex = Math.floor(point.y / size) * columnCount + Math.floor(point.x / size)
      if (pointByCellIndex.has(cellIndex)) return false
      for (const offset of neighborOffsets) {
        const neighbor = pointByCellIndex.get(cellIndex + offset)
        if (neighbor && Math.abs(neighbor.x - point.x) < size && Math.abs(neighbor.y - point.y) < size) return false
      }
      pointByCellIndex.set(cellIndex, point)
      return true
    }
  }
}
