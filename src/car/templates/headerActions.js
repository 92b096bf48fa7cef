import { ICON_IMAGES } from './images'
import { selectTextContext } from './textContext'
import {
  openCarList,
  openTargetInMaps,
  selectCarStatus,
  selectTargetId,
  showCarAlert,
  stopGuidance
} from '../../store/car'

export const selectHeaderInputs = state => ({
  isGuiding: selectTargetId(state) !== null,
  status: selectCarStatus(state),
  t: selectTextContext(state).t
})

function buildTextAction(title, onPress) {
  return { type: 'text', title, onPress }
}

// Nothing but the map may be drawn on a car's map surface, so a lasting status is a header action.
function buildTrailingActions({ isGuiding, status, t }, dispatch) {
  if (isGuiding) {
    return [
      buildTextAction(t('car.actions.openInMaps'), () => dispatch(openTargetInMaps())),
      { type: 'image', image: ICON_IMAGES.stopGuidance, onPress: () => dispatch(stopGuidance()) }
    ]
  }
  return status ? [buildTextAction(t(`car.status.${status}.title`), () => dispatch(showCarAlert({ status })))] : []
}

export function buildHeaderActions(inputs, dispatch) {
  const listActions = [
    buildTextAction(inputs.t('car.actions.nearby'), () => dispatch(openCarList('nearby'))),
    buildTextAction(inputs.t('car.actions.followed'), () => dispatch(openCarList('followed')))
  ]
  const trailingActions = buildTrailingActions(inputs, dispatch)
  return {
    android: [...listActions, ...trailingActions],
    ios: { leadingNavigationBarButtons: listActions, trailingNavigationBarButtons: trailingActions }
  }
}
