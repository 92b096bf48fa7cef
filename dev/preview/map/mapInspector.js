import { mountedMapViews } from './mapContext'
import { convertToGeoJson } from './mapEvents'

// Inactive tabs and covered screens stay mounted.
function isOnScreen({ map }) {
  const container = map.getContainer()
  return container.checkVisibility() && !container.closest('[aria-hidden="true"]')
}

function getFrontMap() {
  return [...mountedMapViews].findLast(isOnScreen)?.map
}

function projectToPage(map, coordinates) {
  const { left, top } = map.getContainer().getBoundingClientRect()
  const point = map.project(coordinates)
  return { x: left + point.x, y: top + point.y }
}

/** Reads what the maps have drawn, for screenshots and acceptance tests. */
export const mapInspector = {
  isIdle() {
    return [...mountedMapViews]
      .filter(isOnScreen)
      .every(({ map, pendingImageNames }) => map.loaded() && !map.isMoving() && pendingImageNames.size === 0)
  },

  /** Returns the app's features on the visible map: GeoJSON with `layerId`, `sourceId` and, for points, `pagePoint`. */
  getRenderedFeatures() {
    const map = getFrontMap()
    if (!map) return []

    return map
      .queryRenderedFeatures()
      .filter(feature => map.getSource(feature.source).type === 'geojson')
      .map(feature => ({
        ...convertToGeoJson(feature),
        layerId: feature.layer.id,
        sourceId: feature.source,
        pagePoint: feature.geometry.type === 'Point' ? projectToPage(map, feature.geometry.coordinates) : null
      }))
  },

  findRenderedFeature(expectedProperties) {
    return mapInspector
      .getRenderedFeatures()
      .find(({ properties }) => Object.entries(expectedProperties).every(([name, value]) => properties[name] === value))
  },

  getCamera() {
    const map = getFrontMap()
    if (!map) return null

    const { lat, lng: lon } = map.getCenter().wrap()
    return { lat, lon, zoom: map.getZoom() }
  },

  /** Moves the camera; the app receives the change as a gesture. */
  moveCamera({ lat, lon, zoom }) {
    getFrontMap().jumpTo({ center: [lon, lat], zoom }, { originalEvent: new MouseEvent('mousemove') })
  }
}
