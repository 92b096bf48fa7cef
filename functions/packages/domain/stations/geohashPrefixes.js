import { geohashForLocation } from 'geofire-common'

import { getColumnIndexes, getLongitudeSpanDeg } from './longitudeColumns.js'

const MAX_PREFIX_COUNT = 36
// A point on a bound that coincides with a cell's edge can be in the adjacent cell.
const EDGE_MARGIN_DEG = 1e-9

// Finest first. Three characters (156 km at the equator) serve every viewport from zoom 8, so zooming in costs no reads.
const GRIDS = [
  { prefixLength: 3, columnCount: 256, rowCount: 128 },
  { prefixLength: 2, columnCount: 32, rowCount: 32 },
  { prefixLength: 1, columnCount: 8, rowCount: 4 }
]
const [FINEST_GRID] = GRIDS

const prefixByCellKey = new Map()

/** Depends on the size of `bounds` and not on its alignment, so that a pan keeps the grid. */
function getMaxPrefixCount(bounds, { columnCount, rowCount }) {
  const maxColumnCount = Math.ceil((getLongitudeSpanDeg(bounds) / 360) * columnCount) + 1
  const maxRowCount = Math.ceil(((bounds.north - bounds.south) / 180) * rowCount) + 1
  return Math.min(maxColumnCount, columnCount) * Math.min(maxRowCount, rowCount)
}

/** Returns which of `cellCount` cells contains `fraction` (0 to 1) of an axis. A cell includes its upper edge. */
function getCellIndex(fraction, cellCount) {
  return Math.max(0, Math.min(Math.ceil(fraction * cellCount), cellCount) - 1)
}

function getRowIndex(lat, { rowCount }) {
  return getCellIndex((lat + 90) / 180, rowCount)
}

function encodeCell({ prefixLength, columnCount, rowCount }, columnIndex, rowIndex) {
  const centerLat = ((rowIndex + 0.5) / rowCount) * 180 - 90
  const centerLon = ((columnIndex + 0.5) / columnCount) * 360 - 180
  return geohashForLocation([centerLat, centerLon], prefixLength)
}

/** Returns the first three characters of a position's geohash. Encoding is slow, so each cell is encoded once. */
export function getGeohashPrefix({ lat, lon }) {
  const columnIndex = getCellIndex((lon + 180) / 360, FINEST_GRID.columnCount)
  const rowIndex = getRowIndex(lat, FINEST_GRID)
  const cellKey = rowIndex * FINEST_GRID.columnCount + columnIndex
  if (!prefixByCellKey.has(cellKey)) prefixByCellKey.set(cellKey, encodeCell(FINEST_GRID, columnIndex, rowIndex))
  return prefixByCellKey.get(cellKey)
}

/** Returns the geohash prefixes, all of one length, that cover `bounds` (`{ west, south, east, north }`). */
export function getGeohashPrefixes(bounds) {
  const grid = GRIDS.find(candidate => getMaxPrefixCount(bounds, candidate) <= MAX_PREFIX_COUNT)
  const columnIndexes = getColumnIndexes({ west: bounds.west - EDGE_MARGIN_DEG, east: bounds.east }, grid.columnCount)
  const lastRowIndex = getRowIndex(bounds.north + EDGE_MARGIN_DEG, grid)

  const prefixes = []
  for (let rowIndex = getRowIndex(bounds.south, grid); rowIndex <= lastRowIndex; rowIndex++) {
    for (const columnIndex of columnIndexes) prefixes.push(encodeCell(grid, columnIndex, rowIndex))
  }
  return prefixes
}
