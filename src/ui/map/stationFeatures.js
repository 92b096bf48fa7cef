import { buildCoordinates, buildFeature, buildFeatureCollection } from './geoJson'
import { isStationMuted } from '../../store/stations'
import { containsPosition } from '../../tools/bounds'
import { getDistanceM } from '../../tools/geodesy'
import { isStationMoving } from '../../tools/isStationMoving'
import { getSymbol } from '../symbols/symbols'

export function buildSymbolProperties(station, freshness) {
  const { imageKey, overlay } = getSymbol(station.symbolTable, station.symbolCode)
  const properties = { id: station.id, lat: station.lat, image: imageKey, isMuted: isStationMuted(station, freshness) }
  if (overlay) properties.overlay = overlay
  if (!properties.isMuted && isStationMoving(station) && station.courseDeg !== null) {
    properties.courseDeg = station.courseDeg
  }
  return properties
}

/** Converts points `{ lat, lon, stationCount, station }` to the features of a clustering ShapeSource. */
export function buildClusterShape(points, { drawArea, selectedId, freshness }) {
  const features = points
    .filter(point => containsPosition(drawArea.bounds, point) && point.station?.id !== selectedId)
    .map(({ station, stationCount, ...position }) => {
      const symbolProperties = station && buildSymbolProperties({ ...station, ...position }, freshness)
      return buildFeature('Point', buildCoordinates(position), { stationCount, ...symbolProperties })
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
