import { createSlice } from '@reduxjs/toolkit'

export const beaconDomain = { slice: createSlice({ name: 'beacon', initialState: {}, reducers: {} }) }
