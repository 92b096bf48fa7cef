import { deleteApp } from 'firebase-admin/app'
import { getFirestore } from 'firebase-admin/firestore'
import { setTimeout as sleep } from 'node:timers/promises'

import { connectAdminApp } from './connectAdminApp.js'
import { importPackets } from '../../../functions/src/relay/importPackets.js'
import { enqueueRelay } from '../../../functions/src/relay/relayTasks.js'

const CONNECT_TIMEOUT_MS = 180_000
const POLL_INTERVAL_MS = 250

async function waitUntilFeedConnected(firestore) {
  const deadlineAt = Date.now() + CONNECT_TIMEOUT_MS
  while (Date.now() < deadlineAt) {
    const heartbeat = await firestore.doc('relayStatus/heartbeat').get()
    if (heartbeat.get('isFeedConnected')) return
    await sleep(POLL_INTERVAL_MS)
  }
  throw new Error(`The relay did not connect to the simulator within ${CONNECT_TIMEOUT_MS} ms`)
}

/** Stores `history` through the relay's pipeline, then runs the relay in the Functions emulator. */
export async function startRelay(settings, history) {
  const app = connectAdminApp(settings)
  const firestore = getFirestore(app)
  try {
    await importPackets(firestore, history)
    await enqueueRelay()
    await waitUntilFeedConnected(firestore)
  } finally {
    await firestore.terminate()
    await deleteApp(app)
  }
}
