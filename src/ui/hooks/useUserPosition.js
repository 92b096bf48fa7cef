import { useCallback, useId } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { useVisibleEffect } from './useVisibleEffect'
import { acquireLocation, releaseLocation, selectUserPosition } from '../../store/location'

/** Runs the GPS while the screen is visible and permitted to. Returns the user's `{ lat, lon }` or null. */
export function useUserPosition() {
  const dispatch = useDispatch()
  const consumerId = useId()
  useVisibleEffect(
    useCallback(() => {
      dispatch(acquireLocation(consumerId))
      return () => dispatch(releaseLocation(consumerId))
    }, [dispatch, consumerId])
  )
  return useSelector(selectUserPosition)
}
