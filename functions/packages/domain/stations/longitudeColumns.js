/** Returns the width of `bounds` in degrees. `west` exceeds `east` across the antimeridian. */
export function getLongitudeSpanDeg({ west, east }) {
  return Math.min(east >= west ? east - west : east - west + 360, 360)
}

/** Returns the indexes of the columns that `bounds` overlaps, in a grid of `columnCount` columns starting at 180° W. */
export function getColumnIndexes(bounds, columnCount) {
  const columnWidthDeg = 360 / columnCount
  const westOffsetDeg = (((bounds.west + 180) % 360) + 360) % 360
  const firstIndex = Math.floor(westOffsetDeg / columnWidthDeg)
  const lastIndex = Math.floor((westOffsetDeg + getLongitudeSpanDeg(bounds)) / columnWidthDeg)
  const length = Math.min(lastIndex - firstIndex + 1, columnCount)
  return Array.from({ length }, (_value, offset) => (firstIndex + offset) % columnCount)
}
