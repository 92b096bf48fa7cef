import { useSelector } from 'react-redux'

import { selectProfile } from '../../store/profile'
import { useServices } from '../../ui'

const TRAFFIC_TILESET_URL = 'mapbox://mapbox.mapbox-traffic-v1'
const COLOR_BY_CONGESTION = { low: '#3BA55D', moderate: '#F2B01E', heavy: '#E5484D', severe: '#9B1C24' }

const LINE_STYLE = {
  lineColor: ['match', ['get', 'congestion'], ...Object.entries(COLOR_BY_CONGESTION).flat(), 'rgba(0, 0, 0, 0)'],
  lineWidth: ['interpolate', ['linear'], ['zoom'], 8, 1, 16, 4],
  // Both directions of a road share one geometry. A positive offset draws each on its own side.
  lineOffset: ['interpolate', ['linear'], ['zoom'], 8, 0.5, 16, 3],
  lineCap: 'round',
  lineJoin: 'round'
}

/** Mapbox requests no tiles for a source whose layers are all hidden. */
export function TrafficLayer() {
  const { VectorSource, LineLayer } = useServices().map.components
  const isEnabled = useSelector(state => selectProfile(state).carTraffic)
  const style = { ...LINE_STYLE, visibility: isEnabled ? 'visible' : 'none' }
  return (
    <VectorSource id="traffic" url={TRAFFIC_TILESET_URL}>
      <LineLayer id="traffic-line" sourceLayerID="traffic" style={style} />
    </VectorSource>
  )
}
