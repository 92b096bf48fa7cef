import { createSelector, createSlice } from '@reduxjs/toolkit'

export const followsSlice = createSlice({
  name: 'follows',
  initialState: { items: [] },
  reducers: {
    /** Does not check the plan's limit; screens dispatch toggleFollow. */
    addFollow: {
      prepare: stationId => ({ payload: { stationId, createdAt: Date.now() } }),
      reducer(state, { payload: follow }) {
        if (!state.items.some(item => item.stationId === follow.stationId)) state.items.push(follow)
      }
    },
    removeFollow(state, { payload: stationId }) {
      state.items = state.items.filter(item => item.stationId !== stationId)
    }
  }
})

export const { addFollow, removeFollow } = followsSlice.actions

/** Oldest follow first. */
export const selectFollowedIds = createSelector([state => state.follows.items], items =>
  items.map(item => item.stationId)
)

export const selectFollowedIdSet = createSelector([selectFollowedIds], stationIds => new Set(stationIds))

export const selectIsFollowed = (state, stationId) => selectFollowedIdSet(state).has(stationId)
