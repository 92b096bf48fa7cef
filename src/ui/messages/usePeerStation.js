import { useCallback } from 'react'
import { useDispatch } from 'react-redux'

import { acquireStation, releaseStation } from '../../store/stations'
import { useVisibleEffect } from '../hooks/useVisibleEffect'
import { useStation } from '../stations'

/** Returns the station of `peer`, or null, and keeps it live while the screen is visible. */
export function usePeerStation(peer) {
  const dispatch = useDispatch()
  useVisibleEffect(
    useCallback(() => {
      dispatch(acquireStation(peer))
      return () => dispatch(releaseStation(peer))
    }, [dispatch, peer])
  )
  return useStation(peer)
}
