import { profileSlice } from './profileSlice'

export * from './profileSlice'

export const profileDomain = { slice: profileSlice, persistOptions: {} }
