import { useIsFocused } from '@react-navigation/native'
import { useCallback } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { acquireNearby, releaseNearby, selectNearbyStationIds } from '../../store/stations'
import { useVisibleEffect } from '../hooks/useVisibleEffect'

const isUnchangedOrSkipped = (previousIds, nextIds) => nextIds === null || nextIds === previousIds

/**
 * Keeps the nearby stations live while the screen is visible, and returns their ids. An unfocused screen retains its
 * last result instead of sorting on every update.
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
