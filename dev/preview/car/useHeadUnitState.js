import { useSyncExternalStore } from 'react'

export function useHeadUnitState(headUnit) {
  return useSyncExternalStore(headUnit.subscribe, headUnit.getState)
}
