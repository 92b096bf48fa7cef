import { createSlice } from '@reduxjs/toolkit'

export const followsDomain = { slice: createSlice({ name: 'follows', initialState: {}, reducers: {} }) }
