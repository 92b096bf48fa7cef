import { deserializeStation } from '@widepath/domain'
import { GrpcStatus } from 'firebase-admin/firestore'
import { setTimeout as sleep } from 'node:timers/promises'

import { getStationPath } from './documentWrites.js'

const LEASE_PATH = 'leases/relay'
const STATION_PAGE_SIZE = 5000

const TRANSIENT_ERROR_CODES = new Set([
  GrpcStatus.ABORTED,
  GrpcStatus.CANCELLED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.INTERNAL,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAUTHENTICATED,
  GrpcStatus.UNAVAILABLE,
  GrpcStatus.UNKNOWN
])
const CONFLICT_ERROR_CODES = new Set([GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND])

export function isInvalidDataError(error) {
  return error.code === GrpcStatus.INVALID_ARGUMENT
}

/** The relay's access to Firestore. Each operation is repeated after a transient error, until `signal` aborts. */
export function createRelayDatabase(firestore, { retryDelayMs, logger, signal }) {
  async function runWithRetry(runOperation) {
    for (;;) {
      signal?.throwIfAborted()
      try {
        return await runOperation()
      } catch (error) {
        if (!TRANSIENT_ERROR_CODES.has(error.code)) throw error
        logger.warn('Firestore operation failed', { retryDelayMs, cause: error.message })
        await sleep(retryDelayMs)
      }
    }
  }

  function buildBatch(writes) {
    const batch = firestore.batch()
    for (const { path, fields } of writes) {
      if (fields) batch.set(firestore.doc(path), fields)
      else batch.delete(firestore.doc(path))
    }
    return batch
  }

  /** Yields the stations that have a position and whose time field `fieldName` is at least `sinceAt`. */
  async function* streamStations(fieldName, sinceAt) {
    let query = firestore
      .collection('stations')
      .where('geohashKey', '>', '')
      .where(fieldName, '>=', new Date(sinceAt))
      .orderBy('geohashKey')
      .orderBy(fieldName)
      .limit(STATION_PAGE_SIZE)
    for (;;) {
      const { docs } = await runWithRetry(() => query.get())
      yield* docs.map(snapshot => deserializeStation(snapshot.data()))
      if (docs.length < STATION_PAGE_SIZE) return
      query = query.startAfter(docs.at(-1).get('geohashKey'))
    }
  }

  async function fetchStations(stationIds) {
    if (stationIds.length === 0) return []
    const references = stationIds.map(stationId => firestore.doc(getStationPath(stationId)))
    const snapshots = await runWithRetry(() => firestore.getAll(...references))
    return snapshots.filter(snapshot => snapshot.exists).map(snapshot => deserializeStation(snapshot.data()))
  }

  async function fetchTiles() {
    const { docs } = await runWithRetry(() => firestore.collection('stationCells').get())
    return docs.map(tile => ({ tileKey: tile.id, cells: tile.get('cells'), writtenAt: tile.updateTime.toMillis() }))
  }

  /** Returns the fields of the lease and its `version`, a Timestamp. A missing lease has the version null. */
  async function fetchLease() {
    const snapshot = await runWithRetry(() => firestore.doc(LEASE_PATH).get())
    return { ...snapshot.data(), version: snapshot.updateTime ?? null }
  }

  async function updateLease(leaseFields) {
    await runWithRetry(() => firestore.doc(LEASE_PATH).update(leaseFields))
  }

  /** Commits `writes` and `leaseFields` atomically if the lease still has `version`. Returns its new version, or null. */
  async function commitWithLease(writes, { leaseFields, version }) {
    function commitBatch() {
      const batch = buildBatch(writes)
      if (version) batch.update(firestore.doc(LEASE_PATH), leaseFields, { lastUpdateTime: version })
      else batch.create(firestore.doc(LEASE_PATH), leaseFields)
      return batch.commit()
    }

    try {
      const results = await runWithRetry(commitBatch)
      return results.at(-1).writeTime
    } catch (error) {
      if (CONFLICT_ERROR_CODES.has(error.code)) return null
      throw error
    }
  }

  async function commitWrites(writes) {
    await runWithRetry(() => buildBatch(writes).commit())
  }

  return { streamStations, fetchStations, fetchTiles, fetchLease, updateLease, commitWithLease, commitWrites }
}
