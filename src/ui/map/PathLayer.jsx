import { memo } from 'react'

import { buildCoordinates, buildFeature, buildFeatureCollection } from './geoJson'
import { useTheme } from '../../styles'
import { unwrapPath } from '../../tools/bounds'
import { useServices } from '../ServicesContext'

const LINE_FILTER = ['has', 'isLine']
const VERTEX_FILTER = ['has', 'isVertices']
// In line widths. The round caps turn each short dash into a dot.
const DOT_DASH_PATTERN = [0.1, 2]

function buildPathShape(segments, hasVertices) {
  const drawnSegments = segments.filter(positions => positions.length >= 2)
  const features = drawnSegments.map(positions => buildFeature('LineString', unwrapPath(positions), { isLine: true }))
  if (hasVertices && drawnSegments.length > 0) {
    features.push(buildFeature('MultiPoint', drawnSegments.flat().map(buildCoordinates), { isVertices: true }))
  }
  return buildFeatureCollection(features)
}

/** Draws memoized `segments`, each an array of positions, inside a BaseMap. `color` is a key of the theme's colours. */
export const PathLayer = memo(function PathLayer({
  id,
  segments,
  color = 'primary',
  width = 4,
  isDotted = false,
  hasVertices = false
}) {
  const { ShapeSource, LineLayer, CircleLayer } = useServices().map.components
  const { colors } = useTheme()
  const lineStyle = { lineColor: colors[color], lineWidth: width, lineCap: 'round', lineJoin: 'round' }
  if (isDotted) lineStyle.lineDasharray = DOT_DASH_PATTERN
  const vertexStyle = {
    circleRadius: ['interpolate', ['linear'], ['zoom'], 9.5, 0, 11, 2.5],
    circleColor: colors.background,
    circleStrokeColor: colors[color],
    circleStrokeWidth: ['interpolate', ['linear'], ['zoom'], 9.5, 0, 11, 1.5]
  }
  return (
    <ShapeSource id={id} shape={buildPathShape(segments, hasVertices)}>
      <LineLayer id={`${id}-line`} filter={LINE_FILTER} style={lineStyle} />
      {hasVertices && <CircleLayer id={`${id}-vertices`} filter={VERTEX_FILTER} style={vertexStyle} />}
    </ShapeSource>
  )
})
