import { registerBackgroundListeners } from './backgroundListeners'
import { backgroundSlice } from './backgroundSlice'

export * from './backgroundSlice'

export const backgroundDomain = { slice: backgroundSlice, registerListeners: registerBackgroundListeners }
