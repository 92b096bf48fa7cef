import { deserializeStation } from '@widepath/domain'
import { collection, limit, onSnapshot, orderBy, query, Timestamp, where } from 'firebase/firestore'

import { convertFirebaseError } from './firebaseErrors'

// The security rules allow no more documents per query.
const MAX_STATIONS_PER_RANGE = 2000
// After a split, the lower part has capacity for 500 more stations.
const SPLIT_INDEX = 1500
// Sorts after every geohash character.
const GEOHASH_END_CHARACTER = '~'

function buildRangeQuery(firestore, { startKey, endKey, sinceAt }) {
  return query(
    collection(firestore, 'stations'),
    where('geohashKey', '>=', startKey),
    where('geohashKey', '<', endKey),
    where('lastHeardAt', '>=', Timestamp.fromMillis(sinceAt)),
    orderBy('geohashKey'),
    orderBy('lastHeardAt'),
    limit(MAX_STATIONS_PER_RANGE)
  )
}

/** Listens to every station under `geohashPrefix`. A part of the range that reaches the query limit is split in two. */
export function subscribeToStationRange(firestore, { geohashPrefix, sinceAt }, { onChange, onError }) {
  const parts = new Set()

  function closePart(part) {
    parts.delete(part)
    part.unsubscribe()
  }

  function unsubscribe() {
    parts.forEach(closePart)
  }

  function handleError(error) {
    unsubscribe()
    onError(convertFirebaseError(error))
  }

  function splitPart(part) {
    const splitKey = part.documents[SPLIT_INDEX].get('geohashKey')
    openPart(part.startKey, splitKey)
    openPart(splitKey, part.endKey)
    closePart(part)
  }

  function isInAnyPart({ id }) {
    return [...parts].some(part => part.documents.some(document => document.id === id))
  }

  function handleSnapshot(part, snapshot) {
    part.documents = snapshot.docs
    part.isFromCache = snapshot.metadata.fromCache
    const isFull = snapshot.size === MAX_STATIONS_PER_RANGE
    if (isFull) splitPart(part)

    const stations = []
    const removedIds = []
    for (const { type, doc: document } of snapshot.docChanges()) {
      if (type !== 'removed') stations.push(deserializeStation(document.data()))
      // A station is also removed from a part when the limit excludes it, or when it moves to another part.
      else if (!isFull && !isInAnyPart(document)) removedIds.push(document.get('id'))
    }
    onChange({ stations, removedIds, isFromCache: [...parts].some(({ isFromCache }) => isFromCache) })
  }

  function openPart(startKey, endKey) {
    const part = { startKey, endKey, documents: [], isFromCache: true }
    parts.add(part)
    part.unsubscribe = onSnapshot(
      buildRangeQuery(firestore, { startKey, endKey, sinceAt }),
      { includeMetadataChanges: true },
      snapshot => handleSnapshot(part, snapshot),
      handleError
    )
  }

  openPart(geohashPrefix, geohashPrefix + GEOHASH_END_CHARACTER)
  return unsubscribe
}
