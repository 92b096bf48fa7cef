import { NO_TRIP } from './createHeadUnit.js'
import {
  assertAlert,
  assertHostRule,
  assertMapButtons,
  assertMapHeaderActions,
  assertTripPoint,
  assertTripStart
} from './hostLimits.js'

/** Returns a MapTemplate class that acts on `headUnit`. As in a car, an instance does not survive a disconnect. */
export function defineMapTemplate(headUnit) {
  let tripStoppedAt = -Infinity

  return class MapTemplate {
    constructor(config) {
      assertHostRule(headUnit.getState().isConnected, 'A MapTemplate cannot be created without a connected car')
      this.config = config
    }

    async setRootTemplate() {
      headUnit.updateState({ map: { ...this.config, template: this } })
    }

    updateScreen(changes) {
      assertHostRule(headUnit.getState().map?.template === this, 'templateNotFound: AutoPlayRoot')
      headUnit.updateState(changes)
    }

    async setMapButtons(mapButtons) {
      assertMapButtons(mapButtons)
      this.updateScreen({ map: { ...headUnit.getState().map, mapButtons } })
    }

    async setHeaderActions(headerActions) {
      assertMapHeaderActions(headerActions)
      this.updateScreen({ map: { ...headUnit.getState().map, headerActions } })
    }

    showAlert(alert) {
      assertAlert(alert)
      this.updateScreen({ alert: null })
      headUnit.presentAlert(alert)
    }

    startNavigation(trip) {
      const { platform, startedTripCount, trip: activeTrip } = headUnit.getState()
      assertTripStart(trip, { platform, idleDurationMs: activeTrip ? 0 : Date.now() - tripStoppedAt })
      this.updateScreen({ trip, destination: trip.routeChoice.steps.at(-1), startedTripCount: startedTripCount + 1 })
    }

    updateTravelEstimates(steps) {
      assertHostRule(headUnit.getState().trip, 'updateTravelEstimates needs a navigation session')
      steps.forEach(assertTripPoint)
      this.updateScreen({ destination: steps.at(-1) })
    }

    updateManeuvers(maneuver) {
      const { platform, trip } = headUnit.getState()
      assertHostRule(trip, 'updateManeuvers needs a navigation session')
      this.updateScreen({ maneuver: platform === 'ios' ? { ...maneuver, text: undefined } : maneuver })
    }

    stopNavigation() {
      if (headUnit.getState().trip) tripStoppedAt = Date.now()
      this.updateScreen(NO_TRIP)
    }
  }
}
