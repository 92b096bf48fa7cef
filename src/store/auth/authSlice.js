import { createSlice } from '@reduxjs/toolkit'
import { getBackoffDelayMs } from '@widepath/domain'

import { setIsNetworkConnected } from '../connection'

// `callsign` and `receiptToken` are the credentials that the server last accepted or refused.
const EMPTY_SESSION = { userId: null, callsign: null, receiptToken: null, premiumExpiresAt: null, refreshAt: null }

export const authSlice = createSlice({
  name: 'auth',
  initialState: { session: null, isUpdating: false, isUserChangeBlocked: false, failureCount: 0, retryAt: 0 },
  reducers: {
    /** The user id of an operator is the callsign. That of a subscriber matches none, which causes a new sign-in. */
    receiveUserId(state, { payload: userId }) {
      if (state.session?.userId !== userId) state.session = { ...EMPTY_SESSION, userId, callsign: userId }
    },
    receiveSession(state, { payload: session }) {
      state.session = { ...EMPTY_SESSION, ...session }
    },
    startSessionUpdate(state) {
      state.isUpdating = true
    },
    completeSessionUpdate(state) {
      Object.assign(state, { isUpdating: false, failureCount: 0, retryAt: 0 })
    },
    failSessionUpdate(state, { payload: failedAt }) {
      state.isUpdating = false
      state.retryAt = failedAt + getBackoffDelayMs(state.failureCount)
      state.failureCount += 1
    },
    /** Postpones a change of user while the current one has outbox documents that only that user can delete. */
    setIsUserChangeBlocked(state, { payload: isUserChangeBlocked }) {
      state.isUserChangeBlocked = isUserChangeBlocked
    }
  },
  extraReducers: builder => {
    builder.addCase(setIsNetworkConnected, state => {
      Object.assign(state, { failureCount: 0, retryAt: 0 })
    })
  }
})

export const {
  receiveUserId,
  receiveSession,
  startSessionUpdate,
  completeSessionUpdate,
  failSessionUpdate,
  setIsUserChangeBlocked
} = authSlice.actions

export const selectUserId = state => state.auth.session?.userId ?? null

/** Until when the security rules treat this session as premium, on the server's clock. Null without the claim. */
export const selectPremiumClaimExpiresAt = state => state.auth.session?.premiumExpiresAt ?? null
