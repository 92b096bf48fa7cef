import { createSelector } from '@reduxjs/toolkit'
import { getGeohashPrefixes } from '@widepath/domain'

import { formatRangeKey, formatStationKey } from './feedKeys'
import { getBoundsAround } from '../../tools/bounds'
import { selectIsOffline } from '../connection'
import { selectFollowedIds } from '../follows'
import { selectUserPosition } from '../location'
import { selectHasVisibleScreen } from '../runtime'
import { selectNearbyRadiusKm } from '../settings'

const selectFeed = state => state.stations.feed
const selectNearbyCenter = state => (selectFeed(state).nearbyConsumerCount > 0 ? selectUserPosition(state) : null)

const selectMapPrefixes = createSelector([state => selectFeed(state).mapArea.bounds], bounds =>
  bounds ? getGeohashPrefixes(bounds) : []
)

const selectNearbyPrefixes = createSelector([selectNearbyCenter, selectNearbyRadiusKm], (center, radiusKm) =>
  center ? getGeohashPrefixes(getBoundsAround(center, radiusKm)) : []
)

/** The map and Nearby share the listener of a prefix that both need. */
export const selectLivePrefixes = createSelector(
  [selectMapPrefixes, selectNearbyPrefixes],
  (mapPrefixes, nearbyPrefixes) => [...new Set([...mapPrefixes, ...nearbyPrefixes])]
)

/** The followed and opened stations. Each has its own listener and is never evicted. */
export const selectRetainedIds = createSelector(
  [selectFollowedIds, state => selectFeed(state).acquiredIds],
  (followedIds, acquiredIds) => new Set([...followedIds, ...acquiredIds])
)

export const selectIsFeedActive = state => selectHasVisibleScreen(state) && !selectFeed(state).isPaused

export const selectFeedKeys = createSelector(
  [selectLivePrefixes, selectRetainedIds, selectIsFeedActive],
  (prefixes, stationIds, isActive) =>
    isActive ? [...prefixes.map(formatRangeKey), ...Array.from(stationIds, formatStationKey)] : []
)

/** 'loading', 'loaded' or 'failed'. Offline, a listener without a result from the server counts as failed. */
function selectLoadStatus(state, feedKeys) {
  const loadStatuses = feedKeys.map(feedKey => selectFeed(state).loadStatusByKey[feedKey])
  if (loadStatuses.length > 0 && loadStatuses.every(loadStatus => loadStatus === 'loaded')) return 'loaded'
  return loadStatuses.includes('failed') || selectIsOffline(state) ? 'failed' : 'loading'
}

export const selectStationLoadStatus = (state, stationId) => selectLoadStatus(state, [formatStationKey(stationId)])
export const selectNearbyLoadStatus = state => selectLoadStatus(state, selectNearbyPrefixes(state).map(formatRangeKey))
export const selectMapAreaLoadStatus = state => selectLoadStatus(state, selectMapPrefixes(state).map(formatRangeKey))
