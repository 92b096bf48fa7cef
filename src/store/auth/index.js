import { registerAuthListeners } from './authListeners'
import { authSlice } from './authSlice'

export { selectPremiumClaimExpiresAt, selectUserId, setIsUserChangeBlocked } from './authSlice'

// The Firebase SDK persists the session itself.
export const authDomain = { slice: authSlice, registerListeners: registerAuthListeners }
