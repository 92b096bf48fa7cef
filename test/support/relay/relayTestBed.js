import { createCodedError } from '@widepath/domain'
import { GrpcStatus } from 'firebase-admin/firestore'

import { LOOPBACK_HOST } from '../../../dev/loopback.js'
import { startAprsIsServer } from '../../../dev/simulator/aprsIs/startAprsIsServer.js'
import { createRelayDatabase } from '../../../functions/src/relay/relayDatabase.js'
import { RELAY_INTERVALS } from '../../../functions/src/relay/relayIntervals.js'
import { runRelay } from '../../../functions/src/relay/runRelay.js'
import { createAdminFirestore } from '../backend/index.js'
import { waitUntil } from '../waitUntil.js'

const TEST_INTERVALS = {
  ...RELAY_INTERVALS,
  batchIntervalMs: 50,
  tileCheckIntervalMs: 100,
  tileWriteIntervalMs: 500,
  expiryCheckIntervalMs: 100,
  databaseRetryDelayMs: 100,
  heartbeatIntervalMs: 300,
  handoverOverlapMs: 300
}

export function createGrpcError(statusName) {
  return createCodedError(GrpcStatus[statusName], `Injected ${statusName}`)
}

/** Returns `firestore` with each batch commit replaced by `interceptCommit(commit, writtenPaths)`. */
function interceptCommits(firestore, interceptCommit) {
  function createBatch() {
    const batch = firestore.batch()
    const commit = batch.commit.bind(batch)
    const setCalls = jest.spyOn(batch, 'set').mock.calls
    batch.commit = () =>
      interceptCommit(
        commit,
        setCalls.map(([reference]) => reference.path)
      )
    return batch
  }
  return {
    batch: createBatch,
    collection: firestore.collection.bind(firestore),
    doc: firestore.doc.bind(firestore),
    getAll: firestore.getAll.bind(firestore)
  }
}

/** Starts an APRS-IS server and an empty Firestore project, on which relays run inside the test process. */
export async function startRelayTestBed() {
  const firestore = createAdminFirestore()
  const server = await startAprsIsServer({ keepaliveIntervalMs: 200 })
  const relays = []
  let markerCount = 0

  function launchRelay({ intervals, filter = '', interceptCommit, ...options } = {}) {
    const abortController = new AbortController()
    const { signal } = abortController
    const logger = { warn: jest.fn(), error: jest.fn() }
    const relayFirestore = interceptCommit ? interceptCommits(firestore, interceptCommit) : firestore
    const outcome = runRelay({
      database: createRelayDatabase(relayFirestore, {
        retryDelayMs: TEST_INTERVALS.databaseRetryDelayMs,
        logger,
        signal
      }),
      feedSettings: { host: LOOPBACK_HOST, port: server.port, loginCallsign: 'Q0RLY', filter },
      intervals: { ...TEST_INTERVALS, ...intervals },
      onAcksStored: () => {},
      logger,
      signal,
      ...options
    }).catch(error => {
      if (!signal.aborted) throw error
    })

    function stop() {
      abortController.abort()
      return outcome
    }

    relays.push({ outcome, logger, stop })
    return relays.at(-1)
  }

  async function fetchLease() {
    return (await firestore.doc('leases/relay').get()).data()
  }

  /** Launches a relay, and resolves once it holds the lease and is logged in. */
  async function startRelay(options) {
    const previousOwnerId = (await fetchLease())?.ownerId
    const previousLogins = server.getLogins()
    const relay = launchRelay(options)
    await waitUntil(async () => (await fetchLease())?.ownerId !== previousOwnerId)
    await waitUntil(() => server.getLogins().some(login => !previousLogins.includes(login)))
    return relay
  }

  async function fetchDocuments(collectionName) {
    const { docs } = await firestore.collection(collectionName).get()
    return docs.map(document => document.data())
  }

  async function fetchStation(documentId) {
    return (await firestore.doc(`stations/${documentId}`).get()).data()
  }

  /** Resolves once the relay has stored every line published so far, by sending an unarchived status after them. */
  async function waitUntilStored() {
    const statusText = `Marker ${markerCount++}`
    server.publishLine(`Q0MARK>APRS:>${statusText} !x!`)
    await waitUntil(async () => (await fetchStation('Q0MARK'))?.statusText.startsWith(statusText))
  }

  function publishLines(lines) {
    lines.forEach(line => server.publishLine(line))
  }

  /** Returns the sum of the stored station counts at each tile level. */
  async function fetchCellTotals() {
    const { docs } = await firestore.collection('stationCells').get()
    const totals = Array(8).fill(0)
    for (const tile of docs) {
      for (const cell of tile.get('cells')) totals[parseInt(tile.id, 10)] += cell.stationCount
    }
    return totals
  }

  return {
    firestore,
    server,
    launchRelay,
    startRelay,
    publishLines,
    waitUntilStored,
    fetchLease,
    fetchDocuments,
    fetchStation,
    fetchRawPackets: async () => (await fetchDocuments('packets')).map(packet => packet.raw).sort(),
    expireLease: () => firestore.doc('leases/relay').update({ validUntilAt: 0 }),

    async storeLines(lines) {
      publishLines(lines)
      await waitUntilStored()
    },

    waitForCellTotal: expectedTotal =>
      waitUntil(async () => (await fetchCellTotals()).every(total => total === expectedTotal)),

    async stop() {
      await Promise.all(relays.map(relay => relay.stop()))
      await server.stop()
    }
  }
}
