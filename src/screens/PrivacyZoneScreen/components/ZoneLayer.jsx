import { useTheme } from '../../../styles'
import { useServices } from '../../../ui'
import { buildCoordinates } from '../../../ui/map'
import { getZoneOutline } from '../getZoneOutline'

export function ZoneLayer({ zone }) {
  const { ShapeSource, FillLayer, LineLayer } = useServices().map.components
  const { colors } = useTheme()
  const polygon = { type: 'Polygon', coordinates: [getZoneOutline(zone).map(buildCoordinates)] }
  const fillStyle = { fillColor: colors.primary, fillOpacity: 0.18 }
  const lineStyle = { lineColor: colors.primary, lineWidth: 2.5 }
  return (
    <ShapeSource id="privacyZone" shape={polygon} tolerance={0}>
      <FillLayer id="privacyZone-area" style={fillStyle} />
      <LineLayer id="privacyZone-outline" style={lineStyle} />
    </ShapeSource>
  )
}
