import { getFirestore, Timestamp } from 'firebase-admin/firestore'

// At the rate limit, about 105 messages of one sender await an ack at the same time.
const MAX_ITEMS_PER_QUERY = 200

function getOutbox() {
  return getFirestore().collection('outbox')
}

function decodeItem(snapshot) {
  const { dueAt, validForMs, ...fields } = snapshot.data()
  const createdAt = snapshot.createTime.toMillis()
  return {
    isAdmitted: false,
    transmitCount: 0,
    connectFailureCount: 0,
    ...fields,
    id: snapshot.id,
    createdAt,
    dueAt: dueAt && dueAt.toMillis(),
    staleAt: validForMs === null ? null : createdAt + validForMs
  }
}

function encodeChanges(changes) {
  return Object.fromEntries(
    Object.entries(changes).map(([name, value]) => {
      const isTime = name.endsWith('At') && value !== null
      return [name, isTime ? Timestamp.fromMillis(value) : value]
    })
  )
}

async function fetchItems(query) {
  const { docs } = await query.limit(MAX_ITEMS_PER_QUERY).get()
  return docs.map(decodeItem)
}

/** Returns the items of a sender that have a next step (`dueAt` is not null), ordered by `sequenceNumber`. */
export async function fetchPendingItems({ callsign, ssid }) {
  const items = await fetchItems(
    getOutbox().where('callsign', '==', callsign).where('ssid', '==', ssid).where('dueAt', '>', Timestamp.fromMillis(0))
  )
  return items.sort((first, second) => first.sequenceNumber - second.sequenceNumber)
}

export function fetchItemsDueBefore(cutoffAt) {
  return fetchItems(getOutbox().where('dueAt', '<', Timestamp.fromMillis(cutoffAt)))
}

export function fetchItemsByAckKeys(ackKeys) {
  return fetchItems(getOutbox().where('ackKey', 'in', ackKeys))
}

/**
 * Reads `items` again and applies `getChanges(item)` to each, in one transaction, because an ack or a deletion can
 * arrive at any time. Returns the changed items: those that still exist and whose changes are not null.
 */
export async function updateItems(items, getChanges) {
  if (items.length === 0) return []

  return getFirestore().runTransaction(async transaction => {
    const snapshots = await transaction.getAll(...items.map(item => getOutbox().doc(item.id)))
    const changedItems = []
    for (const snapshot of snapshots.filter(({ exists }) => exists)) {
      const item = decodeItem(snapshot)
      const changes = getChanges(item)
      if (changes === null) continue
      transaction.update(snapshot.ref, encodeChanges(changes))
      changedItems.push({ ...item, ...changes })
    }
    return changedItems
  })
}
