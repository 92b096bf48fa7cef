import { isPlottable } from '@widepath/domain'

import { getDistanceM } from '../../tools/geodesy'
import { isStationMoving } from '../../tools/isStationMoving'
import { scheduleDeadline, watchSelector } from '../effects'
import { selectUserPosition } from '../location'
import { selectIsTargetStale, selectTarget, selectTargetStaleAt } from './carSelectors'
import { overrideCarCamera, selectGuidance, showCarAlert, stopGuidance, updateGuidance } from './carSlice'
import { selectCarCamera } from './selectCarCamera'

const REROUTE_DISTANCE_M = 200
const ARRIVAL_DISTANCE_M = 100
// In a convoy the gap to the last reported position opens and closes with every packet: 2 km at motorway speed.
const ARRIVAL_RESET_DISTANCE_M = 5000

const selectProgressInputs = state => ({
  guidance: selectGuidance(state),
  target: selectTarget(state),
  userPosition: selectUserPosition(state)
})

function needsReroute({ guidance: { routedPosition }, target, userPosition }) {
  if (!routedPosition) return true
  const movedDistanceM = getDistanceM(routedPosition, target)
  // At the end of the route, even a move below the threshold would leave the driver without a line to follow.
  const isAtRouteEnd = userPosition !== null && getDistanceM(userPosition, routedPosition) <= ARRIVAL_DISTANCE_M
  return movedDistanceM > (isAtRouteEnd ? 0 : REROUTE_DISTANCE_M)
}

const endGuidance = (kind, target) => dispatch => {
  dispatch(stopGuidance())
  dispatch(showCarAlert({ kind, stationId: target.id }))
}

const announceArrival = target => (dispatch, getState) => {
  const isMoving = isStationMoving(target) && Date.now() < selectTargetStaleAt(getState())
  if (!isMoving) {
    // Without a route the camera would zoom out, while the driver still looks for the station.
    dispatch(overrideCarCamera({ zoom: selectCarCamera(getState()).zoom }))
    dispatch(endGuidance('arrived', target))
  } else if (!selectGuidance(getState()).hasArrived) {
    dispatch(updateGuidance({ hasArrived: true }))
    dispatch(showCarAlert({ kind: 'caughtUp', stationId: target.id }))
  }
}

// Each update of the guidance calls this again, so one call takes at most one step.
function updateProgress(inputs, { dispatch }) {
  const { guidance, target, userPosition } = inputs
  if (!target) return

  if (!isPlottable(target)) {
    dispatch(endGuidance('targetRemoved', target))
  } else if (needsReroute(inputs)) {
    dispatch(updateGuidance({ routedPosition: { lat: target.lat, lon: target.lon } }))
  } else if (userPosition) {
    const distanceM = getDistanceM(userPosition, target)
    if (distanceM <= ARRIVAL_DISTANCE_M) dispatch(announceArrival(target))
    if (distanceM > ARRIVAL_RESET_DISTANCE_M && guidance.hasArrived) dispatch(updateGuidance({ hasArrived: false }))
  }
}

function selectStaleWarningAt(state) {
  return selectTarget(state) && !selectIsTargetStale(state) ? selectTargetStaleAt(state) : null
}

function reportStalePosition({ dispatch, getState }) {
  const { id, positionAt } = selectTarget(getState())
  dispatch(updateGuidance({ stalePositionAt: positionAt }))
  dispatch(showCarAlert({ kind: 'stale', stationId: id }))
}

export function registerGuidanceListeners(startListening) {
  watchSelector(startListening, selectProgressInputs, updateProgress)
  scheduleDeadline(startListening, { selectDeadlineAt: selectStaleWarningAt, onDeadline: reportStalePosition })
}
