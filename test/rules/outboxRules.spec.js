import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc
} from 'firebase/firestore'
import { randomUUID } from 'node:crypto'

import { createRulesProject, getAccess } from './rulesProject.js'
import { CONTENT_BY_KIND } from '../support/outbox/outboxFixtures.js'

const { adminFirestore, clients } = createRulesProject()

function buildDocument(kind, changes) {
  return {
    kind,
    callsign: 'Q1ABC',
    ssid: 7,
    content: CONTENT_BY_KIND[kind],
    sequenceNumber: 1,
    validForMs: kind === 'message' ? null : 60_000,
    status: 'queued',
    dueAt: serverTimestamp(),
    ...changes
  }
}

const createPath = () => `outbox/Q1ABC_${randomUUID()}`

function createDocument(client, fields) {
  return getAccess(setDoc(doc(client, createPath()), fields))
}

async function seedDocument(client) {
  const path = createPath()
  await adminFirestore.doc(path).set(buildDocument('message', { status: 'sent', dueAt: null }))
  return doc(client, path)
}

describe('the owner', () => {
  it.each(['message', 'ack', 'beacon'])('may create an item of the kind %s', async kind => {
    expect(await createDocument(clients.operator, buildDocument(kind))).toBe('allowed')
  })

  it('may read an item', async () => {
    expect(await getAccess(getDocFromServer(await seedDocument(clients.operator)))).toBe('allowed')
  })

  it('may read an absent item', async () => {
    expect(await getAccess(getDocFromServer(doc(clients.operator, createPath())))).toBe('allowed')
  })

  it('may delete an item', async () => {
    expect(await getAccess(deleteDoc(await seedDocument(clients.operator)))).toBe('allowed')
  })

  it('may not update a status', async () => {
    expect(await getAccess(updateDoc(await seedDocument(clients.operator), { status: 'acked' }))).toBe('denied')
  })

  it('may not overwrite an item', async () => {
    expect(await getAccess(setDoc(await seedDocument(clients.operator), buildDocument('message')))).toBe('denied')
  })

  it.each([
    ['a forged status', 'message', { status: 'acked' }],
    ['another callsign', 'message', { callsign: 'Q2DEF' }],
    ['an extra field', 'message', { isAdmitted: true }],
    ['an extra content field', 'message', { content: { ...CONTENT_BY_KIND.message, raw: 'x' } }],
    ['a missing content field', 'message', { content: { addressee: 'Q2DEF', text: 'hello' } }],
    ['oversized text', 'message', { content: { ...CONTENT_BY_KIND.message, text: 'a'.repeat(257) } }],
    ['an unknown kind', 'message', { kind: 'object' }],
    ['SSID 16', 'message', { ssid: 16 }],
    ['an SSID that is text', 'message', { ssid: '7\n' }],
    ['a chosen dueAt', 'message', { dueAt: Timestamp.fromMillis(1) }],
    ['a latitude that is text', 'beacon', { content: { ...CONTENT_BY_KIND.beacon, lat: '48.5' } }],
    ['a position without expiry', 'beacon', { validForMs: null }],
    ['a position that is valid for over a minute', 'beacon', { validForMs: 60_001 }]
  ])('may not create an item with %s', async (_description, kind, changes) => {
    expect(await createDocument(clients.operator, buildDocument(kind, changes))).toBe('denied')
  })

  it('may not list the collection', async () => {
    expect(await getAccess(getDocsFromServer(query(collection(clients.operator, 'outbox'), limit(1))))).toBe('denied')
  })
})

describe.each(['signedOut', 'otherOperator', 'callsignWithoutRole', 'subscriber'])('the client %s', clientName => {
  const client = clients[clientName]

  it('may not create an item of Q1ABC', async () => {
    expect(await createDocument(client, buildDocument('message'))).toBe('denied')
  })

  it('may not read an item of Q1ABC', async () => {
    expect(await getAccess(getDocFromServer(await seedDocument(client)))).toBe('denied')
  })

  it('may not delete an item of Q1ABC', async () => {
    expect(await getAccess(deleteDoc(await seedDocument(client)))).toBe('denied')
  })
})

describe('an operator whose callsign is a prefix of another', () => {
  it('may not create an own item under the id of the other', async () => {
    expect(await createDocument(clients.otherOperator, buildDocument('message', { callsign: 'Q1AB' }))).toBe('denied')
  })
})
