import { createSlice } from '@reduxjs/toolkit'

export const authDomain = { slice: createSlice({ name: 'auth', initialState: {}, reducers: {} }) }
