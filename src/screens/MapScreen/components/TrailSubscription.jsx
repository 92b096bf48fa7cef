import { useEffect } from 'react'
import { useDispatch } from 'react-redux'

import { acquireTrail, releaseTrail } from '../../../store/history'

/** Keeps one station's trail loaded while mounted. */
export function TrailSubscription({ stationId }) {
  const dispatch = useDispatch()
  useEffect(() => {
    dispatch(acquireTrail(stationId))
    return () => dispatch(releaseTrail(stationId))
  }, [dispatch, stationId])
  return null
}
