import { CARD_COLOR } from './maneuver'
import { panCarMap, stopGuidance, updateCarDisplay, zoomCarMap } from '../../store/car'

const DOUBLE_TAP_SCALE = 2

export function buildMapConfig(component, dispatch) {
  return {
    component,
    defaultGuidanceBackgroundColor: CARD_COLOR,
    onDidPan: translation => dispatch(panCarMap(translation)),
    onDidUpdateZoomGestureWithCenter: (_center, scale) => dispatch(zoomCarMap(scale)),
    onDoubleClick: () => dispatch(zoomCarMap(DOUBLE_TAP_SCALE)),
    onDidChangePanningInterface: isPanMode => dispatch(updateCarDisplay({ isPanMode })),
    onAppearanceDidChange: colorScheme => dispatch(updateCarDisplay({ colorScheme })),
    onStopNavigation: () => dispatch(stopGuidance())
  }
}
