import { useContext, useImperativeHandle, useLayoutEffect, useState } from 'react'

import { MapContext } from './mapContext'
import { useJsonValue } from './useJsonValue'

const METHOD_BY_ANIMATION_MODE = { flyTo: 'flyTo', easeTo: 'easeTo', none: 'jumpTo' }

// A side that the stop omits keeps its current padding.
function resolvePadding(map, { paddingTop, paddingRight, paddingBottom, paddingLeft } = {}) {
  const { top, right, bottom, left } = map.getPadding()
  return {
    top: paddingTop ?? top,
    right: paddingRight ?? right,
    bottom: paddingBottom ?? bottom,
    left: paddingLeft ?? left
  }
}

function resolveTarget(map, stop) {
  const padding = resolvePadding(map, stop.padding)
  if (stop.bounds) return map.setPadding(padding).cameraForBounds([stop.bounds.sw, stop.bounds.ne])
  return { center: stop.centerCoordinate ?? map.getCenter(), zoom: stop.zoomLevel ?? map.getZoom(), padding }
}

function applyStop(map, { animationMode = 'easeTo', animationDuration = 0, ...stop }) {
  if (Object.keys(stop).length === 0) return
  map[METHOD_BY_ANIMATION_MODE[animationMode]]({ ...resolveTarget(map, stop), duration: animationDuration })
}

export function Camera({ ref, defaultSettings, maxZoomLevel, ...stopProps }) {
  const { map } = useContext(MapContext)
  const [initialStop] = useState(defaultSettings)
  const stop = useJsonValue(stopProps)

  useImperativeHandle(ref, () => ({ setCamera: requestedStop => applyStop(map, requestedStop) }), [map])

  useLayoutEffect(() => applyStop(map, { ...initialStop, animationMode: 'none' }), [map, initialStop])
  useLayoutEffect(() => applyStop(map, stop), [map, stop])
  useLayoutEffect(() => {
    map.setMaxZoom(maxZoomLevel)
  }, [map, maxZoomLevel])

  return null
}
