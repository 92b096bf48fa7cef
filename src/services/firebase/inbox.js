import { collection, limit, onSnapshot, orderBy, query, startAfter, Timestamp, where } from 'firebase/firestore'

import { convertFirebaseError } from './firebaseErrors'

const PAGE_SIZE = 200

function decodeRecord(snapshot) {
  const { receivedAt, expiresAt, ...fields } = snapshot.data()
  // Rounding down keeps the record inside a later query that starts at this time.
  return { ...fields, id: snapshot.id, receivedAt: Math.floor(receivedAt.toMillis()) }
}

/**
 * Both subscriptions report each record addressed to any SSID of `callsign` once, oldest first.
 * `sinceAt` is inclusive, because the records of one relay batch share their `receivedAt`.
 */
export function createInbox(firestore) {
  function subscribeToCollection(collectionName, { callsign, sinceAt }, { onChange, onError }) {
    const firstPageQuery = query(
      collection(firestore, collectionName),
      where('addresseeCallsign', '==', callsign),
      where('receivedAt', '>=', Timestamp.fromMillis(sinceAt)),
      orderBy('receivedAt'),
      limit(PAGE_SIZE)
    )
    let reportedIds
    let unsubscribe

    function handleSnapshot({ docs, metadata }) {
      // A cached page can have gaps, and a record reported after a gap would move the caller's cursor past it.
      const newDocuments = metadata.fromCache ? [] : docs.filter(({ id }) => !reportedIds.has(id))
      newDocuments.forEach(({ id }) => reportedIds.add(id))

      if (!metadata.fromCache && docs.length === PAGE_SIZE) {
        unsubscribe()
        subscribeToPage(query(firstPageQuery, startAfter(docs[PAGE_SIZE - 1])))
      }
      onChange({ [collectionName]: newDocuments.map(decodeRecord), isFromCache: metadata.fromCache })
    }

    function subscribeToPage(pageQuery) {
      reportedIds = new Set()
      unsubscribe = onSnapshot(pageQuery, { includeMetadataChanges: true }, handleSnapshot, error =>
        onError(convertFirebaseError(error))
      )
    }

    subscribeToPage(firstPageQuery)
    return () => unsubscribe()
  }

  return {
    subscribeToMessages: (filter, listener) => subscribeToCollection('messages', filter, listener),
    subscribeToAcks: (filter, listener) => subscribeToCollection('acks', filter, listener)
  }
}
