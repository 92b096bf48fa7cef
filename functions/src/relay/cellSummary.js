import { formatGridKey, isWeatherStation, MINUTE_MS } from '@widepath/domain'

// Cells are rounded, so that a change too small to see causes no write: centroids to about two pixels.
const CENTROID_STEPS_PER_CELL = 64
const LAST_HEARD_STEP_MS = 10 * MINUTE_MS

function createTotal() {
  return { count: 0, latSum: 0, lonSum: 0, firstStation: null }
}

function addToTotal(total, { count, latSum, lonSum, firstStation }) {
  total.count += count
  total.latSum += latSum
  total.lonSum += lonSum
  total.firstStation ??= firstStation
}

/** Returns the totals of all `stations` and of the weather stations among them. */
export function summarizeStations(stations) {
  const summary = { all: createTotal(), weather: createTotal() }
  for (const station of stations) {
    const total = { count: 1, latSum: station.lat, lonSum: station.lon, firstStation: station }
    addToTotal(summary.all, total)
    if (isWeatherStation(station)) addToTotal(summary.weather, total)
  }
  return summary
}

export function combineSummaries(summaries) {
  const combined = { all: createTotal(), weather: createTotal() }
  for (const { all, weather } of summaries) {
    addToTotal(combined.all, all)
    addToTotal(combined.weather, weather)
  }
  return combined
}

function getRoundedMean(sum, count, step) {
  return count === 0 ? null : Math.round(sum / count / step) * step
}

function describeOnlyStation({ count, firstStation }) {
  if (count !== 1) return null
  const { id, symbolTable, symbolCode, lastHeardAt } = firstStation
  return { id, symbolTable, symbolCode, lastHeardAt: lastHeardAt - (lastHeardAt % LAST_HEARD_STEP_MS) }
}

/** Returns the cell that the app reads for the grid square `square`. */
export function buildCell(square, { all, weather }) {
  const stepDeg = 360 / 2 ** square.level / CENTROID_STEPS_PER_CELL
  return {
    id: formatGridKey(square),
    stationCount: all.count,
    lat: getRoundedMean(all.latSum, all.count, stepDeg),
    lon: getRoundedMean(all.lonSum, all.count, stepDeg),
    station: describeOnlyStation(all),
    weatherCount: weather.count,
    weatherLat: getRoundedMean(weather.latSum, weather.count, stepDeg),
    weatherLon: getRoundedMean(weather.lonSum, weather.count, stepDeg),
    weatherStation: describeOnlyStation(weather)
  }
}
