import debounce from 'debounce'
import { useCallback, useEffect, useMemo, useRef, useState } from 'react'
import { shallowEqual } from 'react-redux'

import { buildViewport, updateDrawArea } from './viewport'

const VIEWPORT_DEBOUNCE_MS = 200
const DEFAULT_DRAW_AREA = { zoom: 10, bounds: { west: -180, south: -90, east: 180, north: 90 } }

/** Returns the area to draw, and the MapView's camera event handlers. */
export function useViewportEvents({ initialViewport, onViewportChange, onGesture }) {
  const [drawArea, setDrawArea] = useState(() => initialViewport && updateDrawArea(null, initialViewport))
  const reportedBoundsRef = useRef(null)

  // onMapIdle alone is not enough: it waits for every tile to load, and repeats after each update of a source.
  const reportViewport = useMemo(
    () =>
      debounce(viewport => {
        if (shallowEqual(viewport.bounds, reportedBoundsRef.current)) return
        reportedBoundsRef.current = viewport.bounds
        onViewportChange?.(viewport)
      }, VIEWPORT_DEBOUNCE_MS),
    [onViewportChange]
  )
  useEffect(() => reportViewport.clear, [reportViewport])

  const handleMapState = useCallback(
    ({ properties }) => {
      // Android omits the bounds when it cannot compute them.
      if (!properties?.bounds) return
      const viewport = buildViewport(properties)
      setDrawArea(currentArea => updateDrawArea(currentArea, viewport))
      reportViewport(viewport)
    },
    [reportViewport]
  )

  const handleCameraChanged = useCallback(
    mapState => {
      if (mapState.gestures?.isGestureActive) onGesture?.()
      handleMapState(mapState)
    },
    [handleMapState, onGesture]
  )

  return {
    drawArea: drawArea ?? DEFAULT_DRAW_AREA,
    cameraEventProps: { onCameraChanged: handleCameraChanged, onMapIdle: handleMapState }
  }
}
