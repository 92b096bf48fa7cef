import { registerSearchListeners } from './searchListeners'
import { searchSlice } from './searchSlice'

export * from './actions/loadOtherSsids'
export * from './actions/locateSearchResult'
export * from './searchSelectors'
export { retrySearch, setSearchQuery } from './searchSlice'

export const searchDomain = { slice: searchSlice, registerListeners: registerSearchListeners }
