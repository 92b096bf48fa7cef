import { createSlice } from '@reduxjs/toolkit'

export const tncDomain = { slice: createSlice({ name: 'tnc', initialState: {}, reducers: {} }) }
