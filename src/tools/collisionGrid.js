import { projectLatitude } from '@widepath/domain'

import { RADIANS_PER_DEGREE } from './geodesy'

export const SYMBOL_SIZE_PT = 32

const WORLD_SIZE_AT_ZOOM_0_PT = 512
const EQUATOR_LENGTH_KM = 40_075

// Keys repeat after this many cells, which keeps them small integers at every zoom.
const GRID_PERIOD = 4096
const CELL_KEY_MASK = GRID_PERIOD ** 2 - 1
const NEIGHBOR_KEY_OFFSETS = [0, -GRID_PERIOD, GRID_PERIOD].flatMap(offset => [offset, offset - 1, offset + 1])

/** Returns the distance on the ground that the width of a symbol covers at `lat` and `zoom`. */
export function getSymbolSizeKm(lat, zoom) {
  const parallelLengthKm = EQUATOR_LENGTH_KM * Math.cos(lat * RADIANS_PER_DEGREE)
  return (parallelLengthKm * SYMBOL_SIZE_PT) / (WORLD_SIZE_AT_ZOOM_0_PT * 2 ** zoom)
}

/** Returns a position's Web Mercator `{ x, y }` on a map at `zoom`, in symbol widths. */
export function projectPosition({ lat, lon }, zoom) {
  const worldSize = (WORLD_SIZE_AT_ZOOM_0_PT * 2 ** zoom) / SYMBOL_SIZE_PT
  return {
    x: (lon / 360 + 0.5) * worldSize,
    y: projectLatitude(lat) * worldSize
  }
}

/** Identifies the unit square that contains a point. Cells with equal keys are too far apart to be drawn together. */
export function getCellKey(x, y) {
  return (Math.floor(y) * GRID_PERIOD + Math.floor(x)) & CELL_KEY_MASK
}

/** Places symbols so that none overlap, in constant time for each. */
export function createCollisionGrid() {
  // Two symbols whose centres share a cell overlap, so a cell holds at most one.
  const pointByCellKey = new Map()

  return {
    /** Places a symbol at a projected point and returns true, or returns false if it would overlap an earlier one. */
    placePoint(point) {
      const cellKey = getCellKey(point.x, point.y)
      const isOverlapping = NEIGHBOR_KEY_OFFSETS.some(offset => {
        const neighbor = pointByCellKey.get((cellKey + offset) & CELL_KEY_MASK)
        return neighbor && Math.abs(neighbor.x - point.x) < 1 && Math.abs(neighbor.y - point.y) < 1
      })
      if (!isOverlapping) pointByCellKey.set(cellKey, point)
      return !isOverlapping
    }
  }
}
