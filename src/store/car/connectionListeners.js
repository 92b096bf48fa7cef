import { subscribeWhile, syncSubscriptions } from '../effects'
import { acquireTrail, releaseTrail } from '../history'
import { acquireLocation, releaseLocation } from '../location'
import { selectIsCarConnected } from '../runtime'
import { acquireNearby, acquireStation, releaseNearby, releaseStation } from '../stations'
import { selectTargetId } from './carSlice'

const LOCATION_CONSUMER_ID = 'car'

function subscribeToNearbyStations({ dispatch }) {
  dispatch(acquireLocation(LOCATION_CONSUMER_ID))
  dispatch(acquireNearby())
  return () => {
    dispatch(releaseNearby())
    dispatch(releaseLocation(LOCATION_CONSUMER_ID))
  }
}

function selectLiveTargetIds(state) {
  const stationId = selectTargetId(state)
  return stationId !== null && selectIsCarConnected(state) ? [stationId] : []
}

function subscribeToTarget(stationId, { dispatch }) {
  dispatch(acquireStation(stationId))
  dispatch(acquireTrail(stationId))
  return () => {
    dispatch(releaseTrail(stationId))
    dispatch(releaseStation(stationId))
  }
}

export function registerConnectionListeners(startListening) {
  subscribeWhile(startListening, { selectIsActive: selectIsCarConnected, subscribe: subscribeToNearbyStations })
  syncSubscriptions(startListening, { selectKeys: selectLiveTargetIds, subscribe: subscribeToTarget })
}
