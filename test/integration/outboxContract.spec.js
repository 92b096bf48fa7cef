import { randomUUID } from 'node:crypto'

import { createFakeOutbox } from '../../dev/fakes/outbox.js'
import { signInOperator } from '../support/outbox/operators.js'
import { CONTENT_BY_KIND } from '../support/outbox/outboxFixtures.js'
import { waitUntil } from '../support/waitUntil.js'

const SENT_DELIVERY = { status: 'sent', failureReason: null, transmitCount: 1 }

function buildItem(callsign = 'Q4CON') {
  const id = `${callsign}_${randomUUID()}`
  return {
    id,
    kind: 'ack',
    callsign,
    ssid: 7,
    content: CONTENT_BY_KIND.ack,
    sequenceNumber: 1,
    staleAt: Date.now() + 600_000
  }
}

async function waitForDelivery(outbox, item, isExpected = () => true) {
  const snapshots = []
  const unsubscribe = outbox.subscribeToDelivery(item.id, { onChange: snapshot => snapshots.push(snapshot) })
  const snapshot = await waitUntil(() =>
    snapshots.find(({ delivery, isFromCache }) => !isFromCache && isExpected(delivery))
  )
  unsubscribe()
  return snapshot.delivery
}

const isSent = delivery => delivery?.status === 'sent'

describe.each([
  ['fake outbox', createFakeOutbox],
  ['Firestore outbox', async () => (await signInOperator('Q4CON')).outbox]
])('%s', (_name, createService) => {
  let outbox

  beforeAll(async () => {
    outbox = await createService()
  })

  it('reports a submitted item as sent', async () => {
    const item = buildItem()

    await outbox.submitItem(item)

    expect(await waitForDelivery(outbox, item, isSent)).toEqual(SENT_DELIVERY)
  })

  it('keeps the delivery of an item that is submitted again', async () => {
    const item = buildItem()
    await outbox.submitItem(item)
    await waitForDelivery(outbox, item, isSent)

    await outbox.submitItem(item)

    expect(await waitForDelivery(outbox, item)).toEqual(SENT_DELIVERY)
  })

  it('does not deny concurrent submissions of one item', async () => {
    const item = buildItem()

    const results = await Promise.allSettled([outbox.submitItem(item), outbox.submitItem(item)])

    expect(results.map(({ reason }) => reason?.code)).not.toContain('permissionDenied')
  })

  it('reports a withdrawn item as absent', async () => {
    const item = buildItem()
    await outbox.submitItem(item)

    await outbox.withdrawItem(item.id)

    expect(await waitForDelivery(outbox, item)).toBeNull()
  })

  it('withdraws an absent item without an error', async () => {
    await expect(outbox.withdrawItem(buildItem().id)).resolves.toBeUndefined()
  })
})

describe('Firestore outbox of another callsign', () => {
  it('rejects a submission with permissionDenied', async () => {
    const { outbox } = await signInOperator('Q4CON')

    await expect(outbox.submitItem(buildItem('Q4XYZ'))).rejects.toMatchObject({ code: 'permissionDenied' })
  })
})
