import { HOUR_MS } from '@widepath/domain'

import { buildHostDistance, getHostDurationSec } from './hostMeasurements'
import { buildManeuver } from './maneuver'
import { selectTextContext } from './textContext'
import { selectCarStatus, selectIsTargetStale, selectRoutedPosition, selectTarget } from '../../store/car'
import { selectUserPosition } from '../../store/location'
import { selectAgeReferenceAt } from '../../store/stations'
import { getRelativePosition } from '../../ui/stations'

// Progress along the direct line when driving at 65 km/h on roads that are 30% longer than it.
const CLOSING_SPEED_KMH = 50

/** Null while there is no route to show. */
export function selectNavigationInputs(state) {
  const target = selectTarget(state)
  const userPosition = selectUserPosition(state)
  const routedPosition = selectRoutedPosition(state)
  if (!target || !userPosition || !routedPosition) return null
  return {
    target,
    userPosition,
    routedPosition,
    isStale: selectIsTargetStale(state),
    status: selectCarStatus(state),
    now: selectAgeReferenceAt(state),
    context: selectTextContext(state)
  }
}

function buildTripPoint({ lat, lon }, { name, distanceM, units }) {
  const travelEstimates = {
    distanceRemaining: buildHostDistance(distanceM, units),
    timeRemaining: {
      seconds: getHostDurationSec((distanceM / 1000 / CLOSING_SPEED_KMH) * HOUR_MS),
      timezone: new Intl.DateTimeFormat().resolvedOptions().timeZone
    }
  }
  return { latitude: lat, longitude: lon, name, travelEstimates }
}

export function buildNavigation(inputs, platform) {
  const { target, userPosition, routedPosition } = inputs
  const { units } = inputs.context
  const route = getRelativePosition(userPosition, routedPosition)
  return {
    tripId: target.id,
    // Android Auto throws on a point without a name, so the origin has one too.
    origin: buildTripPoint(userPosition, { name: target.id, distanceM: 0, units }),
    destination: buildTripPoint(routedPosition, { name: target.id, distanceM: route.distanceM, units }),
    maneuver: buildManeuver(route, inputs, platform)
  }
}
