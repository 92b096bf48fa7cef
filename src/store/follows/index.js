import { followsSlice } from './followsSlice'

export * from './actions/toggleFollow'
export * from './followsSlice'

export const followsDomain = { slice: followsSlice, persistOptions: {} }
