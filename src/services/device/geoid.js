import GEOID_GRID from './geoidGrid.json'

// `index` is fractional; `getValue` is called with the two integer indexes around it.
function interpolateSamples(index, getValue) {
  const lowerValue = getValue(Math.floor(index))
  const upperValue = getValue(Math.ceil(index))
  return lowerValue + (upperValue - lowerValue) * (index % 1)
}

/** Returns the height of mean sea level above the WGS84 ellipsoid, which ranges from -107 m to 85 m. */
export function getGeoidHeightM({ lat, lon }) {
  const { spacingDeg, heightsM } = GEOID_GRID
  const interpolateRow = rowIndex =>
    interpolateSamples((lon + 180) / spacingDeg, columnIndex => heightsM[rowIndex][columnIndex])
  return interpolateSamples((lat + 90) / spacingDeg, interpolateRow)
}
