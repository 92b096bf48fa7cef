import { useTheme } from '../../../styles'
import { useServices } from '../../../ui'
import { buildCoordinates, buildFeature, buildFeatureCollection } from '../../../ui/map'
import { getZoneOutline } from '../getZoneOutline'

/** Stays mounted without a `zone`, because Mapbox draws a layer that mounts later above the position dot. */
export function ZoneLayer({ zone }) {
  const { ShapeSource, FillLayer, LineLayer } = useServices().map.components
  const { colors } = useTheme()
  const features = zone ? [buildFeature('Polygon', [getZoneOutline(zone).map(buildCoordinates)])] : []
  const fillStyle = { fillColor: colors.primary, fillOpacity: 0.18 }
  const lineStyle = { lineColor: colors.primary, lineWidth: 2.5 }
  return (
    <ShapeSource id="privacyZone" shape={buildFeatureCollection(features)} tolerance={0}>
      <FillLayer id="privacyZone-area" style={fillStyle} />
      <LineLayer id="privacyZone-outline" style={lineStyle} />
    </ShapeSource>
  )
}
