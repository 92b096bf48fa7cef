import { createSlice } from '@reduxjs/toolkit'

export const searchDomain = { slice: createSlice({ name: 'search', initialState: {}, reducers: {} }) }
