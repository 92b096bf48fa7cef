import { ICON_IMAGES } from './images'
import { selectIsAutoBeaconOn } from '../../store/beacon'
import {
  recenterCarMap,
  selectIsCarMapPanned,
  selectCarDisplay,
  sendCarBeacon,
  setCarAutoBeacon,
  zoomCarMap
} from '../../store/car'

const ZOOM_STEP_SCALE = 2

export const selectMapButtonInputs = state => ({
  isPanMode: selectCarDisplay(state).isPanMode,
  isPanned: selectIsCarMapPanned(state),
  isAutoBeaconOn: selectIsAutoBeaconOn(state)
})

/** A car shows four map buttons, so the zoom buttons replace the beacon buttons while the driver moves the map. */
export function buildMapButtons({ isPanMode, isPanned, isAutoBeaconOn }, dispatch) {
  const buildButton = (image, action) => ({ type: 'custom', image, onPress: () => dispatch(action) })
  // Android Auto reports no gestures without this button.
  const panButton = { type: 'pan', image: ICON_IMAGES.pan }
  const recenterButton = buildButton(ICON_IMAGES.recenter, recenterCarMap())
  const zoomButtons = [
    buildButton(ICON_IMAGES.zoomIn, zoomCarMap(ZOOM_STEP_SCALE)),
    buildButton(ICON_IMAGES.zoomOut, zoomCarMap(1 / ZOOM_STEP_SCALE))
  ]

  // CarPlay's panning interface hides the pan button and has room for two others.
  if (isPanMode) return [panButton, ...zoomButtons]
  if (isPanned) return [panButton, recenterButton, ...zoomButtons]

  const autoBeaconImage = isAutoBeaconOn ? ICON_IMAGES.autoBeaconOn : ICON_IMAGES.autoBeaconOff
  return [
    panButton,
    recenterButton,
    buildButton(autoBeaconImage, setCarAutoBeacon(!isAutoBeaconOn)),
    buildButton(ICON_IMAGES.sendBeacon, sendCarBeacon())
  ]
}
