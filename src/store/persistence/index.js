export * from './actions/storageActions'
export { createGuardedStorage } from './createGuardedStorage'
export * from './persistenceSlice'
export * from './persistSlice'
