import { memo } from 'react'
import { useSelector } from 'react-redux'

import { buildCoordinates, buildFeature, buildFeatureCollection } from './geoJson'
import { selectFix } from '../../store/location'
import { useServices } from '../ServicesContext'

// The blue dot of the system maps, in both themes.
const POSITION_COLOR = '#2A7DE1'
const HALO_STYLE = { circleRadius: 18, circleColor: POSITION_COLOR, circleOpacity: 0.2 }
const DOT_STYLE = { circleRadius: 6, circleColor: POSITION_COLOR, circleStrokeColor: '#FFFFFF', circleStrokeWidth: 2.5 }

/** Draws the latest GPS fix inside a BaseMap. It does not start the GPS. */
export const UserPositionLayer = memo(function UserPositionLayer() {
  const { ShapeSource, CircleLayer } = useServices().map.components
  const fix = useSelector(selectFix)
  const features = fix ? [buildFeature('Point', buildCoordinates(fix))] : []
  return (
    <ShapeSource id="userPosition" shape={buildFeatureCollection(features)}>
      <CircleLayer id="userPosition-halo" style={HALO_STYLE} />
      <CircleLayer id="userPosition-dot" style={DOT_STYLE} />
    </ShapeSource>
  )
})
