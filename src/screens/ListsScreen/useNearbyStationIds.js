import { useIsFocused } from '@react-navigation/native'
import { useCallback } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { acquireNearby, releaseNearby, selectNearbyStationIds } from '../../store/stations'
import { useVisibleEffect } from '../../ui'

const isUnchangedOrSkipped = (previousIds, nextIds) => nextIds === null || nextIds === previousIds

/**
 * Keeps the nearby stations live while the tab is visible, and returns their ids. The tab stays mounted behind the map,
 * where it retains its last result instead of sorting every update.
 */
export function useNearbyStationIds() {
  const dispatch = useDispatch()
  const isFocused = useIsFocused()
  useVisibleEffect(
    useCallback(() => {
      dispatch(acquireNearby())
      return () => dispatch(releaseNearby())
    }, [dispatch])
  )
  return useSelector(state => (isFocused ? selectNearbyStationIds(state) : null), isUnchangedOrSkipped) ?? []
}
