import { computePasscode, formatStationId } from '@widepath/aprs'
import {
  buildFailedDelivery,
  buildSentDelivery,
  encodeOutboxItem,
  getBackoffDelayMs,
  getTimeoutReason,
  isDeliveryPending,
  OUTBOX_ITEM_SCHEMA
} from '@widepath/domain'
import { warn } from 'firebase-functions/logger'
import * as v from 'valibot'

import { buildAckKey } from './applyAcks.js'
import { openAprsIsSession } from './aprsIsSession.js'
import { updateItems } from './outboxDocuments.js'

const APRS_IS_PATH = ['TCPIP*']
// The backoff delays between 8 attempts add up to 182 s.
const MAX_CONNECT_ATTEMPT_COUNT = 8

/** Stores the key that matches an ack before the transmission, because the ack can precede the status update. */
function getClaimChanges(item) {
  if (!isDeliveryPending(item) || getTimeoutReason(item, Date.now()) !== null) return null

  const { kind, content } = v.parse(OUTBOX_ITEM_SCHEMA, item)
  if (kind !== 'message') return { ackKey: null }
  return { ackKey: buildAckKey({ stationId: formatStationId(item), peer: content.addressee, msgNo: content.msgNo }) }
}

function getSentChanges(item, sentAt, timing) {
  const delivery = buildSentDelivery(item, sentAt, timing)
  if (isDeliveryPending(item)) return { ...delivery, connectFailureCount: 0 }
  return { transmitCount: delivery.transmitCount, sentAt }
}

function getErrorChanges(item, error) {
  if (!isDeliveryPending(item)) return null
  if (error.code === 'loginRefused') return buildFailedDelivery('loginRefused')

  const connectFailureCount = item.connectFailureCount + 1
  if (connectFailureCount >= MAX_CONNECT_ATTEMPT_COUNT) return buildFailedDelivery('networkUnreachable')
  return { connectFailureCount, dueAt: Date.now() + getBackoffDelayMs(item.connectFailureCount) }
}

/** Returns the items that APRS-IS received. Those deleted, acked or expired during the login are excluded. */
async function sendItems(sender, items, server) {
  const login = { stationId: formatStationId(sender), passcode: computePasscode(sender.callsign) }
  const session = await openAprsIsSession(server, login)
  try {
    const claimedItems = await updateItems(items, getClaimChanges)
    await session.sendLines(claimedItems.map(item => encodeOutboxItem(v.parse(OUTBOX_ITEM_SCHEMA, item), APRS_IS_PATH)))
    return claimedItems
  } finally {
    session.destroy()
  }
}

/** Transmits the items of one sender over one login, and stores the outcome of each. */
export async function transmitItems(sender, items, { getTransmitServer, timing }) {
  let sentItems
  try {
    sentItems = await sendItems(sender, items, getTransmitServer())
  } catch (error) {
    warn(`APRS-IS transmission failed for ${formatStationId(sender)}: ${error.message}`)
    await updateItems(items, item => getErrorChanges(item, error))
    return
  }
  const sentAt = Date.now()
  await updateItems(sentItems, item => getSentChanges(item, sentAt, timing))
}
