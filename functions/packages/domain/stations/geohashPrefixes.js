import { geohashForLocation } from 'geofire-common'

import { getColumnIndexes, getLongitudeSpanDeg } from './longitudeColumns.js'

const MAX_PREFIX_COUNT = 36
// A geohash cell includes its north and east edges, so a point on the south or west bound can be in the adjacent cell.
const EDGE_MARGIN_DEG = 1e-9

// Finest first. Three characters (156 km at the equator) serve every viewport from zoom 8, so zooming in costs no reads.
const GRIDS = [
  { prefixLength: 3, columnCount: 256, rowCount: 128 },
  { prefixLength: 2, columnCount: 32, rowCount: 32 },
  { prefixLength: 1, columnCount: 8, rowCount: 4 }
]

/** Depends on the size of `bounds` and not on its alignment, so that a pan keeps the grid. */
function getMaxPrefixCount(bounds, { columnCount, rowCount }) {
  const maxColumnCount = Math.ceil((getLongitudeSpanDeg(bounds) / 360) * columnCount) + 1
  const maxRowCount = Math.ceil(((bounds.north - bounds.south) / 180) * rowCount) + 1
  return Math.min(maxColumnCount, columnCount) * Math.min(maxRowCount, rowCount)
}

function getRowIndex(lat, rowCount) {
  return Math.max(0, Math.min(Math.floor(((lat + 90) / 180) * rowCount), rowCount - 1))
}

/** Returns the geohash prefixes, all of one length, that cover `bounds` (`{ west, south, east, north }`). */
export function getGeohashPrefixes(bounds) {
  const { prefixLength, columnCount, rowCount } = GRIDS.find(
    grid => getMaxPrefixCount(bounds, grid) <= MAX_PREFIX_COUNT
  )
  const columnIndexes = getColumnIndexes({ west: bounds.west - EDGE_MARGIN_DEG, east: bounds.east }, columnCount)
  const firstRowIndex = getRowIndex(bounds.south - EDGE_MARGIN_DEG, rowCount)
  const lastRowIndex = getRowIndex(bounds.north, rowCount)

  const prefixes = []
  for (let rowIndex = firstRowIndex; rowIndex <= lastRowIndex; rowIndex++) {
    for (const columnIndex of columnIndexes) {
      const centerLat = ((rowIndex + 0.5) / rowCount) * 180 - 90
      const centerLon = ((columnIndex + 0.5) / columnCount) * 360 - 180
      prefixes.push(geohashForLocation([centerLat, centerLon], prefixLength))
    }
  }
  return prefixes
}
