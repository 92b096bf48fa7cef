import { buildAckDelivery, normalizeMessageNumber } from '@widepath/domain'

import { fetchItemsByAckKeys, updateItems } from './outboxDocuments.js'

// Limit of the Firestore `in` operator.
const MAX_KEYS_PER_QUERY = 30

export function buildAckKey({ stationId, peer, msgNo }) {
  return `${stationId}>${peer}{${normalizeMessageNumber(msgNo)}`
}

function getKeyOfAck(ack) {
  return buildAckKey({ stationId: ack.addressee, peer: ack.sender, msgNo: ack.msgNo })
}

/** Message numbers repeat, for example after a reinstallation. An ack matches the latest message with its number. */
function selectLatestItems(items) {
  const oldestFirst = items.toSorted((first, second) => first.createdAt - second.createdAt)
  return [...new Map(oldestFirst.map(item => [item.ackKey, item])).values()]
}

async function applyAckBatch(acks) {
  const items = await fetchItemsByAckKeys([...new Set(acks.map(getKeyOfAck))])
  const acceptedKeys = new Set(acks.filter(ack => !ack.isRejection).map(getKeyOfAck))

  await updateItems(selectLatestItems(items), item =>
    item.status === 'acked' ? null : buildAckDelivery({ isRejection: !acceptedKeys.has(item.ackKey) })
  )
}

/** Marks the messages that match `acks` as acked or rejected, which ends their retries. A late ack also counts. */
export async function applyAcks(acks) {
  for (let startIndex = 0; startIndex < acks.length; startIndex += MAX_KEYS_PER_QUERY) {
    await applyAckBatch(acks.slice(startIndex, startIndex + MAX_KEYS_PER_QUERY))
  }
}
