import { HOUR_MS } from '@widepath/domain'
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  setDoc,
  Timestamp,
  updateDoc,
  where
} from 'firebase/firestore'

import { createRulesProject, getAccess } from './rulesProject.js'

const PUBLIC_COLLECTIONS = ['stations', 'stationCells', 'packets', 'messages', 'acks', 'relayStatus']
const PRIVATE_COLLECTIONS = ['entitlements', 'crashReports', 'leases', 'outboxLocks', 'outboxRateLimits']

const { adminFirestore, clients } = createRulesProject()

function listDocuments(client, collectionName, ...constraints) {
  return getAccess(getDocsFromServer(query(collection(client, collectionName), ...constraints)))
}

function buildAgeConstraint(hourCount) {
  return where('receivedAt', '>=', Timestamp.fromMillis(Date.now() - hourCount * HOUR_MS))
}

describe.each([
  ['signedOut', 'Q1ABC'],
  ['operator', 'Q1ABC'],
  ['subscriber', 'subscriber-1']
])('the client %s', (clientName, documentId) => {
  const client = clients[clientName]

  describe.each([...PUBLIC_COLLECTIONS, ...PRIVATE_COLLECTIONS])('in %s', collectionName => {
    const reference = doc(client, collectionName, documentId)

    it('may not create a document', async () => {
      await adminFirestore.doc(reference.path).delete()

      expect(await getAccess(setDoc(reference, { plan: 'yearly' }))).toBe('denied')
    })

    it('may not update a document', async () => {
      await adminFirestore.doc(reference.path).set({})

      expect(await getAccess(updateDoc(reference, { plan: 'yearly' }))).toBe('denied')
    })

    it('may not delete a document', async () => {
      await adminFirestore.doc(reference.path).set({})

      expect(await getAccess(deleteDoc(reference))).toBe('denied')
    })
  })

  it.each(PRIVATE_COLLECTIONS)('may not read a document of %s', async collectionName => {
    expect(await getAccess(getDocFromServer(doc(client, collectionName, documentId)))).toBe('denied')
  })

  it.each(PRIVATE_COLLECTIONS)('may not list %s', async collectionName => {
    expect(await listDocuments(client, collectionName, limit(1))).toBe('denied')
  })
})

describe.each([
  ['stations', 2000],
  ['stationCells', 100],
  ['messages', 500],
  ['acks', 500]
])('a signed-out query of %s', (collectionName, maxLimit) => {
  it(`is allowed with the limit ${maxLimit}`, async () => {
    expect(await listDocuments(clients.signedOut, collectionName, limit(maxLimit))).toBe('allowed')
  })

  it('is denied with a higher limit', async () => {
    expect(await listDocuments(clients.signedOut, collectionName, limit(maxLimit + 1))).toBe('denied')
  })

  it('is denied without a limit', async () => {
    expect(await listDocuments(clients.signedOut, collectionName)).toBe('denied')
  })
})

describe('a signed-out read', () => {
  it.each([
    ['stations/Q1ABC', 'allowed'],
    ['stationCells/u', 'allowed'],
    ['relayStatus/heartbeat', 'allowed'],
    ['relayStatus/other', 'denied'],
    ['packets/1', 'denied']
  ])('of %s is %s', async (path, expected) => {
    expect(await getAccess(getDocFromServer(doc(clients.signedOut, path)))).toBe(expected)
  })
})

describe('a query of packets', () => {
  it.each([
    ['signedOut', 24, 'allowed'],
    ['signedOut', 26, 'denied'],
    ['operator', 26, 'denied'],
    ['formerSubscriber', 26, 'denied'],
    ['subscriber', 168, 'allowed'],
    ['subscriber', 170, 'denied']
  ])('by %s over %i hours is %s', async (clientName, hourCount, expected) => {
    expect(await listDocuments(clients[clientName], 'packets', buildAgeConstraint(hourCount), limit(50))).toBe(expected)
  })

  it('is denied without a time filter', async () => {
    expect(await listDocuments(clients.subscriber, 'packets', limit(50))).toBe('denied')
  })

  it('is denied without a limit', async () => {
    expect(await listDocuments(clients.subscriber, 'packets', buildAgeConstraint(1))).toBe('denied')
  })
})
