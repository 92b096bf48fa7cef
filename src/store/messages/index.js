import { createSlice } from '@reduxjs/toolkit'

export const messagesDomain = { slice: createSlice({ name: 'messages', initialState: {}, reducers: {} }) }

export const selectUnreadCount = () => 0
