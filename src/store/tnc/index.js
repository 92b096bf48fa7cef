import { registerTncListeners } from './tncListeners'
import { tncSlice } from './tncSlice'

export * from './actions/transmitLine'
export * from './tncSlice'

export const tncDomain = {
  slice: tncSlice,
  persistOptions: { whitelist: ['config', 'autoConnect', 'rfPath'] },
  registerListeners: registerTncListeners
}
