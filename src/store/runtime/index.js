export * from './runtimeSlice'
