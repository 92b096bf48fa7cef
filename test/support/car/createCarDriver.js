import {
  formatDistance,
  formatText,
  getBackButton,
  getButtonName,
  getCardLines,
  getHeaderActions
} from '../../../dev/fakes/headUnit/readTemplates'

// Longer than a batch of station updates and than the delay before a navigation session restarts.
const UPDATE_DELAY_MS = 1000

export const waitForCar = () => jest.advanceTimersByTimeAsync(UPDATE_DELAY_MS)

function getVisibleControls(state, headUnit) {
  if (state.list) {
    const rows = state.list.sections.items.map(row => ({ title: row.title.text, onPress: row.onPress }))
    return [...rows, { ...getBackButton(state), title: 'Back' }]
  }
  const alertActions = [state.alert?.primaryAction, state.alert?.secondaryAction]
    .filter(Boolean)
    .map(action => ({ title: action.title, onPress: () => headUnit.pressAlertAction(action) }))
  return [...alertActions, ...getHeaderActions(state), ...state.map.mapButtons]
}

/** Reads and operates a simulated head unit as a driver does. Each operation resolves once the screen has updated. */
export function createCarDriver(headUnit) {
  const { getState } = headUnit
  return {
    connect(options) {
      headUnit.connect(options)
      return waitForCar()
    },
    disconnect() {
      headUnit.disconnect()
      return waitForCar()
    },
    press(name) {
      const control = getVisibleControls(getState(), headUnit).find(candidate => getButtonName(candidate) === name)
      if (!control?.onPress) throw new Error(`The car shows no control with the name "${name}"`)
      control.onPress()
      return waitForCar()
    },

    getHeaderActionNames: () => getHeaderActions(getState()).map(getButtonName),
    getMapButtonNames: () => getState().map.mapButtons.map(getButtonName),
    getRowTitles: () => getState().list.sections.items.map(row => row.title.text),
    getRows: () => getState().list.sections.items.map(row => [row.title.text, formatText(row.detailedText)]),
    getAlert: () => getState().alert && [getState().alert.title.text, getState().alert.subtitle.text],
    getCard: () => getState().maneuver && getCardLines(getState().maneuver),
    getRemainingDistance: () => formatDistance(getState().destination.travelEstimates.distanceRemaining)
  }
}
