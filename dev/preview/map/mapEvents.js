const DEFAULT_HITBOX = { width: 44, height: 44 }

/** Returns the `MapState` that @rnmapbox/maps passes to onCameraChanged and onMapIdle. */
export function buildMapState({ target: map, originalEvent }) {
  const bounds = map.getBounds()
  return {
    properties: {
      center: map.getCenter().wrap().toArray(),
      bounds: { ne: bounds.getNorthEast().toArray(), sw: bounds.getSouthWest().toArray() },
      zoom: map.getZoom(),
      heading: map.getBearing(),
      pitch: map.getPitch()
    },
    gestures: { isGestureActive: originalEvent !== undefined },
    timestamp: Date.now()
  }
}

export function convertToGeoJson({ id, geometry, properties }) {
  return { type: 'Feature', id, geometry, properties: { ...properties } }
}

function queryHitbox(map, point, { width, height } = DEFAULT_HITBOX) {
  return map.queryRenderedFeatures([
    [point.x - width / 2, point.y - height / 2],
    [point.x + width / 2, point.y + height / 2]
  ])
}

function findTopmostHit({ map, pressTargets }, point) {
  const sourceIds = map.getLayersOrder().map(layerId => map.getLayer(layerId).source)
  return [...new Set(sourceIds.reverse())]
    .filter(sourceId => pressTargets.has(sourceId))
    .map(sourceId => {
      const { onPress, hitbox } = pressTargets.get(sourceId)
      return { onPress, features: queryHitbox(map, point, hitbox).filter(feature => feature.source === sourceId) }
    })
    .find(hit => hit.features.length > 0)
}

/** As on a phone, a press goes to the topmost source with a feature in its hitbox, and otherwise to the MapView. */
export function dispatchPress(mapView, { point, lngLat }, onMapPress) {
  const { lng: longitude, lat: latitude } = lngLat.wrap()
  const hit = findTopmostHit(mapView, point)
  if (hit) {
    hit.onPress({ features: hit.features.map(convertToGeoJson), coordinates: { latitude, longitude }, point })
    return
  }
  onMapPress?.({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [longitude, latitude] },
    properties: { screenPointX: point.x, screenPointY: point.y }
  })
}
