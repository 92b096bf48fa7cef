import { registerBeaconListeners } from './beaconListeners'
import { carSlice } from './carSlice'
import { registerConnectionListeners } from './connectionListeners'
import { registerGuidanceListeners } from './guidanceListeners'

export * from './actions/beaconActions'
export * from './actions/cameraActions'
export * from './actions/connectionActions'
export * from './actions/openTargetInMaps'
export * from './carSelectors'
export * from './carSlice'
export * from './listSelectors'
export * from './selectCarCamera'

function registerListeners(startListening) {
  registerConnectionListeners(startListening)
  registerGuidanceListeners(startListening)
  registerBeaconListeners(startListening)
}

export const carDomain = { slice: carSlice, registerListeners }
