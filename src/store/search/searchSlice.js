import { createSlice } from '@reduxjs/toolkit'

export const searchSlice = createSlice({
  name: 'search',
  initialState: { query: '', requestStatus: 'loading', retryCount: 0 },
  reducers: {
    setSearchQuery(state, { payload: query }) {
      state.query = query
    },
    retrySearch(state) {
      state.retryCount += 1
    },
    setRequestStatus(state, { payload: requestStatus }) {
      state.requestStatus = requestStatus
    }
  }
})

export const { setSearchQuery, retrySearch, setRequestStatus } = searchSlice.actions
