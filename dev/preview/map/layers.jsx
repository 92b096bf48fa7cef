import { useContext, useLayoutEffect } from 'react'

import { convertLayerStyle } from './convertLayerStyle'
import { MapContext, SourceIdContext } from './mapContext'
import { useJsonValue } from './useJsonValue'

function Layer({ type, id, sourceID, ...props }) {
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
  }, [map, id, type, source, style, filter])

  return null
}

export const CircleLayer = props => <Layer type="circle" {...props} />
export const FillLayer = props => <Layer type="fill" {...props} />
export const LineLayer = props => <Layer type="line" {...props} />
export const SymbolLayer = props => <Layer type="symbol" {...props} />
