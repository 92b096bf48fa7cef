import { useState } from 'react'
import { useSelector } from 'react-redux'

import { selectViewport } from '../../../store/map'
import { getPathCorners } from '../../../tools/bounds'
import { useServices } from '../../../ui'
import { buildCoordinates } from '../../../ui/map'
import { getZoneOutline } from '../getZoneOutline'

const FRAME_TO_ZONE_RATIO = 1.5

function buildCameraStop(zone, viewport) {
  if (!zone) return { centerCoordinate: buildCoordinates(viewport.center), zoomLevel: viewport.zoom }
  return { bounds: getPathCorners(getZoneOutline({ ...zone, radiusM: zone.radiusM * FRAME_TO_ZONE_RATIO })) }
}

/** On mount, frames `zone` or, without one, shows what the Map tab shows. */
export function ZoneCamera({ zone }) {
  const { Camera } = useServices().map.components
  const viewport = useSelector(selectViewport)
  const [cameraStop] = useState(() => buildCameraStop(zone, viewport))
  return <Camera defaultSettings={cameraStop} animationMode="none" {...cameraStop} />
}
