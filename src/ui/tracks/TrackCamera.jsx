import { useEffect, useRef, useState } from 'react'

import { getPathCorners } from '../../tools/bounds'
import { useIsMotionReduced } from '../hooks/useIsMotionReduced'
import { useServices } from '../ServicesContext'

// About 100 m. Bounds without an extent would select the highest zoom.
const MIN_MARGIN_DEG = 0.001
// These keep the line clear of the controls. Camera padding cannot: native Mapbox applies it twice on a second fit.
const MARGIN_FRACTIONS = { north: 0.55, south: 0.25, side: 0.25 }
const ANIMATION_DURATION_MS = 400

function buildCameraStop(positions) {
  const {
    ne: [east, north],
    sw: [west, south]
  } = getPathCorners(positions)
  const sideMarginDeg = MIN_MARGIN_DEG + (east - west) * MARGIN_FRACTIONS.side
  const northMarginDeg = MIN_MARGIN_DEG + (north - south) * MARGIN_FRACTIONS.north
  const southMarginDeg = MIN_MARGIN_DEG + (north - south) * MARGIN_FRACTIONS.south
  return {
    bounds: {
      ne: [east + sideMarginDeg, Math.min(north + northMarginDeg, 90)],
      sw: [west - sideMarginDeg, Math.max(south - southMarginDeg, -90)]
    }
  }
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
