import { buildCoordinates, buildFeature, buildFeatureCollection } from './geoJson'
import { isStationMuted } from '../../store/stations'
import { containsPosition } from '../../tools/bounds'
import { createCollisionGrid, projectPosition, SYMBOL_SIZE_PT } from '../../tools/collisionGrid'
import { getDistanceM } from '../../tools/geodesy'
import { isStationMoving } from '../../tools/isStationMoving'
import { getSymbol } from '../symbols/symbols'

const DOT_SPACING_PT = 10

function buildSymbolProperties(station, freshness) {
  const { imageKey, overlay } = getSymbol(station.symbolTable, station.symbolCode)
  const properties = { id: station.id, image: imageKey, isMuted: isStationMuted(station, freshness) }
  if (overlay) properties.overlay = overlay
  if (!properties.isMuted && isStationMoving(station) && station.courseDeg !== null) {
    properties.courseDeg = station.courseDeg
  }
  return properties
}

/** Keeps the order within each group, so that an update does not change which of two neighbours gets the symbol. */
function orderByPriority(stations, { selectedId, followedIds, freshness }) {
  const groups = { selected: [], followed: [], moving: [], fixed: [], muted: [] }
  for (const station of stations) {
    if (station.id === selectedId) groups.selected.push(station)
    else if (followedIds.has(station.id)) groups.followed.push(station)
    else if (isStationMuted(station, freshness)) groups.muted.push(station)
    else if (isStationMoving(station)) groups.moving.push(station)
    else groups.fixed.push(station)
  }
  return groups.selected.concat(groups.followed, groups.moving, groups.fixed, groups.muted)
}

/**
 * Returns a symbol feature for each station in `drawArea` that has room for one, and one MultiPoint of dots for the
 * rest. The size of the result, which ShapeSource serializes whole, thus depends on the screen and not on the stations.
 * Mapbox's collision detection cannot do this, as it places a symbol's image, overlay, arrow and label separately.
 */
export function buildStationShape(stations, { drawArea: { zoom, bounds }, selectedId, followedIds, freshness }) {
  const symbolGrid = createCollisionGrid({ zoom, sizePt: SYMBOL_SIZE_PT })
  const dotGrid = createCollisionGrid({ zoom, sizePt: DOT_SPACING_PT })
  const drawnStations = stations.filter(station => containsPosition(bounds, station))
  const features = []
  const dotCoordinates = []

  for (const station of orderByPriority(drawnStations, { selectedId, followedIds, freshness })) {
    const point = projectPosition(station)
    if (!dotGrid.placePoint(point)) continue
    if (symbolGrid.placePoint(point)) {
      const properties = buildSymbolProperties(station, freshness)
      properties.rank = features.length
      features.push(buildFeature('Point', buildCoordinates(station), properties))
    } else {
      dotCoordinates.push(buildCoordinates(station))
    }
  }
  if (dotCoordinates.length > 0) features.push(buildFeature('MultiPoint', dotCoordinates, { isDots: true }))
  return buildFeatureCollection(features)
}

/** Converts points `{ lat, lon, stationCount, station }` to the features of a clustering ShapeSource. */
export function buildClusterShape(points, { drawArea, selectedId, freshness }) {
  const features = points
    .filter(point => containsPosition(drawArea.bounds, point) && point.station?.id !== selectedId)
    .map(({ station, stationCount, ...position }) => {
      const symbolProperties = station && buildSymbolProperties(station, freshness)
      return buildFeature('Point', buildCoordinates(position), { stationCount, rank: 0, ...symbolProperties })
    })
  return buildFeatureCollection(features)
}

export function getFeaturePosition({ geometry }) {
  return { lat: geometry.coordinates[1], lon: geometry.coordinates[0] }
}

/** Returns the point feature nearest to a ShapeSource press, whose hitbox can contain several; undefined if none. */
export function findPressedFeature({ features, coordinates: { latitude, longitude } }) {
  const getPressDistanceM = feature => getDistanceM({ lat: latitude, lon: longitude }, getFeaturePosition(feature))
  return features
    .filter(feature => feature.geometry.type === 'Point' && !feature.properties.isDots)
    .sort((first, second) => getPressDistanceM(first) - getPressDistanceM(second))[0]
}
