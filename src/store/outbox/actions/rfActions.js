import { buildSentDelivery, encodeOutboxItem, encodeOutboxPayload, getTimeoutReason } from '@widepath/domain'

import { selectOwnStationId } from '../../profile'
import { selectRfPath, transmitLine } from '../../tnc'
import { findDigipeater } from '../findDigipeater'
import { changeDelivery, isPendingOnPath } from '../outboxItems'
import { completeWork, failWork, selectItemById, selectItems, startWork } from '../outboxSlice'
import { selectRfQueue } from '../queueSelectors'
import { failPaths, updateItem } from './itemActions'

// At 1200 baud, a packet and two digipeated copies occupy the channel for about this long.
const RF_PACKET_GAP_MS = 3000
// A late ack causes retries, and a late beacon expires.
const KINDS_BY_PRIORITY = ['ack', 'beacon', 'message']

const updateRfDelivery = (itemId, changes) => updateItem(itemId, item => changeDelivery(item, 'rf', changes))

function findNextItem(state) {
  const dueItems = selectRfQueue(state).filter(item => item.deliveries.rf.dueAt <= Date.now())
  return KINDS_BY_PRIORITY.map(kind => dueItems.find(item => item.kind === kind)).find(Boolean)
}

const transmitItem =
  item =>
  async (dispatch, getState, { timing, flushStorage }) => {
    const { dueAt, transmitCount } = item.deliveries.rf
    const isStillPending = () => isPendingOnPath(selectItemById(getState(), item.id), 'rf')

    // If the app is killed during the write, this deadline keeps the next launch from repeating the packet early.
    dispatch(updateRfDelivery(item.id, { wasAttempted: true, dueAt: Date.now() + timing.minRetransmitIntervalMs }))
    await flushStorage()
    if (!isStillPending()) return

    try {
      await dispatch(transmitLine(encodeOutboxItem(item, selectRfPath(getState()))))
    } catch (error) {
      if (isStillPending()) dispatch(updateRfDelivery(item.id, { dueAt }))
      throw error
    }

    const delivery = buildSentDelivery({ kind: item.kind, transmitCount }, Date.now(), timing)
    const counters = { transmitCount: delivery.transmitCount, sentAt: delivery.sentAt }
    dispatch(updateRfDelivery(item.id, isStillPending() ? delivery : counters))
    await flushStorage()
  }

/** Runs the next due RF step: one transmission, or the failure of an item that has timed out. */
export const runRfWorker = () => async (dispatch, getState) => {
  const item = findNextItem(getState())
  const timeoutReason = getTimeoutReason({ ...item.deliveries.rf, staleAt: item.staleAt }, Date.now())

  dispatch(startWork('rf'))
  if (timeoutReason) {
    dispatch(failPaths(item.id, ['rf'], timeoutReason))
    dispatch(completeWork({ path: 'rf', readyAt: 0 }))
    return
  }
  try {
    await dispatch(transmitItem(item))
    dispatch(completeWork({ path: 'rf', readyAt: Date.now() + RF_PACKET_GAP_MS }))
  } catch {
    dispatch(failWork({ path: 'rf', failedAt: Date.now() }))
  }
}

/** Adds the digipeater of `packet` to `repeatedBy` if the packet is a copy of an item transmitted on RF. */
export const recordDigipeat = packet => (dispatch, getState) => {
  if (packet.senderId !== selectOwnStationId(getState()) || packet.thirdPartyGateway) return
  const digipeater = findDigipeater(packet.path)
  if (digipeater === null) return

  const repeatedItem = selectItems(getState()).findLast(
    item => item.deliveries.rf?.wasAttempted && encodeOutboxPayload(item) === packet.payload
  )
  if (!repeatedItem || repeatedItem.repeatedBy.includes(digipeater)) return
  dispatch(updateItem(repeatedItem.id, item => ({ ...item, repeatedBy: [...item.repeatedBy, digipeater] })))
}
