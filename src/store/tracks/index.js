import { createSlice } from '@reduxjs/toolkit'

export const tracksDomain = { slice: createSlice({ name: 'tracks', initialState: {}, reducers: {} }) }
