import { useEffect, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsOffline } from '../../store/connection'
import { fetchPlans } from '../../store/premium'

/** Loads the store's plans whenever the phone is online. `status` is 'loading', 'loaded', 'offline' or 'unavailable'. */
export function usePlans() {
  const dispatch = useDispatch()
  const isOffline = useSelector(selectIsOffline)
  const [plans, setPlans] = useState(null)
  const [attemptCount, setAttemptCount] = useState(0)

  useEffect(() => {
    if (isOffline) return undefined

    let isCurrentRequest = true
    dispatch(fetchPlans()).then(loadedPlans => {
      if (isCurrentRequest) setPlans(loadedPlans)
    })
    return () => {
      isCurrentRequest = false
    }
  }, [dispatch, isOffline, attemptCount])

  function reloadPlans() {
    setPlans(null)
    setAttemptCount(attemptCount + 1)
  }

  function getStatus() {
    if (isOffline) return 'offline'
    if (plans === null) return 'loading'
    return plans.length > 0 ? 'loaded' : 'unavailable'
  }

  return { status: getStatus(), plans: plans ?? [], reloadPlans }
}
