import { useContext, useLayoutEffect } from 'react'

import { convertLayerStyle } from './convertLayerStyle'
import { MapContext, SourceIdContext } from './mapContext'
import { useJsonValue } from './useJsonValue'

const MAX_ZOOM_LEVEL = 24

function findNextLayerId(map, { aboveLayerID, belowLayerID }) {
  if (!aboveLayerID) return belowLayerID
  const layerIds = map.getLayersOrder()
  return layerIds[layerIds.indexOf(aboveLayerID) + 1]
}

// As on a phone, a layer waits for the layer that it is ordered against.
function useLayerOrder(map, { id, aboveLayerID, belowLayerID }) {
  useLayoutEffect(() => {
    const referenceLayerId = aboveLayerID ?? belowLayerID
    if (!referenceLayerId) return undefined

    const subscription = map.on('styledata', () => {
      if (!map.getLayer(referenceLayerId)) return
      subscription.unsubscribe()
      map.moveLayer(id, findNextLayerId(map, { aboveLayerID, belowLayerID }))
    })
    return subscription.unsubscribe
  }, [map, id, aboveLayerID, belowLayerID])
}

function Layer({ type, id, sourceID, minZoomLevel = 0, maxZoomLevel = MAX_ZOOM_LEVEL, ...props }) {
  const { map } = useContext(MapContext)
  const source = useContext(SourceIdContext) ?? sourceID
  const style = useJsonValue(props.style ?? {})
  const filter = useJsonValue(props.filter ?? null)

  useLayoutEffect(() => {
    map.addLayer({ id, type, source })
    return () => map.getLayer(id) && map.removeLayer(id)
  }, [map, id, type, source])

  // As on a phone, a property that is dropped from `style` keeps its last value.
  useLayoutEffect(() => {
    const { layout, paint } = convertLayerStyle(type, style)
    Object.entries(layout).forEach(([name, value]) => map.setLayoutProperty(id, name, value))
    Object.entries(paint).forEach(([name, value]) => map.setPaintProperty(id, name, value))
    map.setFilter(id, filter)
    map.setLayerZoomRange(id, minZoomLevel, maxZoomLevel)
  }, [map, id, type, source, style, filter, minZoomLevel, maxZoomLevel])

  useLayerOrder(map, { id, ...props })

  return null
}

export const CircleLayer = props => <Layer type="circle" {...props} />
export const FillLayer = props => <Layer type="fill" {...props} />
export const LineLayer = props => <Layer type="line" {...props} />
export const SymbolLayer = props => <Layer type="symbol" {...props} />
