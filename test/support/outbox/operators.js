import { computePasscode } from '@widepath/aprs'
import { QUEUE_LIFETIME_MS } from '@widepath/domain'

import { createAuth } from '../../../src/services/firebase/auth.js'
import { createOutbox } from '../../../src/services/firebase/outbox.js'
import { createClientApp, getAdminFirestore, simulatorClient } from '../backend/index.js'
import { waitUntil } from '../waitUntil.js'
import { CONTENT_BY_KIND } from './outboxFixtures.js'

/** Signs `callsign` in on the backend. `submit` stores an item from SSID 7 through the real adapter, and returns it. */
export async function signInOperator(callsign) {
  const app = createClientApp()
  await createAuth(app).signIn({ callsign, passcode: computePasscode(callsign), purchaseReceipt: null })
  const outbox = createOutbox(app.firestore)
  let sequenceNumber = 0

  async function submit(kind, contentChanges, itemChanges) {
    sequenceNumber += 1
    const item = {
      id: `${callsign}_${sequenceNumber}`,
      kind,
      callsign,
      ssid: 7,
      content: { ...CONTENT_BY_KIND[kind], ...contentChanges },
      sequenceNumber,
      staleAt: QUEUE_LIFETIME_MS[kind] && Date.now() + QUEUE_LIFETIME_MS[kind],
      ...itemChanges
    }
    await outbox.submitItem(item)
    return item
  }

  const getTransmissions = () => simulatorClient.getTransmissions(`${callsign}-7`)
  const getPayloads = async () => (await getTransmissions()).map(({ line }) => line.slice(line.indexOf(':') + 1))

  return { sender: { callsign, ssid: 7 }, outbox, submit, getTransmissions, getPayloads }
}

export async function fetchOutboxDocument(item) {
  return (await getAdminFirestore().doc(`outbox/${item.id}`).get()).data()
}

export function waitForOutboxDocument(item, isExpected) {
  return waitUntil(async () => {
    const outboxDocument = await fetchOutboxDocument(item)
    return isExpected(outboxDocument) && outboxDocument
  })
}

/** Resolves with the document of `item` once the server has no further step for it. */
export function waitForOutcome(item) {
  return waitForOutboxDocument(item, ({ dueAt }) => dueAt === null)
}
