import { createSlice } from '@reduxjs/toolkit'

export const historyDomain = { slice: createSlice({ name: 'history', initialState: {}, reducers: {} }) }
