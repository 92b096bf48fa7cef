import { reducePrecision } from '@widepath/aprs'
import { MAX_PACKETS_PER_MINUTE, MINUTE_MS, OUTBOX_ITEM_SCHEMA } from '@widepath/domain'
import { shallowEqual } from 'react-redux'
import * as v from 'valibot'

import { selectProfile } from '../../profile'
import { buildItem, getPendingPaths, isPendingOnPath, requeueDelivery } from '../outboxItems'
import { addItem, selectItemByReferenceId, selectItems } from '../outboxSlice'
import { selectCanAddRfPath, selectTransmitPermission } from '../transmitAvailability'
import { cancelOutboxItem, correctClockRollback, expireItem, reportItem, updateItem } from './itemActions'

// Keeps the persisted queue under 1 MB.
const MAX_ITEM_COUNT = 1000
// The radio of the peer may still be keyed when its message has been decoded.
const RF_ACK_DELAY_MS = 2000

// Other stations cause acks, so these must not occupy the radio or use up the rate limit of the user's own packets.
const MAX_ACKS_PER_MINUTE = MAX_PACKETS_PER_MINUTE / 2
const QUEUED = { isQueued: true, reason: null }

/** Returns the validated `fields` of a new item, or the `reason` why it cannot be queued. */
function prepareFields(state, kind, content) {
  const { blockReason } = selectTransmitPermission(state)
  if (blockReason) return { reason: blockReason }
  if (selectItems(state).length >= MAX_ITEM_COUNT) return { reason: 'queueFull' }

  const { callsign, ssid } = selectProfile(state)
  const { success, output } = v.safeParse(OUTBOX_ITEM_SCHEMA, { kind, callsign, ssid, content })
  return success ? { fields: output } : { reason: 'invalidContent' }
}

function selectIdenticalItems(state, { callsign, ssid, content }) {
  return selectItems(state).filter(
    item => item.callsign === callsign && item.ssid === ssid && shallowEqual(item.content, content)
  )
}

/** Returns, for each of `paths`, the time `gapMs` after the last transmission of `earlierItems`, or 0. */
function getDueAtByPath(paths, earlierItems, gapMs) {
  function getDueAt(path) {
    const sentTimes = earlierItems.map(item => item.deliveries[path]?.sentAt).filter(Boolean)
    return sentTimes.length === 0 ? 0 : Math.max(...sentTimes) + gapMs
  }
  return Object.fromEntries(paths.map(path => [path, getDueAt(path)]))
}

const appendItem = (fields, options) => dispatch => {
  const item = buildItem(fields, { ...options, queuedAt: Date.now() })
  dispatch(addItem(item))
  dispatch(reportItem(item))
  return QUEUED
}

const addRfPath =
  item =>
  (dispatch, _getState, { timing }) => {
    const dueAtByPath = getDueAtByPath(['rf'], [item], timing.minRetransmitIntervalMs)
    dispatch(updateItem(item.id, () => requeueDelivery(item, 'rf', dueAtByPath.rf)))
    return QUEUED
  }

/**
 * Queues a message and returns `{ isQueued, reason }`, as the other two thunks do.
 * Calling it again with the same `id` retries a message that has ended. A pending one can only gain the RF path.
 */
export const enqueueMessage =
  ({ id, ...content }) =>
  (dispatch, getState, { timing }) => {
    dispatch(correctClockRollback())
    const previousItem = selectItemByReferenceId(getState(), id)
    if (selectCanAddRfPath(getState(), id)) return dispatch(addRfPath(previousItem))
    if (previousItem && getPendingPaths(previousItem).length > 0) return QUEUED

    const { fields, reason } = prepareFields(getState(), 'message', content)
    if (reason) return { isQueued: false, reason }

    dispatch(cancelOutboxItem(id))
    const { allowedPaths } = selectTransmitPermission(getState())
    const identicalItems = selectIdenticalItems(getState(), fields)
    const dueAtByPath = getDueAtByPath(allowedPaths, identicalItems, timing.minRetransmitIntervalMs)
    return dispatch(appendItem(fields, { referenceId: id, dueAtByPath }))
  }

/** An ack counts while it waits and for a minute afterwards, so that a reconnect releases no burst of them. */
function isAtAckLimit(state, path) {
  const acks = selectItems(state).filter(item => item.kind === 'ack' && path in item.deliveries)
  const isCounted = item => isPendingOnPath(item, path) || Date.now() - item.updatedAt < MINUTE_MS
  return acks.filter(isCounted).length >= MAX_ACKS_PER_MINUTE
}

/** Queues an ack on the path `source` if the user transmits there, else on the other. Copies of a packet get one ack. */
export const enqueueAck =
  ({ source, ...content }) =>
  (dispatch, getState, { timing }) => {
    dispatch(correctClockRollback())
    const { fields, reason } = prepareFields(getState(), 'ack', content)
    if (reason) return { isQueued: false, reason }

    const { allowedPaths } = selectTransmitPermission(getState())
    const path = allowedPaths.includes(source) ? source : allowedPaths[0]
    const identicalAcks = selectIdenticalItems(getState(), fields).filter(item => path in item.deliveries)
    const isRecent = item => isPendingOnPath(item, path) || Date.now() - item.queuedAt < timing.duplicateWindowMs
    if (identicalAcks.some(isRecent)) return QUEUED
    if (isAtAckLimit(getState(), path)) return { isQueued: false, reason: 'queueFull' }

    const dueAtByPath = getDueAtByPath([path], identicalAcks, timing.minRetransmitIntervalMs)
    if (path === 'rf') dueAtByPath.rf = Math.max(dueAtByPath.rf, Date.now() + RF_ACK_DELAY_MS)
    return dispatch(appendItem(fields, { referenceId: null, dueAtByPath }))
  }

/** Queues a beacon, replacing any that is still waiting. Only the transmitted precision of its position is kept. */
export const enqueueBeacon =
  ({ id, fixedAt, ...content }) =>
  (dispatch, getState, { timing }) => {
    dispatch(correctClockRollback())
    const { fields, reason } = prepareFields(getState(), 'beacon', content)
    if (reason) return { isQueued: false, reason }

    const earlierBeacons = selectItems(getState()).filter(item => item.kind === 'beacon')
    earlierBeacons.forEach(item => dispatch(expireItem(item)))

    const position = reducePrecision(fields.content, fields.content.ambiguityDigitCount)
    const reducedFields = { ...fields, content: { ...fields.content, ...position } }
    const { allowedPaths } = selectTransmitPermission(getState())
    const dueAtByPath = getDueAtByPath(allowedPaths, earlierBeacons, timing.minBeaconGapMs)
    return dispatch(appendItem(reducedFields, { referenceId: id, dueAtByPath, fixedAt }))
  }
