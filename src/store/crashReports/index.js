import { createSlice } from '@reduxjs/toolkit'

export const crashReportsDomain = { slice: createSlice({ name: 'crashReports', initialState: {}, reducers: {} }) }
