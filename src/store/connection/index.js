import { registerConnectionListeners } from './connectionListeners'
import { connectionSlice } from './connectionSlice'

export * from './connectionSlice'

export const connectionDomain = { slice: connectionSlice, registerListeners: registerConnectionListeners }
