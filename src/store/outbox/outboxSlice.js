import { createAction, createSlice } from '@reduxjs/toolkit'
import { getBackoffDelayMs } from '@widepath/domain'

import { setIsNetworkConnected } from '../connection'
import { shiftItemTimes } from './outboxItems'
import { buildStatusReport } from './statusReport'

// Each path has one worker, which handles one item at a time and takes no item before `readyAt`.
const IDLE_WORKER = { isBusy: false, failureCount: 0, readyAt: 0 }

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {
    items: [],
    nextSequenceNumber: 1,
    updatedAt: 0,
    areWorkersStarted: false,
    workers: { internet: IDLE_WORKER, rf: IDLE_WORKER }
  },
  reducers: {
    addItem(state, { payload: item }) {
      state.items.push({ ...item, sequenceNumber: state.nextSequenceNumber })
      state.nextSequenceNumber += 1
      state.updatedAt = item.updatedAt
    },
    replaceItem(state, { payload: { index, item } }) {
      state.items[index] = item
      state.updatedAt = item.updatedAt
    },
    shiftTimes(state, { payload: offsetMs }) {
      state.updatedAt += offsetMs
      state.items = state.items.map(item => shiftItemTimes(item, offsetMs))
      for (const worker of Object.values(state.workers)) worker.readyAt += offsetMs
    },
    setItems(state, { payload: items }) {
      state.items = items
    },
    /** Nothing is transmitted before this action, so that the stored items can be cancelled first. */
    startOutboxWorkers(state) {
      state.areWorkersStarted = true
    },
    startWork(state, { payload: path }) {
      state.workers[path].isBusy = true
    },
    completeWork(state, { payload: { path, readyAt } }) {
      state.workers[path] = { ...IDLE_WORKER, readyAt }
    },
    failWork(state, { payload: { path, failedAt } }) {
      const { failureCount } = state.workers[path]
      const readyAt = failedAt + getBackoffDelayMs(failureCount)
      state.workers[path] = { isBusy: false, failureCount: failureCount + 1, readyAt }
    }
  },
  extraReducers: builder => {
    builder.addCase(setIsNetworkConnected, state => {
      Object.assign(state.workers.internet, { failureCount: 0, readyAt: 0 })
    })
  }
})

export const { addItem, replaceItem, shiftTimes, setItems, startOutboxWorkers, startWork, completeWork, failWork } =
  outboxSlice.actions

/** Carries the result of `buildStatusReport` when a message or beacon is queued, on each change, and again at launch. */
export const reportOutboxStatus = createAction('outbox/reportOutboxStatus')

export const selectItems = state => state.outbox.items
export const selectItemById = (state, itemId) => selectItems(state).find(item => item.id === itemId)
export const selectItemByReferenceId = (state, id) => selectItems(state).find(item => item.referenceId === id)
export const selectUpdatedAt = state => state.outbox.updatedAt

/** Returns the status report of the item queued as `id`, or null if the outbox no longer holds it. */
export function selectOutboxStatus(state, id) {
  const item = selectItemByReferenceId(state, id)
  return item ? buildStatusReport(item) : null
}
