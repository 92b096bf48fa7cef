import { useContext, useImperativeHandle, useLayoutEffect, useState } from 'react'

import { MapContext } from './mapContext'
import { useJsonValue } from './useJsonValue'

const METHOD_BY_ANIMATION_MODE = {
  flyTo: 'flyTo',
  easeTo: 'easeTo',
  linearTo: 'easeTo',
  moveTo: 'jumpTo',
  none: 'jumpTo'
}

// A side that the stop omits keeps its current padding.
function resolvePadding(map, { bounds, padding }) {
  const { paddingTop, paddingRight, paddingBottom, paddingLeft } = { ...bounds, ...padding }
  const { top, right, bottom, left } = map.getPadding()
  return {
    top: paddingTop ?? top,
    right: paddingRight ?? right,
    bottom: paddingBottom ?? bottom,
    left: paddingLeft ?? left
  }
}

function resolveTarget(map, stop) {
  const padding = resolvePadding(map, stop)
  if (stop.bounds) return map.setPadding(padding).cameraForBounds([stop.bounds.sw, stop.bounds.ne])

  return {
    center: stop.centerCoordinate ?? map.getCenter(),
    zoom: stop.zoomLevel ?? map.getZoom(),
    bearing: stop.heading ?? map.getBearing(),
    pitch: stop.pitch ?? map.getPitch(),
    padding
  }
}

function applyStop(map, { animationMode = 'easeTo', animationDuration = 0, ...stop }) {
  if (Object.keys(stop).length === 0) return
  map[METHOD_BY_ANIMATION_MODE[animationMode]]({ ...resolveTarget(map, stop), duration: animationDuration })
}

/** `paddingConfig` is one number, `[vertical, horizontal]` or `[top, right, bottom, left]`. */
function expandPadding(paddingConfig) {
  const [paddingTop, paddingRight = paddingTop, paddingBottom = paddingTop, paddingLeft = paddingRight] = [
    paddingConfig
  ].flat()
  return { paddingTop, paddingRight, paddingBottom, paddingLeft }
}

function createCameraHandle(map) {
  return {
    setCamera: stop => applyStop(map, stop),
    fitBounds: (ne, sw, paddingConfig = 0, animationDuration = 0) =>
      applyStop(map, { bounds: { ne, sw }, padding: expandPadding(paddingConfig), animationDuration })
  }
}

export function Camera({ ref, defaultSettings, minZoomLevel = 0, maxZoomLevel, ...stopProps }) {
  const { map } = useContext(MapContext)
  const [initialStop] = useState(defaultSettings)
  const stop = useJsonValue(stopProps)

  useImperativeHandle(ref, () => createCameraHandle(map), [map])

  useLayoutEffect(() => applyStop(map, { ...initialStop, animationMode: 'none' }), [map, initialStop])
  useLayoutEffect(() => applyStop(map, stop), [map, stop])
  useLayoutEffect(() => {
    map.setMinZoom(minZoomLevel).setMaxZoom(maxZoomLevel)
  }, [map, minZoomLevel, maxZoomLevel])

  return null
}
