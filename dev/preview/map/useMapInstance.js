import maplibre from 'maplibre-gl'
import { useEffect, useState } from 'react'

import { buildEmptyStyle } from './basemapStyle'
import { mountedMapViews } from './mapContext'

// Every map of the app sets rotateEnabled and pitchEnabled to false.
function disableRotationAndPitch(map) {
  map.dragRotate.disable()
  map.keyboard.disableRotation()
  map.touchZoomRotate.disableRotation()
  map.touchPitch.disable()
}

function createMapView(container) {
  const map = new maplibre.Map({
    container,
    style: buildEmptyStyle(),
    minZoom: 0,
    attributionControl: false,
    trackResize: false,
    // Each frame of a label fade redraws the whole map, which is slow under software rendering.
    fadeDuration: 0
  })
  disableRotationAndPitch(map)
  const mapView = { map, pressTargets: new Map(), pendingImageNames: new Set() }
  mountedMapViews.add(mapView)
  return mapView
}

/**
 * Creates a maplibre-gl map in `containerRef` when that element first becomes visible.
 * Returns its MapContext value once it accepts layers, and null until then.
 */
export function useMapInstance(containerRef) {
  const [readyMapView, setReadyMapView] = useState(null)

  useEffect(() => {
    let mapView = null
    // A covered screen has no size in a browser, whereas its map keeps its viewport on a phone.
    const observer = new ResizeObserver(([{ target, contentRect }]) => {
      if (contentRect.width === 0 || contentRect.height === 0) return
      if (mapView) {
        mapView.map.resize()
        return
      }
      mapView = createMapView(target)
      mapView.map.once('style.load', () => setReadyMapView(mapView))
    })
    observer.observe(containerRef.current)

    // Sources and layers clean up in layout effects, which React runs before this one.
    return () => {
      observer.disconnect()
      mountedMapViews.delete(mapView)
      mapView?.map.remove()
    }
  }, [containerRef])

  return readyMapView
}
