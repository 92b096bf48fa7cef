import { formatStationId, normalizeStationId } from '@widepath/aprs'
import { buildAckDelivery, buildFailedDelivery } from '@widepath/domain'
import { shallowEqual } from 'react-redux'

import { selectOwnStationId } from '../../profile'
import { endDeliveries, getPendingPaths, getScheduledPaths, isPendingOnServer } from '../outboxItems'
import {
  replaceItem,
  reportOutboxStatus,
  selectItemByReferenceId,
  selectItems,
  selectUpdatedAt,
  setItems,
  shiftTimes
} from '../outboxSlice'
import { getExpiryAt, getRemovalAt } from '../queueSelectors'
import { buildStatusReport } from '../statusReport'
import { selectPermittedPaths } from '../transmitAvailability'

const hasPassed = deadlineAt => deadlineAt !== null && deadlineAt <= Date.now()

export const reportItem = item => dispatch => {
  if (item.referenceId !== null) dispatch(reportOutboxStatus(buildStatusReport(item)))
}

/** After the phone's clock was set back, the deadlines of the queue would stall it until the clock reached them again. */
export const correctClockRollback = () => (dispatch, getState) => {
  const offsetMs = Date.now() - selectUpdatedAt(getState())
  if (offsetMs < 0) dispatch(shiftTimes(offsetMs))
}

/** Replaces an item with `transform(item)`, and reports its status if that changed. */
export const updateItem = (itemId, transform) => (dispatch, getState) => {
  dispatch(correctClockRollback())
  const items = selectItems(getState())
  const index = items.findIndex(({ id }) => id === itemId)
  if (index === -1) return

  const item = { ...transform(items[index]), updatedAt: Date.now() }
  dispatch(replaceItem({ index, item }))
  if (!shallowEqual(buildStatusReport(item), buildStatusReport(items[index]))) dispatch(reportItem(item))
}

export const failPaths = (itemId, paths, failureReason) => dispatch => {
  if (paths.length === 0) return
  dispatch(updateItem(itemId, item => endDeliveries(item, paths, buildFailedDelivery(failureReason))))
}

/** Stops every further transmission of the item queued as `id`, and its status reports. */
export const cancelOutboxItem = id => (dispatch, getState) => {
  const item = selectItemByReferenceId(getState(), id)
  if (!item) return
  dispatch(updateItem(item.id, currentItem => ({ ...currentItem, referenceId: null })))
  dispatch(failPaths(item.id, getPendingPaths(item), 'cancelled'))
}

const wasAttempted = item => Object.values(item.deliveries).some(delivery => delivery.wasAttempted)

/** A message that the user retried has several items. An ack or rej for any of them ends the latest. */
function findItemByAck(state, { peer, msgNo }) {
  const matchingItems = selectItems(state).filter(
    item =>
      item.kind === 'message' &&
      item.content.msgNo === msgNo &&
      item.content.addressee === normalizeStationId(peer) &&
      formatStationId(item) === selectOwnStationId(state)
  )
  return matchingItems.some(wasAttempted) ? matchingItems[matchingItems.length - 1] : null
}

/** Applies an ack or rej that is addressed to the user's station. It ends the message on both paths. */
export const receiveAck =
  ({ peer, msgNo, isRejection = false }) =>
  (dispatch, getState) => {
    const message = findItemByAck(getState(), { peer, msgNo })
    if (!message || buildStatusReport(message).status === 'acked') return

    const outcome = buildAckDelivery({ isRejection })
    dispatch(updateItem(message.id, item => endDeliveries(item, Object.keys(item.deliveries), outcome)))
  }

/** Fails what the settings no longer permit. A TNC that is disconnected but still saved only pauses its path. */
export const failRevokedItems = () => (dispatch, getState) => {
  const stationId = selectOwnStationId(getState())
  const permittedPaths = selectPermittedPaths(getState())

  for (const item of selectItems(getState())) {
    const isOwnItem = formatStationId(item) === stationId
    const revokedPaths = getPendingPaths(item).filter(path => !isOwnItem || !permittedPaths.includes(path))
    dispatch(failPaths(item.id, revokedPaths, isOwnItem ? 'transmitDisabled' : 'identityChanged'))
  }
}

/** Fails the paths on which `item` still waits. A submission that got no response may have been transmitted. */
export const expireItem = item => dispatch => {
  const paths = getScheduledPaths(item)
  const isUncertain = paths.includes('internet') && isPendingOnServer(item)
  dispatch(failPaths(item.id, paths, isUncertain ? 'statusUnknown' : 'expired'))
}

export const failExpiredItems = () => (dispatch, getState) => {
  const expiredItems = selectItems(getState()).filter(item => hasPassed(getExpiryAt(item)))
  expiredItems.forEach(item => dispatch(expireItem(item)))
}

export const removeFinishedItems = () => (dispatch, getState) => {
  dispatch(setItems(selectItems(getState()).filter(item => !hasPassed(getRemovalAt(item)))))
}
