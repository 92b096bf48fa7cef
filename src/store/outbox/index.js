import { createSlice } from '@reduxjs/toolkit'

export const outboxDomain = { slice: createSlice({ name: 'outbox', initialState: {}, reducers: {} }) }
