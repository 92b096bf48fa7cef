import { useSelector } from 'react-redux'

import { selectIsCarMapPanned, selectCarCamera } from '../../store/car'
import { useIsMotionReduced, useServices } from '../../ui'
import { buildCoordinates } from '../../ui/map'

const TRACKING_ANIMATION_MS = 600

/** A car sends gestures to its template and not to the map view, so the store decides every camera position. */
export function CarCamera({ insets }) {
  const { Camera } = useServices().map.components
  const { center, zoom } = useSelector(selectCarCamera)
  const isPanned = useSelector(selectIsCarMapPanned)
  const isAnimated = !useIsMotionReduced() && !isPanned
  const stop = {
    centerCoordinate: buildCoordinates(center),
    zoomLevel: zoom,
    padding: {
      paddingTop: insets.top,
      paddingRight: insets.right,
      paddingBottom: insets.bottom,
      paddingLeft: insets.left
    }
  }
  return (
    <Camera
      {...stop}
      defaultSettings={stop}
      animationMode={isAnimated ? 'easeTo' : 'none'}
      animationDuration={isAnimated ? TRACKING_ANIMATION_MS : 0}
    />
  )
}
