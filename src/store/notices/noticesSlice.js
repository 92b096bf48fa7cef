import { createSlice, nanoid } from '@reduxjs/toolkit'

export const noticesSlice = createSlice({
  name: 'notices',
  initialState: { current: null },
  reducers: {
    /** Shows a snackbar. `button` is optional: `{ labelKey, action }`, where a press dispatches the plain `action`. */
    showNotice: {
      prepare: ({ messageKey, values = {}, button = null }) => ({
        payload: { id: nanoid(), messageKey, values, button }
      }),
      reducer(state, { payload: notice }) {
        state.current = notice
      }
    },
    dismissNotice(state, { payload: noticeId }) {
      if (state.current?.id === noticeId) state.current = null
    }
  }
})

export const { showNotice, dismissNotice } = noticesSlice.actions

export const selectNotice = state => state.notices.current
