import { createSelector } from '@reduxjs/toolkit'
import { MINUTE_MS } from '@widepath/domain'

import { selectUserId } from '../auth'
import { selectIsNetworkConnected } from '../connection'
import { selectIsTncConnected } from '../tnc'
import { getScheduledPaths, isFinished, isPendingOnServer } from './outboxItems'
import { selectItems } from './outboxSlice'

// A finished item is kept to match digipeated copies and late acks, and to space identical packets.
const FINISHED_ITEM_RETENTION_MS = 5 * MINUTE_MS

function getEarliest(times) {
  const definedTimes = times.filter(time => time !== null)
  return definedTimes.length === 0 ? null : Math.min(...definedTimes)
}

function selectWorkAt({ outbox }, path, dueAt) {
  const { isBusy, readyAt } = outbox.workers[path]
  return !outbox.areWorkersStarted || isBusy || dueAt === null ? null : Math.max(dueAt, readyAt)
}

const selectUserItems = createSelector([selectItems, selectUserId], (items, userId) =>
  items.filter(item => item.callsign === userId)
)

export const selectWithdrawalQueue = createSelector([selectUserItems], items =>
  items.filter(item => item.needsWithdrawal)
)

export const selectSubmissionQueue = createSelector([selectUserItems], items =>
  items.filter(item => getScheduledPaths(item).includes('internet'))
)

export const selectSubmittedItemIds = createSelector([selectUserItems], items =>
  items.filter(item => isPendingOnServer(item) && item.deliveries.internet.dueAt === null).map(item => item.id)
)

export const selectHasServerItems = createSelector([selectUserItems], items =>
  items.some(item => item.needsWithdrawal || isPendingOnServer(item))
)

const selectInternetDueAt = createSelector(
  [selectWithdrawalQueue, selectSubmissionQueue],
  (withdrawals, submissions) =>
    withdrawals.length > 0 ? 0 : getEarliest(submissions.map(item => item.deliveries.internet.dueAt))
)

export const selectInternetWorkAt = state =>
  selectIsNetworkConnected(state) ? selectWorkAt(state, 'internet', selectInternetDueAt(state)) : null

export const selectRfQueue = createSelector([selectItems], items =>
  items.filter(item => getScheduledPaths(item).includes('rf'))
)

const selectRfDueAt = createSelector([selectRfQueue], items => getEarliest(items.map(item => item.deliveries.rf.dueAt)))

export const selectRfWorkAt = state =>
  selectIsTncConnected(state) ? selectWorkAt(state, 'rf', selectRfDueAt(state)) : null

export const getExpiryAt = item => (getScheduledPaths(item).length > 0 ? item.staleAt : null)

export const selectNextExpiryAt = createSelector([selectItems], items => getEarliest(items.map(getExpiryAt)))

export const getRemovalAt = item => (isFinished(item) ? item.updatedAt + FINISHED_ITEM_RETENTION_MS : null)

export const selectNextRemovalAt = createSelector([selectItems], items => getEarliest(items.map(getRemovalAt)))
