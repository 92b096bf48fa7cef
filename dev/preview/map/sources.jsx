import { useContext, useLayoutEffect, useState } from 'react'

import { MapContext, SourceIdContext } from './mapContext'
import { useJsonValue } from './useJsonValue'

const EMPTY_SHAPE = { type: 'FeatureCollection', features: [] }

// React unmounts a parent before its children, and maplibre-gl refuses to remove a source that has layers.
function removeSource(map, sourceId) {
  const layerIds = map.getLayersOrder().filter(layerId => map.getLayer(layerId).source === sourceId)
  layerIds.forEach(layerId => map.removeLayer(layerId))
  map.removeSource(sourceId)
}

function buildSourceOptions({ cluster, clusterRadius, clusterMaxZoomLevel, clusterProperties, tolerance }) {
  return { cluster, clusterRadius, clusterMaxZoom: clusterMaxZoomLevel, clusterProperties, tolerance }
}

export function ShapeSource({ id, shape, onPress, hitbox, children, ...props }) {
  const { map, pressTargets } = useContext(MapContext)
  // As on a phone, the options apply only when the source is created.
  const [options] = useState(useJsonValue(buildSourceOptions(props)))
  const [addedId, setAddedId] = useState(null)

  useLayoutEffect(() => {
    map.addSource(id, { type: 'geojson', data: EMPTY_SHAPE, ...options })
    setAddedId(id)
    return () => removeSource(map, id)
  }, [map, id, options])

  useLayoutEffect(() => {
    map.getSource(id).setData(shape ?? EMPTY_SHAPE)
  }, [map, id, shape])

  useLayoutEffect(() => {
    if (onPress) pressTargets.set(id, { onPress, hitbox })
    return () => pressTargets.delete(id)
  }, [pressTargets, id, onPress, hitbox])

  return addedId === id && <SourceIdContext value={id}>{children}</SourceIdContext>
}

/** Mapbox's tiles are unreachable offline: the layers are added and validated, over a source without features. */
export function VectorSource({ id, children }) {
  return <ShapeSource id={id}>{children}</ShapeSource>
}
