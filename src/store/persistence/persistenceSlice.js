import { createSlice } from '@reduxjs/toolkit'

export const persistenceSlice = createSlice({
  name: 'persistence',
  initialState: { hasReadFailure: false, hasWriteFailure: false },
  reducers: {
    setHasReadFailure(state, { payload: hasReadFailure }) {
      state.hasReadFailure = hasReadFailure
    },
    setHasWriteFailure(state, { payload: hasWriteFailure }) {
      state.hasWriteFailure = hasWriteFailure
    }
  }
})

export const { setHasReadFailure, setHasWriteFailure } = persistenceSlice.actions

export const selectHasReadFailure = state => state.persistence.hasReadFailure
export const selectHasWriteFailure = state => state.persistence.hasWriteFailure
