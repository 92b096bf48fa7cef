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
    const splitKey = part.snapshot.docs[SPLIT_INDEX].get('geohashKey')
    openPart(part.startKey, splitKey)
    openPart(splitKey, part.endKey)
    closePart(part)
  }

  // A station is also removed from a part when it moves to another part.
  function getRemovedStationIds(removedDocuments) {
    if (removedDocuments.length === 0) return []
    // `docs` constructs an object for every document, so it is read only after a removal.
    const currentDocuments = [...parts].flatMap(part => part.snapshot?.docs ?? [])
    const currentIds = new Set(currentDocuments.map(({ id }) => id))
    return removedDocuments.filter(({ id }) => !currentIds.has(id)).map(document => document.get('id'))
  }

  function handleSnapshot(part, snapshot) {
    part.snapshot = snapshot
    part.isFromCache = snapshot.metadata.fromCache
    const isFull = snapshot.size === MAX_STATIONS_PER_RANGE
    if (isFull) splitPart(part)

    const stations = []
    const removedDocuments = []
    for (const { type, doc: document } of snapshot.docChanges()) {
      if (type === 'removed') removedDocuments.push(document)
      else stations.push(deserializeStation(document.data()))
    }
    // In a full part, a removal can also mean that the limit excludes the station.
    const removedIds = isFull ? [] : getRemovedStationIds(removedDocuments)
    onChange({ stations, removedIds, isFromCache: [...parts].some(({ isFromCache }) => isFromCache) })
  }

  function openPart(startKey, endKey) {
    const part = { startKey, endKey, snapshot: null, isFromCache: true }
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
