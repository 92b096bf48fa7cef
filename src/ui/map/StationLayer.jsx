import { memo, useContext, useMemo } from 'react'
import { useSelector } from 'react-redux'

import { createStationShapeBuilder } from './createStationShapeBuilder'
import { DrawAreaContext } from './mapContexts'
import { findPressedFeature } from './stationFeatures'
import { SymbolLayers } from './SymbolLayers'
import { useFreshness } from './useFreshness'
import { useSymbolImages } from './useSymbolImages'
import { selectFollowedIdSet } from '../../store/follows'
import { useTheme } from '../../styles'
import { useServices } from '../ServicesContext'

const SOURCE_ID = 'stations'
const DOTS_FILTER = ['has', 'isDots']

/**
 * Draws `stations`, which must have positions, inside a BaseMap. A station without room for its symbol is a dot.
 * `onStationPress(stationId)` and `onDotPress(position)` are optional.
 */
export const StationLayer = memo(function StationLayer({ stations, selectedId = null, onStationPress, onDotPress }) {
  const { ShapeSource, CircleLayer } = useServices().map.components
  const { colors } = useTheme()
  const layerStyles = useMemo(() => createLayerStyles(colors), [colors])
  const drawArea = useContext(DrawAreaContext)
  const followedIds = useSelector(selectFollowedIdSet)
  const freshness = useFreshness()
  const buildShape = useMemo(
    () => createStationShapeBuilder({ drawArea, selectedId, followedIds, freshness }),
    [drawArea, selectedId, followedIds, freshness]
  )
  const shape = useMemo(() => buildShape(stations), [buildShape, stations])
  const selectionFilter = useMemo(() => ['==', ['get', 'id'], selectedId ?? ''], [selectedId])
  useSymbolImages(shape)

  function handlePress(event) {
    const feature = findPressedFeature(event)
    if (feature) onStationPress?.(feature.properties.id)
    else onDotPress?.({ lat: event.coordinates.latitude, lon: event.coordinates.longitude })
  }

  return (
    <ShapeSource id={SOURCE_ID} shape={shape} onPress={handlePress}>
      <CircleLayer id="stations-dots" filter={DOTS_FILTER} style={layerStyles.dot} />
      <CircleLayer id="stations-selection" filter={selectionFilter} style={layerStyles.selection} />
      <SymbolLayers sourceID={SOURCE_ID} />
    </ShapeSource>
  )
})

const createLayerStyles = colors => ({
  dot: {
    circleRadius: 3,
    circleColor: colors.primary,
    circleOpacity: 0.75,
    circleStrokeColor: colors.background,
    circleStrokeWidth: 1
  },
  selection: {
    circleRadius: 19,
    circleColor: colors.primary,
    circleOpacity: 0.16,
    circleStrokeColor: colors.primary,
    circleStrokeWidth: 1.5
  }
})
