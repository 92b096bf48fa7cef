import { createSlice } from '@reduxjs/toolkit'

export const carDomain = { slice: createSlice({ name: 'car', initialState: {}, reducers: {} }) }
