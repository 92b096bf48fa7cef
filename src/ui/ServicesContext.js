import { createContext, useContext } from 'react'

export const ServicesContext = createContext(null)

/** Returns the services that the entry point injected. Components need it mainly for `map`; prefer a thunk. */
export function useServices() {
  return useContext(ServicesContext)
}
