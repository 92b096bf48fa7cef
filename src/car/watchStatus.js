import { selectCarStatus, showCarAlert, startGuidance } from '../store/car'
import { selectIsOffline } from '../store/connection'
import { watchSelector } from '../store/effects'
import { selectUserPosition } from '../store/location'

// A lost GPS signal is not announced: it would be in every tunnel.
const SELECTOR_BY_ANNOUNCED_STATUS = {
  offline: selectIsOffline,
  noLocationPermission: state => selectCarStatus(state) === 'noLocationPermission'
}

/** Announces a status when it begins, and when it keeps new guidance from showing a direction. */
export function watchStatus(startListening) {
  for (const [status, selectHasStatus] of Object.entries(SELECTOR_BY_ANNOUNCED_STATUS)) {
    watchSelector(startListening, selectHasStatus, (hasStatus, { dispatch }) => {
      if (hasStatus) dispatch(showCarAlert({ status }))
    })
  }
  startListening({
    actionCreator: startGuidance,
    effect(_action, { dispatch, getState }) {
      if (!selectUserPosition(getState())) dispatch(showCarAlert({ status: selectCarStatus(getState()) }))
    }
  })
}
