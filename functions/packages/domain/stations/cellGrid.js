import { getColumnIndexes, getLongitudeSpanDeg } from './longitudeColumns.js'

// The world view reads Web Mercator tiles. Level n has 2^n by 2^n tiles, and a tile is one document of 8 by 8 cells.
export const MAX_TILE_LEVEL = 7

// The viewport's longer side spans 6 to 12 cells, and the viewport overlaps at most 3 by 3 tiles.
const MAX_VIEWPORT_SPAN_TILES = 1.5
const MAX_MERCATOR_LAT = 85.05

/** Returns the Web Mercator ordinate of `lat`, between 0 (north) and 1 (south), both exclusive. */
export function projectLatitude(lat) {
  const latRad = (Math.max(-MAX_MERCATOR_LAT, Math.min(lat, MAX_MERCATOR_LAT)) * Math.PI) / 180
  return 0.5 - Math.log(Math.tan(Math.PI / 4 + latRad / 2)) / (2 * Math.PI)
}

function getRowIndex(lat, level) {
  return Math.floor(projectLatitude(lat) * 2 ** level)
}

/** Returns the square that contains the position, in the grid of 2^level by 2^level squares. */
export function getGridSquare({ lat, lon }, level) {
  const columnCount = 2 ** level
  return {
    columnIndex: Math.min(Math.floor(((lon + 180) / 360) * columnCount), columnCount - 1),
    rowIndex: getRowIndex(lat, level)
  }
}

export function formatGridKey({ level, columnIndex, rowIndex }) {
  return `${level}-${columnIndex}-${rowIndex}`
}

function getTileLevel(bounds) {
  const width = getLongitudeSpanDeg(bounds) / 360
  const height = projectLatitude(bounds.south) - projectLatitude(bounds.north)
  const level = Math.floor(Math.log2(MAX_VIEWPORT_SPAN_TILES / Math.max(width, height)))
  return Math.max(0, Math.min(level, MAX_TILE_LEVEL))
}

/** Returns the ids of the `stationCells` documents, at most 9, that cover `bounds` (`{ west, south, east, north }`). */
export function getCellQueryKeys(bounds) {
  const level = getTileLevel(bounds)
  const columnIndexes = getColumnIndexes(bounds, 2 ** level)
  const lastRowIndex = getRowIndex(bounds.south, level)

  const keys = []
  for (let rowIndex = getRowIndex(bounds.north, level); rowIndex <= lastRowIndex; rowIndex++) {
    for (const columnIndex of columnIndexes) keys.push(formatGridKey({ level, columnIndex, rowIndex }))
  }
  return keys
}
