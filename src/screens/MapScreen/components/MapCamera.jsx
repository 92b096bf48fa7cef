import { useEffect, useRef, useState } from 'react'
import { shallowEqual, useSelector, useStore } from 'react-redux'

import { selectCameraRequest, selectLockedPosition, selectViewport } from '../../../store/map'
import { useIsMotionReduced, useServices } from '../../../ui'
import { buildCoordinates } from '../../../ui/map'

const MAX_ZOOM = 19
const NO_ANIMATION = { animationMode: 'none', animationDuration: 0 }
const REQUEST_ANIMATION = { animationMode: 'flyTo', animationDuration: 800 }
const LOCK_ANIMATION = { animationMode: 'easeTo', animationDuration: 400 }

function buildCameraStop({ center, zoom, corners }) {
  return center ? { centerCoordinate: buildCoordinates(center), zoomLevel: zoom } : { bounds: corners }
}

/** Executes the store's camera request, and follows the locked station within `padding`. */
export function MapCamera({ padding }) {
  const { Camera } = useServices().map.components
  const store = useStore()
  const cameraRef = useRef(null)
  const isMotionReduced = useIsMotionReduced()
  const request = useSelector(selectCameraRequest)
  const lockedPosition = useSelector(selectLockedPosition, shallowEqual)
  const [defaultSettings] = useState(() => ({
    ...buildCameraStop(request ?? selectViewport(store.getState())),
    padding
  }))

  useEffect(() => {
    if (!lockedPosition && !request) return
    const animation = request ? REQUEST_ANIMATION : LOCK_ANIMATION
    // A new stop cancels the running one, so it repeats the zoom of a request that is still pending.
    cameraRef.current.setCamera({
      ...buildCameraStop({ ...request, center: lockedPosition ?? request.center }),
      ...(isMotionReduced ? NO_ANIMATION : animation),
      padding
    })
  }, [isMotionReduced, lockedPosition, padding, request])

  return <Camera ref={cameraRef} defaultSettings={defaultSettings} maxZoomLevel={MAX_ZOOM} />
}
