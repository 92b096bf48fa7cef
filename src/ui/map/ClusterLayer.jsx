import { memo, useContext, useMemo } from 'react'

import { DrawAreaContext, MapStyleContext } from './mapContexts'
import { MAP_FONTS } from './mapFonts'
import { buildClusterShape, findPressedFeature, getFeaturePosition } from './stationFeatures'
import { SymbolLayers } from './SymbolLayers'
import { useFreshness } from './useFreshness'
import { useSymbolImages } from './useSymbolImages'
import { MIN_STATION_ZOOM } from '../../store/map'
import { useTheme } from '../../styles'
import { useServices } from '../ServicesContext'

const SOURCE_ID = 'clusters'
const CLUSTER_RADIUS_PT = 52
const STATION_COUNT = ['get', 'stationCount']
// A point can already represent many stations, so Mapbox's own point_count would be too low.
const CLUSTER_PROPERTIES = { stationCount: [['+', ['accumulated'], STATION_COUNT], STATION_COUNT] }
const CLUSTER_FILTER = ['>', STATION_COUNT, 1]

/** Clusters `points` (`{ lat, lon, stationCount, station }`) inside a BaseMap, excluding the station `selectedId`. */
export const ClusterLayer = memo(function ClusterLayer({ points, selectedId, onStationPress, onClusterPress }) {
  const { ShapeSource, CircleLayer, SymbolLayer } = useServices().map.components
  const { colors } = useTheme()
  const layerStyles = useMemo(() => createLayerStyles(colors), [colors])
  const { hasGlyphs } = useContext(MapStyleContext)
  const drawArea = useContext(DrawAreaContext)
  const freshness = useFreshness()
  const shape = useMemo(
    () => buildClusterShape(points, { drawArea, selectedId, freshness }),
    [points, drawArea, selectedId, freshness]
  )
  useSymbolImages(shape)

  function handlePress(event) {
    const feature = findPressedFeature(event)
    if (feature.properties.stationCount > 1) onClusterPress(getFeaturePosition(feature))
    else onStationPress(feature.properties.id)
  }

  return (
    <ShapeSource
      id={SOURCE_ID}
      shape={shape}
      cluster
      clusterRadius={CLUSTER_RADIUS_PT}
      clusterMaxZoomLevel={MIN_STATION_ZOOM - 1}
      clusterProperties={CLUSTER_PROPERTIES}
      onPress={handlePress}
    >
      <CircleLayer
        id="clusters-circles"
        filter={CLUSTER_FILTER}
        style={freshness.isOffline ? layerStyles.offlineCircle : layerStyles.circle}
      />
      <SymbolLayers sourceID={SOURCE_ID} />
      {hasGlyphs && <SymbolLayer id="clusters-counts" filter={CLUSTER_FILTER} style={layerStyles.count} />}
    </ShapeSource>
  )
})

const createCircleStyle = color => ({
  circleRadius: ['step', STATION_COUNT, 13, 10, 15, 100, 18, 1000, 21, 10_000, 24],
  circleColor: color,
  circleStrokeColor: color,
  circleStrokeOpacity: 0.25,
  circleStrokeWidth: 4
})

const createLayerStyles = colors => ({
  circle: createCircleStyle(colors.primary),
  offlineCircle: createCircleStyle(colors.onSurfaceDisabled),
  count: {
    textField: ['to-string', STATION_COUNT],
    textFont: MAP_FONTS,
    textSize: 12,
    textColor: colors.onPrimary,
    // Keeps callsign labels off the circle.
    textPadding: 10,
    textAllowOverlap: true
  }
})
