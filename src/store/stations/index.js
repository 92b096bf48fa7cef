import { createSlice } from '@reduxjs/toolkit'

export const stationsDomain = { slice: createSlice({ name: 'stations', initialState: {}, reducers: {} }) }
