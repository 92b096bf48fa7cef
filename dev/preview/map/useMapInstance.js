import maplibre from 'maplibre-gl'
import { useEffect, useState } from 'react'

import { buildEmptyStyle } from './basemapStyle'
import { mountedMapViews } from './mapContext'

/** Creates a maplibre-gl map in `containerRef`. Returns its MapContext value once it accepts layers, null until then. */
export function useMapInstance(containerRef) {
  const [mapView, setMapView] = useState(null)

  useEffect(() => {
    const map = new maplibre.Map({
      container: containerRef.current,
      style: buildEmptyStyle(),
      attributionControl: false,
      // Each frame of a label fade redraws the whole map, which is slow under software rendering.
      fadeDuration: 0
    })
    const createdMapView = { map, pressTargets: new Map(), pendingImageNames: new Set() }
    mountedMapViews.add(createdMapView)
    map.once('style.load', () => setMapView(createdMapView))

    // Sources and layers clean up in layout effects, which React runs before this one.
    return () => {
      mountedMapViews.delete(createdMapView)
      map.remove()
    }
  }, [containerRef])

  return mapView
}
