import { buildAckDelivery, buildFailedDelivery } from '@widepath/domain'

import { changeDelivery, endDeliveries, getPendingPaths, isPendingOnPath } from '../outboxItems'
import { completeWork, failWork, selectItemById, startWork } from '../outboxSlice'
import { selectSubmissionQueue, selectWithdrawalQueue } from '../queueSelectors'
import { updateItem } from './itemActions'

const updateInternetDelivery = (itemId, changes) =>
  updateItem(itemId, item => changeDelivery(item, 'internet', changes))

/** Resolves with whether the security rules denied `request`. Any other failure rejects, and is retried. */
async function isDenied(request) {
  try {
    await request
    return false
  } catch (error) {
    if (error.code === 'permissionDenied') return true
    throw error
  }
}

const submitItem =
  itemId =>
  async (dispatch, getState, { outbox, flushStorage }) => {
    dispatch(updateInternetDelivery(itemId, { wasAttempted: true }))
    await flushStorage()

    const item = selectItemById(getState(), itemId)
    if (!isPendingOnPath(item, 'internet')) return
    const wasDenied = await isDenied(outbox.submitItem(item))
    dispatch(updateInternetDelivery(itemId, wasDenied ? buildFailedDelivery('permissionDenied') : { dueAt: null }))
  }

const withdrawItem =
  itemId =>
  async (dispatch, _getState, { outbox }) => {
    // A denied deletion is not retried, because it would block the queue forever.
    await isDenied(outbox.withdrawItem(itemId))
    dispatch(updateItem(itemId, item => ({ ...item, needsWithdrawal: false })))
  }

/** Sends one request to Firestore. Requests are serial, so documents are created in order and never after a deletion. */
export const runInternetWorker = () => async (dispatch, getState) => {
  const [withdrawal] = selectWithdrawalQueue(getState())
  const submission = selectSubmissionQueue(getState()).find(item => item.deliveries.internet.dueAt <= Date.now())

  dispatch(startWork('internet'))
  try {
    await dispatch(withdrawal ? withdrawItem(withdrawal.id) : submitItem(submission.id))
    dispatch(completeWork({ path: 'internet', readyAt: 0 }))
  } catch {
    dispatch(failWork({ path: 'internet', failedAt: Date.now() }))
  }
}

function applyServerDelivery(item, delivery) {
  const { transmitCount, sentAt } = item.deliveries.internet
  const changes = { ...delivery, sentAt: delivery.transmitCount > transmitCount ? Date.now() : sentAt }
  const changedItem = changeDelivery(item, 'internet', changes)

  const isRejection = delivery.status === 'rejected'
  if (delivery.status !== 'acked' && !isRejection) return changedItem
  return endDeliveries(changedItem, getPendingPaths(changedItem), buildAckDelivery({ isRejection }))
}

/** A null `delivery` means that the document is absent. It is not created again, since it may have been transmitted. */
export const receiveServerDelivery = (itemId, delivery) =>
  updateItem(itemId, item => applyServerDelivery(item, delivery ?? buildFailedDelivery('statusUnknown')))
