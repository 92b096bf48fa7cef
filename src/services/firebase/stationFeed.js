import { deserializeStation, encodeDocumentId, getSearchKey } from '@widepath/domain'
import {
  collection,
  doc,
  documentId,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where
} from 'firebase/firestore'

import { convertFirebaseError } from './firebaseErrors'
import { subscribeToStationRange } from './stationFeedRange'

const MAX_STATIONS_PER_CALLSIGN = 100
// Sorts after every character of a station id, which is printable ASCII.
const SEARCH_END_CHARACTER = '\u007f'

function subscribeToSnapshots(source, convertSnapshot, { onChange, onError }) {
  return onSnapshot(
    source,
    { includeMetadataChanges: true },
    snapshot => onChange({ ...convertSnapshot(snapshot), isFromCache: snapshot.metadata.fromCache }),
    error => onError(convertFirebaseError(error))
  )
}

// Offline, getDocs would resolve with whatever the session has cached, as if that were the whole result.
async function fetchDocuments(documentQuery) {
  try {
    const snapshot = await getDocsFromServer(documentQuery)
    return snapshot.docs
  } catch (error) {
    throw convertFirebaseError(error)
  }
}

function convertPacket(document) {
  const { stationId, raw, type, source, receivedAt } = document.data()
  return { id: document.id, stationId, raw, type, source, receivedAt: receivedAt.toMillis() }
}

export function createStationFeed(firestore) {
  function subscribeToStation(stationId, listener) {
    let wasHeard = false
    function convertSnapshot(snapshot) {
      // A document that holds only a telemetry definition has no lastHeardAt.
      const isHeard = Boolean(snapshot.get('lastHeardAt'))
      const removedIds = wasHeard && !isHeard ? [stationId] : []
      wasHeard = isHeard
      return { stations: isHeard ? [deserializeStation(snapshot.data())] : [], removedIds }
    }
    return subscribeToSnapshots(doc(firestore, 'stations', encodeDocumentId(stationId)), convertSnapshot, listener)
  }

  function subscribeToCells(queryKey, listener) {
    const convertSnapshot = snapshot => ({ cells: snapshot.get('cells') ?? [] })
    return subscribeToSnapshots(doc(firestore, 'stationCells', queryKey), convertSnapshot, listener)
  }

  /** `isInitial` is false only for a heartbeat written while connected, whose `updatedAt` is the current server time. */
  function subscribeToHeartbeat(listener) {
    let wasFromCache = true
    function convertSnapshot(snapshot) {
      const isInitial = wasFromCache || snapshot.metadata.fromCache || !snapshot.exists()
      wasFromCache = snapshot.metadata.fromCache
      const { updatedAt, isFeedConnected = false } = snapshot.data() ?? {}
      return { updatedAt: updatedAt?.toMillis() ?? null, isFeedConnected, isInitial }
    }
    return subscribeToSnapshots(doc(firestore, 'relayStatus', 'heartbeat'), convertSnapshot, listener)
  }

  function buildPacketQuery({ stationId, sinceAt, before, type, limit: maxCount }) {
    return query(
      collection(firestore, 'packets'),
      where('stationId', '==', stationId),
      ...(type ? [where('type', '==', type)] : []),
      where('receivedAt', '>=', Timestamp.fromMillis(sinceAt)),
      orderBy('receivedAt', 'desc'),
      orderBy(documentId(), 'desc'),
      ...(before ? [startAfter(Timestamp.fromMillis(before.receivedAt), before.id)] : []),
      limit(maxCount)
    )
  }

  function subscribeToPackets(filter, listener) {
    const convertSnapshot = snapshot => ({ packets: snapshot.docs.map(convertPacket) })
    return subscribeToSnapshots(buildPacketQuery(filter), convertSnapshot, listener)
  }

  async function fetchPackets(filter) {
    const documents = await fetchDocuments(buildPacketQuery(filter))
    return documents.map(convertPacket)
  }

  async function fetchStations(...constraints) {
    const documents = await fetchDocuments(query(collection(firestore, 'stations'), ...constraints))
    return documents.map(document => deserializeStation(document.data()))
  }

  async function searchStations({ prefix, limit: maxCount }) {
    const searchPrefix = getSearchKey(prefix)
    if (searchPrefix === '') return []
    return fetchStations(
      where('searchKey', '>=', searchPrefix),
      where('searchKey', '<', searchPrefix + SEARCH_END_CHARACTER),
      limit(maxCount)
    )
  }

  function fetchStationsByCallsign(callsign) {
    return fetchStations(where('callsign', '==', getSearchKey(callsign)), limit(MAX_STATIONS_PER_CALLSIGN))
  }

  return {
    subscribeToRange: (geohashPrefix, { sinceAt }, listener) =>
      subscribeToStationRange(firestore, { geohashPrefix, sinceAt }, listener),
    subscribeToStation,
    subscribeToCells,
    subscribeToHeartbeat,
    subscribeToPackets,
    fetchPackets,
    searchStations,
    fetchStationsByCallsign
  }
}
