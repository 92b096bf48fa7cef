import { registerLocationListeners } from './locationListeners'
import { locationSlice } from './locationSlice'

export * from './locationSlice'

export const locationDomain = { slice: locationSlice, registerListeners: registerLocationListeners }
