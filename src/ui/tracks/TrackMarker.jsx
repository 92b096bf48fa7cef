import { memo } from 'react'

import { useTheme } from '../../styles'
import { buildCoordinates, buildFeature, buildFeatureCollection } from '../map'
import { useServices } from '../ServicesContext'

/** Draws a dot at `position`, if any, inside a TrackMap. `color` is a key of the theme's colours. */
export const TrackMarker = memo(function TrackMarker({ id, position, color, isHollow = false }) {
  const { ShapeSource, CircleLayer } = useServices().map.components
  const { colors } = useTheme()
  const features = position ? [buildFeature('Point', buildCoordinates(position))] : []
  const circleStyle = {
    circleRadius: isHollow ? 5 : 6,
    circleColor: isHollow ? colors.background : colors[color],
    circleStrokeColor: isHollow ? colors[color] : colors.background,
    circleStrokeWidth: isHollow ? 3.5 : 2
  }
  return (
    <ShapeSource id={id} shape={buildFeatureCollection(features)}>
      <CircleLayer id={`${id}-dot`} style={circleStyle} />
    </ShapeSource>
  )
})
