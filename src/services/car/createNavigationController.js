import { hasSameContent } from './hasSameContent'

// CarPlay crashes when a navigation session starts within about 300 ms of the end of the previous one.
const RESTART_DELAY_MS = 500

function buildTrip({ tripId, origin, destination }) {
  const names = [destination.name]
  return {
    id: tripId,
    routeChoice: {
      id: tripId,
      summaryVariants: names,
      selectionSummaryVariants: names,
      additionalInformationVariants: names,
      steps: [origin, destination]
    }
  }
}

/** Keeps the car's navigation session equal to the latest request, and skips the requests that it supersedes. */
export function createNavigationController(enqueueOperation) {
  let requested = null
  let applied = null
  let restartTimerId = null

  function stopTrip(mapTemplate) {
    applied = null
    restartTimerId = setTimeout(() => {
      restartTimerId = null
      enqueueOperation(applyRequest)
    }, RESTART_DELAY_MS)
    mapTemplate.stopNavigation()
  }

  function updateTrip(mapTemplate) {
    const previous = applied
    applied = requested
    const { destination, maneuver } = applied
    if (!previous) mapTemplate.startNavigation(buildTrip(applied))
    if (!hasSameContent(destination, previous?.destination)) mapTemplate.updateTravelEstimates([destination])
    // CarPlay animates every maneuver, and keeps it for the rest of the session.
    if (!hasSameContent(maneuver, previous?.maneuver)) mapTemplate.updateManeuvers(maneuver)
  }

  function applyRequest(mapTemplate) {
    if (applied && applied.tripId !== requested?.tripId) stopTrip(mapTemplate)
    if (requested && restartTimerId === null) updateTrip(mapTemplate)
  }

  return {
    /** `navigation` is `{ tripId, origin, destination, maneuver }` or null. Only a new `tripId` restarts the session. */
    setNavigation(navigation) {
      requested = navigation
      enqueueOperation(applyRequest)
    },
    cancelRestart: () => clearTimeout(restartTimerId)
  }
}
