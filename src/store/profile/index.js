import { profileSlice } from './profileSlice'

export * from './actions/profileActions'
export * from './profileSlice'

export const profileDomain = { slice: profileSlice, persistOptions: {} }
