import { buildCoordinates, buildFeature, buildFeatureCollection } from './geoJson'
import { buildSymbolProperties } from './stationFeatures'
import { isStationMuted } from '../../store/stations'
import { containsPosition } from '../../tools/bounds'
import { createCollisionGrid, getCellKey, projectPosition } from '../../tools/collisionGrid'
import { createArrayMapper } from '../../tools/createArrayMapper'
import { isStationMoving } from '../../tools/isStationMoving'

const DOTS_PER_SYMBOL_WIDTH = 2
const PRIORITIES = { selected: 0, followed: 1, moving: 2, fixed: 3, muted: 4 }

function getPriority(station, { selectedId, followedIds, freshness }) {
  if (station.id === selectedId) return PRIORITIES.selected
  if (followedIds.has(station.id)) return PRIORITIES.followed
  if (isStationMuted(station, freshness)) return PRIORITIES.muted
  return isStationMoving(station) ? PRIORITIES.moving : PRIORITIES.fixed
}

function createMarker(station, options) {
  const { zoom, bounds } = options.drawArea
  if (!containsPosition(bounds, station)) return null
  const { x, y } = projectPosition(station, zoom)
  const dotKey = getCellKey(x * DOTS_PER_SYMBOL_WIDTH, y * DOTS_PER_SYMBOL_WIDTH)
  return { station, x, y, dotKey, priority: getPriority(station, options), coordinates: null, feature: null }
}

/** Each priority keeps its order, so that an update does not change which of two neighbours gets the symbol. */
function sortByPriority(markers) {
  const groups = Object.values(PRIORITIES).map(() => [])
  markers.forEach(marker => {
    if (marker) groups[marker.priority].push(marker)
  })
  return [].concat(...groups)
}

function resolveCollisions(markers, freshness) {
  const symbolGrid = createCollisionGrid()
  const occupiedDotKeys = new Set()
  const features = []
  const dotCoordinates = []

  markers.forEach(marker => {
    if (occupiedDotKeys.has(marker.dotKey)) return
    occupiedDotKeys.add(marker.dotKey)
    marker.coordinates ??= buildCoordinates(marker.station)
    if (symbolGrid.placePoint(marker)) {
      marker.feature ??= buildFeature('Point', marker.coordinates, buildSymbolProperties(marker.station, freshness))
      features.push(marker.feature)
    } else {
      dotCoordinates.push(marker.coordinates)
    }
  })
  if (dotCoordinates.length > 0) features.push(buildFeature('MultiPoint', dotCoordinates, { isDots: true }))
  return buildFeatureCollection(features)
}

/**
 * Returns `stations => shape` for the options `{ drawArea, selectedId, followedIds, freshness }`. The shape has a symbol
 * for each station that has room for one, and dots for the rest. Its size, and so the cost of ShapeSource serializing
 * it, depends on the screen and not on the number of stations.
 * Mapbox's collision detection cannot do this, as it would test a symbol's image, overlay and arrow separately.
 */
export function createStationShapeBuilder(options) {
  const getMarkers = createArrayMapper(station => createMarker(station, options))
  return stations => resolveCollisions(sortByPriority(getMarkers(stations)), options.freshness)
}
