import { useEffect } from 'react'

export const SCREEN_SIZE = { width: 800, height: 480 }

const BUTTON_INSETS = { top: 72, right: 80, bottom: 0, left: 0 }
const GUIDANCE_INSETS = { ...BUTTON_INSETS, left: 316 }
const WHEEL_DELTA_PER_ZOOM_LEVEL = 300

/** As in a car, the app's React root gets no touches: gestures go to the map template's callbacks. */
export function MapSurface({ headUnit, state: { map, trip, colorScheme } }) {
  const insets = trip ? GUIDANCE_INSETS : BUTTON_INSETS
  useEffect(() => headUnit.updateState({ insets }), [headUnit, insets])

  const getPoint = ({ nativeEvent }) => ({ x: nativeEvent.offsetX, y: nativeEvent.offsetY })

  function handlePointerMove({ buttons, movementX, movementY }) {
    if (buttons > 0) map.onDidPan({ x: movementX, y: movementY })
  }

  function handleWheel(event) {
    map.onDidUpdateZoomGestureWithCenter(getPoint(event), 2 ** (-event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL))
  }

  return (
    <>
      <div className="surface">
        <map.component colorScheme={colorScheme} window={SCREEN_SIZE} />
      </div>
      <div
        className="gestures"
        onPointerMove={handlePointerMove}
        onWheel={handleWheel}
        onDoubleClick={event => map.onDoubleClick(getPoint(event))}
      />
    </>
  )
}
