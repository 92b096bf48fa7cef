import { createSlice } from '@reduxjs/toolkit'

export const premiumDomain = { slice: createSlice({ name: 'premium', initialState: {}, reducers: {} }) }
