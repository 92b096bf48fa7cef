import { useSyncExternalStore } from 'react'

export function usePhoneState(phone) {
  return useSyncExternalStore(phone.subscribe, phone.getState)
}
