export * from './actions/deviceActions'
export * from './noticesSlice'
