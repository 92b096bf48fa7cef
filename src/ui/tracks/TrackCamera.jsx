import { useEffect, useRef, useState } from 'react'

import { getPathCorners } from '../../tools/bounds'
import { useIsMotionReduced } from '../hooks/useIsMotionReduced'
import { useServices } from '../ServicesContext'

// About 100 m. Bounds without an extent would select the highest zoom.
const MARGIN_DEG = 0.001
// Keeps the line clear of the controls above it and the attribution below it.
const PADDING = { paddingTop: 56, paddingRight: 64, paddingBottom: 32, paddingLeft: 64 }
const ANIMATION_DURATION_MS = 400

function buildCameraStop(positions) {
  const { ne, sw } = getPathCorners(positions)
  const bounds = {
    ne: [ne[0] + MARGIN_DEG, Math.min(ne[1] + MARGIN_DEG, 90)],
    sw: [sw[0] - MARGIN_DEG, Math.max(sw[1] - MARGIN_DEG, -90)]
  }
  return { bounds, padding: PADDING }
}

/** Keeps the memoized `positions`, at least one, in view while `isFitted`. A new `mapLayout` fits them again. */
export function TrackCamera({ positions, isFitted, mapLayout }) {
  const { Camera } = useServices().map.components
  const cameraRef = useRef(null)
  const animationDuration = useIsMotionReduced() ? 0 : ANIMATION_DURATION_MS
  const [defaultSettings] = useState(() => buildCameraStop(positions))

  useEffect(() => {
    if (!isFitted) return
    cameraRef.current.setCamera({ ...buildCameraStop(positions), animationMode: 'easeTo', animationDuration })
  }, [animationDuration, isFitted, mapLayout, positions])

  return <Camera ref={cameraRef} defaultSettings={defaultSettings} />
}
