import { applyAcks } from '../../functions/src/outbox/applyAcks.js'
import { simulatorClient } from '../support/backend/index.js'
import {
  fetchOutboxDocument,
  signInOperator,
  waitForOutboxDocument,
  waitForOutcome
} from '../support/outbox/operators.js'

const waitUntilTransmitted = item => waitForOutboxDocument(item, ({ transmitCount }) => transmitCount > 0)

function buildAck(item, changes) {
  return { sender: 'Q2DEF', addressee: `${item.callsign}-7`, msgNo: '1', isRejection: false, ...changes }
}

beforeEach(() => simulatorClient.resetState())

describe('transmission', () => {
  it('transmits a beacon under a verified login of its sender', async () => {
    const operator = await signInOperator('Q4DA')

    const outcome = await waitForOutcome(await operator.submit('beacon'))

    expect(outcome).toMatchObject({ status: 'sent', transmitCount: 1 })
    expect(await operator.getTransmissions()).toMatchObject([
      { line: 'Q4DA-7>APZWDP,TCPIP*:=4830.00N/01115.00E>090/043', login: 'Q4DA-7', outcome: 'accepted' }
    ])
  })

  it('transmits a beacon and a message that are submitted at the same moment', async () => {
    const operator = await signInOperator('Q4DB')

    const items = await Promise.all([operator.submit('beacon'), operator.submit('message')])
    await Promise.all(items.map(waitUntilTransmitted))

    expect(new Set(await operator.getPayloads())).toEqual(
      new Set(['=4830.00N/01115.00E>090/043', ':Q2DEF    :hello{1'])
    )
  })

  it('transmits nothing more when a sent item is submitted again', async () => {
    const operator = await signInOperator('Q4DC')
    const ack = await operator.submit('ack', { ackId: '1' })
    await waitForOutcome(ack)

    await operator.outbox.submitItem(ack)
    await waitForOutcome(await operator.submit('ack', { ackId: '2' }))

    expect(await operator.getPayloads()).toEqual([':Q2DEF    :ack1', ':Q2DEF    :ack2'])
  })

  it('fails a stale beacon without transmitting it', async () => {
    const operator = await signInOperator('Q4DD')

    const outcome = await waitForOutcome(await operator.submit('beacon', {}, { staleAt: Date.now() }))

    expect(outcome).toMatchObject({ status: 'failed', failureReason: 'expired' })
    expect(await operator.getTransmissions()).toEqual([])
  })
})

describe.each([
  ['CR', '\r', 'Q4DE'],
  ['LF', '\n', 'Q4DF']
])('a second packet after %s', (_name, lineBreak, callsign) => {
  let operator

  beforeAll(async () => {
    operator = await signInOperator(callsign)
  })

  it.each([
    ['message', 'text', 'forbiddenCharacter'],
    ['message', 'addressee', 'invalidContent'],
    ['message', 'msgNo', 'invalidContent'],
    ['ack', 'addressee', 'invalidContent'],
    ['ack', 'ackId', 'invalidContent'],
    ['beacon', 'comment', 'forbiddenCharacter'],
    ['beacon', 'symbolTable', 'invalidContent'],
    ['beacon', 'symbolCode', 'invalidContent']
  ])('in the %s field %s fails with %s', async (kind, fieldName, failureReason) => {
    const outcome = await waitForOutcome(await operator.submit(kind, { [fieldName]: `1${lineBreak}Q9X>A:>` }))

    expect(outcome).toMatchObject({ status: 'failed', failureReason })
    expect(await operator.getTransmissions()).toEqual([])
  })
})

describe('a message that nobody acks', () => {
  let message
  let outcome
  let transmissions

  beforeAll(async () => {
    const operator = await signInOperator('Q4DG')
    message = await operator.submit('message')
    outcome = await waitForOutcome(message)
    transmissions = await operator.getTransmissions()
  })

  it('passes the duplicate filter with each of its three retries', () => {
    expect(transmissions.map(transmission => transmission.outcome)).toEqual([
      'accepted',
      'accepted',
      'accepted',
      'accepted'
    ])
  })

  it('fails with noAck', () => {
    expect(outcome).toMatchObject({ status: 'failed', failureReason: 'noAck', transmitCount: 4 })
  })

  it('becomes acked on a late ack', async () => {
    await applyAcks([buildAck(message)])

    expect(await fetchOutboxDocument(message)).toMatchObject({ status: 'acked', failureReason: null })
  })
})

describe('applyAcks', () => {
  async function transmitMessage(operator) {
    const message = await operator.submit('message')
    await waitUntilTransmitted(message)
    return message
  }

  it.each([
    ['acked', false, 'Q4DH'],
    ['rejected', true, 'Q4DI']
  ])('ends the retries with the status %s', async (status, isRejection, callsign) => {
    const message = await transmitMessage(await signInOperator(callsign))

    await applyAcks([buildAck(message, { isRejection })])

    expect(await fetchOutboxDocument(message)).toMatchObject({ status, dueAt: null })
  })

  it('matches a reply-ack whose number is padded with a zero', async () => {
    const message = await transmitMessage(await signInOperator('Q4DZ'))

    await applyAcks([buildAck(message, { msgNo: '01' })])

    expect((await fetchOutboxDocument(message)).status).toBe('acked')
  })

  it('ignores an ack with another sender, addressee or number', async () => {
    const message = await transmitMessage(await signInOperator('Q4DJ'))

    await applyAcks([
      buildAck(message, { sender: 'Q3GHI' }),
      buildAck(message, { addressee: 'Q4DJ-9' }),
      buildAck(message, { msgNo: '2' })
    ])

    expect((await fetchOutboxDocument(message)).status).not.toBe('acked')
  })

  it('matches the last of 100 acks', async () => {
    const message = await transmitMessage(await signInOperator('Q4DK'))
    const acks = Array.from({ length: 100 }, (_, index) => buildAck(message, { msgNo: String(100 - index) }))

    await applyAcks(acks)

    expect((await fetchOutboxDocument(message)).status).toBe('acked')
  })

  it('acks only the latest message with a reused number', async () => {
    const operator = await signInOperator('Q4DL')
    const earlierMessage = await transmitMessage(operator)
    const laterMessage = await transmitMessage(operator)

    await applyAcks([buildAck(laterMessage)])

    expect((await fetchOutboxDocument(earlierMessage)).status).not.toBe('acked')
    expect((await fetchOutboxDocument(laterMessage)).status).toBe('acked')
  })
})
