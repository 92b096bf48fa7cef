import { registerMapListeners } from './mapListeners'
import { mapSlice } from './mapSlice'

export * from './actions/selectionActions'
export * from './mapSelectors'
export * from './mapSlice'

export const mapDomain = {
  slice: mapSlice,
  persistOptions: { whitelist: ['viewport', 'isViewportChosen', 'filter'] },
  registerListeners: registerMapListeners
}
