import { createSlice } from '@reduxjs/toolkit'

export const mapDomain = { slice: createSlice({ name: 'map', initialState: {}, reducers: {} }) }
