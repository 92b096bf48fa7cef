import { extractAck, extractMessage, MESSAGE_RETENTION_MS } from '@widepath/domain'

import { getServerNow } from '../connection'
import { subscribeWithBackoff, syncSubscriptions } from '../effects'
import { selectHasWriteFailure } from '../persistence'
import { selectCallsign } from '../profile'
import { reportError } from '../runtime'
import { receiveRfPacket } from '../tnc'
import { applyAck, receiveMessages } from './actions/incomingActions'
import { selectAreMessagesLoaded } from './messageSelectors'
import { selectCursor, setCursor } from './messagesSlice'

// A query includes its start time, so a cursor also lists the records of that time that have been processed.
const INITIAL_CURSOR = { receivedAt: 0, recordIds: [] }

function advanceCursor(cursor, records) {
  const { receivedAt } = records[records.length - 1]
  const earlierIds = receivedAt === cursor.receivedAt ? cursor.recordIds : []
  const newIds = records.filter(record => record.receivedAt === receivedAt).map(record => record.id)
  return { receivedAt, recordIds: [...earlierIds, ...newIds] }
}

/** Calls `onRecords` with the records of a collection that the stored cursor has not passed. */
function subscribeFromCursor({ collectionName, callsign, subscribe, onRecords }, { dispatch, getState, extra }) {
  const key = `${collectionName}:${callsign}`
  const getCursor = () => selectCursor(getState(), key) ?? INITIAL_CURSOR

  function openListener(listener) {
    const sinceAt = Math.max(getCursor().receivedAt, getServerNow(getState()) - MESSAGE_RETENTION_MS)
    return subscribe({ callsign, sinceAt }, listener)
  }

  async function handleChange(snapshot) {
    const records = snapshot[collectionName].filter(record => !getCursor().recordIds.includes(record.id))
    if (records.length === 0) return
    onRecords(records)

    // The cursor passes only what is on disk, so that the next launch reads anything else again.
    await extra.flushStorage()
    if (!selectHasWriteFailure(getState())) dispatch(setCursor({ key, cursor: advanceCursor(getCursor(), records) }))
  }

  return subscribeWithBackoff(openListener, { onChange: handleChange })
}

function subscribeToMessages(callsign, listenerApi) {
  const subscribe = listenerApi.extra.inbox.subscribeToMessages
  const onRecords = records => listenerApi.dispatch(receiveMessages(records, 'internet'))
  return subscribeFromCursor({ collectionName: 'messages', callsign, subscribe, onRecords }, listenerApi)
}

function subscribeToAcks(callsign, listenerApi) {
  const subscribe = listenerApi.extra.inbox.subscribeToAcks
  const onRecords = acks => acks.forEach(ack => listenerApi.dispatch(applyAck(ack)))
  return subscribeFromCursor({ collectionName: 'acks', callsign, subscribe, onRecords }, listenerApi)
}

function subscribeToPush(callsign, { dispatch, extra: { push } }) {
  push.register({ callsign }).catch(error => dispatch(reportError(error)))
  return push.onMessage(record => dispatch(receiveMessages([record], 'internet')))
}

async function handleRfPacket({ payload: { packet, receivedAt } }, { dispatch, getState, condition }) {
  if (!packet.message) return
  if (!selectAreMessagesLoaded(getState())) await condition((_action, state) => selectAreMessagesLoaded(state))

  const ack = extractAck(packet)
  const message = extractMessage(packet)
  if (ack) dispatch(applyAck({ ...ack, receivedAt }))
  if (message) dispatch(receiveMessages([{ ...message, receivedAt }], 'rf'))
}

function selectInboxCallsigns(state) {
  const callsign = selectCallsign(state)
  return callsign && selectAreMessagesLoaded(state) ? [callsign] : []
}

export function registerInboxListeners(startListening) {
  startListening({ actionCreator: receiveRfPacket, effect: handleRfPacket })
  for (const subscribe of [subscribeToMessages, subscribeToAcks, subscribeToPush]) {
    syncSubscriptions(startListening, { selectKeys: selectInboxCallsigns, subscribe })
  }
}
