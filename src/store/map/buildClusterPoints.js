import { formatGridKey, getGridSquare } from '@widepath/domain'

function convertCell(cell, isWeatherOnly) {
  return isWeatherOnly
    ? { lat: cell.weatherLat, lon: cell.weatherLon, stationCount: cell.weatherCount, station: cell.weatherStation }
    : { lat: cell.lat, lon: cell.lon, stationCount: cell.stationCount, station: cell.station }
}

function convertStation(station) {
  return { lat: station.lat, lon: station.lon, stationCount: 1, station }
}

/**
 * Returns the points `{ lat, lon, stationCount, station }` to cluster; `station` is null for an aggregate.
 * `cells` are the server's, all of one level. Each of the phone's `stations` is added unless an aggregate covers its
 * position, since that aggregate normally counts it already.
 */
export function buildClusterPoints({ cells, stations, isWeatherOnly }) {
  if (cells.length === 0) return stations.map(convertStation)

  const level = parseInt(cells[0].id, 10)
  const pointByCellId = new Map(cells.map(cell => [cell.id, convertCell(cell, isWeatherOnly)]))
  const getCellId = station => formatGridKey({ level, ...getGridSquare(station, level) })
  const isAggregated = station => pointByCellId.get(getCellId(station))?.stationCount > 1

  const stationIds = new Set(stations.map(station => station.id))
  const cellPoints = [...pointByCellId.values()].filter(
    point => point.stationCount > 0 && !stationIds.has(point.station?.id)
  )
  return [...cellPoints, ...stations.filter(station => !isAggregated(station)).map(convertStation)]
}
