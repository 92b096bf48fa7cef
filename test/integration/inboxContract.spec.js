import { parseStationId } from '@widepath/aprs'
import { Timestamp } from 'firebase-admin/firestore'

import { createFakeInbox } from '../../dev/fakes/inbox.js'
import { createInbox } from '../../src/services/firebase/inbox.js'
import { createAdminFirestore, createClientApp, createIsolatedProjectId } from '../support/backend/index.js'
import { waitUntil } from '../support/waitUntil.js'

const FILTER = { callsign: 'Q1ABC', sinceAt: 1000 }
const MESSAGE = {
  sender: 'Q2DEF',
  addressee: 'Q1ABC-7',
  text: 'hello',
  msgNo: '9',
  ackId: '9',
  replyAckNo: null,
  receivedAt: 2000
}
const ACK = { sender: 'Q2DEF', addressee: 'Q1ABC-7', msgNo: '1', isRejection: true, receivedAt: 2000 }

function createFirestoreInbox() {
  const projectId = createIsolatedProjectId()
  const adminFirestore = createAdminFirestore(projectId)

  function addRecord(collectionName, record) {
    return adminFirestore.collection(collectionName).add({
      ...record,
      addresseeCallsign: parseStationId(record.addressee).callsign,
      receivedAt: Timestamp.fromMillis(record.receivedAt),
      expiresAt: Timestamp.now()
    })
  }

  return {
    ...createInbox(createClientApp({ projectId }).firestore),
    addMessage: message => addRecord('messages', message),
    addAck: ack => addRecord('acks', ack)
  }
}

describe.each([
  ['fake inbox', createFakeInbox],
  ['Firestore inbox', createFirestoreInbox]
])('%s', (_name, createService) => {
  let inbox
  let records
  let unsubscribe

  function subscribeToMessages() {
    unsubscribe = inbox.subscribeToMessages(FILTER, { onChange: ({ messages }) => records.push(...messages) })
  }

  const waitForRecords = recordCount => waitUntil(() => records.length >= recordCount && records)

  beforeEach(() => {
    inbox = createService()
    records = []
  })

  afterEach(() => unsubscribe())

  it('reports the fields of a message', async () => {
    await inbox.addMessage(MESSAGE)

    subscribeToMessages()

    expect(await waitForRecords(1)).toEqual([{ ...MESSAGE, id: expect.any(String), addresseeCallsign: 'Q1ABC' }])
  })

  it('reports the fields of an ack', async () => {
    await inbox.addAck(ACK)

    unsubscribe = inbox.subscribeToAcks(FILTER, { onChange: ({ acks }) => records.push(...acks) })

    expect(await waitForRecords(1)).toEqual([{ ...ACK, id: expect.any(String), addresseeCallsign: 'Q1ABC' }])
  })

  it('reports the messages to every SSID of the callsign from sinceAt, oldest first', async () => {
    await inbox.addMessage({ ...MESSAGE, text: 'other SSID', addressee: 'Q1ABC', receivedAt: 3000 })
    await inbox.addMessage({ ...MESSAGE, text: 'other callsign', addressee: 'Q1ABCD' })
    await inbox.addMessage({ ...MESSAGE, text: 'before sinceAt', receivedAt: 999 })
    await inbox.addMessage({ ...MESSAGE, text: 'at sinceAt', receivedAt: 1000 })

    subscribeToMessages()

    expect(await waitForRecords(2)).toMatchObject([{ text: 'at sinceAt' }, { text: 'other SSID' }])
  })

  it('reports a later message without repeating the earlier one', async () => {
    await inbox.addMessage(MESSAGE)
    subscribeToMessages()
    await waitForRecords(1)

    await inbox.addMessage({ ...MESSAGE, text: 'later', receivedAt: 3000 })

    expect(await waitForRecords(2)).toMatchObject([{ text: 'hello' }, { text: 'later' }])
  })

  it('pages through 250 messages that share one receivedAt', async () => {
    await Promise.all(Array.from({ length: 250 }, (_, index) => inbox.addMessage({ ...MESSAGE, text: String(index) })))

    subscribeToMessages()
    await waitForRecords(250)

    expect(new Set(records.map(({ text }) => text)).size).toBe(250)
  })
})
