import { useMemo } from 'react'
import { useSelector } from 'react-redux'

import { selectIsOffline } from '../../store/connection'
import { selectAgeReferenceAt } from '../../store/stations'

/** Returns the `{ now, isOffline }` that isStationMuted takes. */
export function useFreshness() {
  const now = useSelector(selectAgeReferenceAt)
  const isOffline = useSelector(selectIsOffline)
  return useMemo(() => ({ now, isOffline }), [now, isOffline])
}
