import { createSimulatedError } from '../createSimulatedError.js'

const EMPTY_SCREEN = { map: null, list: null, alert: null, isPanMode: false }
export const NO_TRIP = { trip: null, destination: null, maneuver: null }

/** The state of a simulated CarPlay or Android Auto screen, with what the car and its driver can do to it. */
export function createHeadUnit() {
  const subscribers = new Set()
  let alertTimerId
  let state = {
    isConnected: false,
    platform: 'android',
    colorScheme: 'light',
    insets: { top: 0, right: 0, bottom: 0, left: 0 },
    hasMapsApp: true,
    hasAlertTimeout: true,
    openedUrl: null,
    startedTripCount: 0,
    ...EMPTY_SCREEN,
    ...NO_TRIP
  }

  function updateState(changes) {
    const previousState = state
    const nextState = { ...state, ...changes }
    state = nextState
    for (const onChange of [...subscribers]) onChange(nextState, previousState)
  }

  function pressAlertAction(action) {
    clearTimeout(alertTimerId)
    updateState({ alert: null })
    action?.onPress()
  }

  return {
    getState: () => state,
    updateState,
    subscribe(onChange) {
      subscribers.add(onChange)
      return () => subscribers.delete(onChange)
    },

    /** `options` has `platform` ('android' or 'ios'), `colorScheme`, `hasMapsApp` or `hasAlertTimeout`. */
    connect: options => updateState({ ...options, isConnected: true }),
    disconnect() {
      clearTimeout(alertTimerId)
      // The library keeps an Android trip in static fields.
      updateState({ isConnected: false, ...EMPTY_SCREEN, ...(state.platform === 'ios' && NO_TRIP) })
    },
    setColorScheme(colorScheme) {
      updateState({ colorScheme })
      state.map?.onAppearanceDidChange(colorScheme)
    },
    setPanMode(isPanMode) {
      updateState({ isPanMode })
      state.map.onDidChangePanningInterface(isPanMode)
    },
    /** Another app, or the car itself, starts to navigate. */
    cancelNavigation() {
      updateState(NO_TRIP)
      state.map.onStopNavigation()
    },

    presentAlert(alert) {
      // The library flags the primary action as the default, which Android Auto can trigger on a timeout.
      const timeoutAction = state.platform === 'android' ? alert.primaryAction : null
      clearTimeout(alertTimerId)
      if (state.hasAlertTimeout) alertTimerId = setTimeout(() => pressAlertAction(timeoutAction), alert.durationMs)
      updateState({ alert })
    },
    pressAlertAction,

    async openUrl(url) {
      if (!state.isConnected) throw createSimulatedError('disconnected')
      if (!state.hasMapsApp) throw createSimulatedError('refused')
      updateState({ openedUrl: url })
    }
  }
}
