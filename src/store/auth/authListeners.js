import { selectIsNetworkConnected } from '../connection'
import { scheduleDeadline, subscribeWhile } from '../effects'
import { selectAreEffectsStarted } from '../runtime'
import { selectCredentials, updateSession } from './actions/updateSession'
import { receiveUserId } from './authSlice'

function subscribeToUserId({ dispatch, extra: { auth } }) {
  return auth.subscribeToUserId(userId => dispatch(receiveUserId(userId)))
}

function selectSessionUpdateAt(state) {
  const { session, isUpdating, isUserChangeBlocked, retryAt } = state.auth
  if (session === null || isUpdating || !selectIsNetworkConnected(state)) return null

  const { callsign, purchaseReceipt } = selectCredentials(state)
  if (callsign !== session.callsign) return isUserChangeBlocked ? null : retryAt
  if ((purchaseReceipt?.token ?? null) !== session.receiptToken) return retryAt
  return session.refreshAt === null ? null : Math.max(session.refreshAt, retryAt)
}

export function registerAuthListeners(startListening) {
  subscribeWhile(startListening, { selectIsActive: selectAreEffectsStarted, subscribe: subscribeToUserId })
  scheduleDeadline(startListening, {
    selectDeadlineAt: selectSessionUpdateAt,
    onDeadline: ({ dispatch }) => dispatch(updateSession()),
    isDueOnClockRollback: true
  })
}
