import { registerMapListeners } from './mapListeners'
import { mapSlice } from './mapSlice'

export * from './actions/cameraActions'
export * from './actions/showFollowedOnMap'
export * from './mapSelectors'
export * from './mapSlice'
export * from './selectMapStatus'

export const mapDomain = {
  slice: mapSlice,
  persistOptions: { whitelist: ['viewport', 'isViewportChosen', 'filter'] },
  registerListeners: registerMapListeners
}
