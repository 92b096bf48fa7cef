import { useEffect, useRef, useState } from 'react'
import { shallowEqual, useSelector, useStore } from 'react-redux'

import { selectCameraRequest, selectLockedPosition, selectViewport } from '../../../store/map'
import { useIsMotionReduced, useServices } from '../../../ui'
import { buildCoordinates } from '../../../ui/map'

const MAX_ZOOM = 19
const NO_ANIMATION = { animationMode: 'none', animationDuration: 0 }
const REQUEST_ANIMATION = { animationMode: 'flyTo', animationDuration: 800 }
const LOCK_ANIMATION = { animationMode: 'easeTo', animationDuration: 400 }

const buildCameraStop = ({ center, zoom }) => ({ centerCoordinate: buildCoordinates(center), zoomLevel: zoom })

/** Carries out the store's camera request, and follows the locked station within `padding`. */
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
    const center = lockedPosition ?? request?.center
    if (!center) return
    const animation = request ? REQUEST_ANIMATION : LOCK_ANIMATION
    // A new stop cancels the running one, so it repeats the zoom of a request that is still under way.
    cameraRef.current.setCamera({
      ...buildCameraStop({ center, zoom: request?.zoom }),
      ...(isMotionReduced ? NO_ANIMATION : animation),
      padding
    })
  }, [isMotionReduced, lockedPosition, padding, request])

  return <Camera ref={cameraRef} defaultSettings={defaultSettings} maxZoomLevel={MAX_ZOOM} />
}
