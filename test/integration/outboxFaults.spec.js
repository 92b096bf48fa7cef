import { HOUR_MS, MINUTE_MS } from '@widepath/domain'
import { Timestamp } from 'firebase-admin/firestore'

import { scaleTiming } from '../../dev/scaleTiming.js'
import { drainOverdueSenders, drainSender } from '../../functions/src/outbox/drainSender.js'
import { getAdminFirestore, getBackendSettings, simulatorClient } from '../support/backend/index.js'
import { signInOperator, waitForOutboxDocument, waitForOutcome } from '../support/outbox/operators.js'

const { host, aprsIsPort, timeScale } = getBackendSettings()
const SETTINGS = { getTransmitServer: () => ({ host, port: aprsIsPort }), timing: scaleTiming(timeScale) }

function setLockExpiry({ sender }, expiresAt) {
  const lock = { ownerId: 'another-invocation', expiresAt: Timestamp.fromMillis(expiresAt) }
  return getAdminFirestore().doc(`outboxLocks/${sender.callsign}-7`).set(lock)
}

/** The items of this operator accumulate, because another invocation holds the sender lock. */
async function signInLockedOperator(callsign) {
  const operator = await signInOperator(callsign)
  await setLockExpiry(operator, Date.now() + HOUR_MS)
  return operator
}

async function unlockAndDrain(operator) {
  await setLockExpiry(operator, 0)
  await drainSender(operator.sender, SETTINGS)
}

const waitForConnectFailure = item => waitForOutboxDocument(item, ({ connectFailureCount }) => connectFailureCount > 0)

afterEach(() => simulatorClient.resetState())

describe('draining', () => {
  it('transmits an item once when its trigger fires twice', async () => {
    const operator = await signInLockedOperator('Q4FA')
    const ack = await operator.submit('ack')
    await setLockExpiry(operator, 0)

    await Promise.all([drainSender(operator.sender, SETTINGS), drainSender(operator.sender, SETTINGS)])
    await waitForOutcome(ack)

    expect(await operator.getPayloads()).toEqual([':Q2DEF    :ack9'])
  })

  it('transmits in the order of sequenceNumber', async () => {
    const operator = await signInLockedOperator('Q4FB')
    const laterAck = await operator.submit('ack', { ackId: '20' }, { sequenceNumber: 20 })
    await operator.submit('ack', { ackId: '10' }, { sequenceNumber: 10 })

    await unlockAndDrain(operator)
    await waitForOutcome(laterAck)

    expect(await operator.getPayloads()).toEqual([':Q2DEF    :ack10', ':Q2DEF    :ack20'])
  })

  it('transmits only the latest of several waiting beacons', async () => {
    const operator = await signInLockedOperator('Q4FC')
    await operator.submit('beacon', { lat: 47 })
    const latestBeacon = await operator.submit('beacon')

    await unlockAndDrain(operator)
    await waitForOutcome(latestBeacon)

    expect(await operator.getPayloads()).toEqual(['=4830.00N/01115.00E>090/043'])
  })

  it('does not transmit a withdrawn message', async () => {
    const operator = await signInLockedOperator('Q4FD')
    const message = await operator.submit('message')
    const ack = await operator.submit('ack')
    await operator.outbox.withdrawItem(message.id)

    await unlockAndDrain(operator)
    await waitForOutcome(ack)

    expect(await operator.getPayloads()).toEqual([':Q2DEF    :ack9'])
  })

  it('recovers an overdue item once the lock of a crashed invocation expires', async () => {
    const operator = await signInLockedOperator('Q4FE')
    const ack = await operator.submit('ack')
    await getAdminFirestore()
      .doc(`outbox/${ack.id}`)
      .update({ dueAt: Timestamp.fromMillis(Date.now() - MINUTE_MS) })
    await setLockExpiry(operator, 0)

    await drainOverdueSenders(SETTINGS)

    expect((await waitForOutcome(ack)).status).toBe('sent')
  })
})

describe('an unreachable APRS-IS server', () => {
  beforeEach(() => simulatorClient.setAprsIsMode('refusing'))

  it('leaves the item queued', async () => {
    const operator = await signInOperator('Q4FF')

    const outboxDocument = await waitForConnectFailure(await operator.submit('ack'))

    expect(outboxDocument.status).toBe('queued')
  })

  it('receives the waiting items in order once it is back', async () => {
    const operator = await signInOperator('Q4FG')
    await waitForConnectFailure(await operator.submit('ack', { ackId: '1' }))

    await simulatorClient.setAprsIsMode('normal')
    await waitForOutcome(await operator.submit('ack', { ackId: '2' }))

    expect(await operator.getPayloads()).toEqual([':Q2DEF    :ack1', ':Q2DEF    :ack2'])
  })

  it('fails the item with networkUnreachable at the eighth attempt', async () => {
    const operator = await signInOperator('Q4FH')
    const message = await operator.submit('message')

    await getAdminFirestore().doc(`outbox/${message.id}`).update({ connectFailureCount: 7 })

    expect(await waitForOutcome(message)).toMatchObject({ status: 'failed', failureReason: 'networkUnreachable' })
  })
})

describe('an unverified login', () => {
  it('fails the item with loginRefused and transmits nothing', async () => {
    await simulatorClient.setAprsIsMode('unverified')
    const operator = await signInOperator('Q4FI')

    const outcome = await waitForOutcome(await operator.submit('message'))

    expect(outcome).toMatchObject({ status: 'failed', failureReason: 'loginRefused' })
    expect(await operator.getTransmissions()).toEqual([])
  })
})

describe('the rate limit', () => {
  function setAdmissionTimes(callsign, admittedAt) {
    return getAdminFirestore()
      .doc(`outboxRateLimits/${callsign}`)
      .set({ admissionTimes: Array(30).fill(admittedAt) })
  }

  it('is shared by the SSIDs of a callsign', async () => {
    const operator = await signInOperator('Q4FJ')
    await setAdmissionTimes('Q4FJ', Date.now())

    const outcome = await waitForOutcome(await operator.submit('ack', {}, { ssid: 9 }))

    expect(outcome.failureReason).toBe('rateLimited')
  })

  it('ignores packets older than a minute', async () => {
    const operator = await signInOperator('Q4FK')
    await setAdmissionTimes('Q4FK', Date.now() - MINUTE_MS)

    expect((await waitForOutcome(await operator.submit('ack'))).status).toBe('sent')
  })

  it.each([
    [30, 0, 'Q4FL'],
    [100, 70, 'Q4FM']
  ])('transmits 30 of %i packets and refuses %i', async (packetCount, refusedCount, callsign) => {
    const operator = await signInLockedOperator(callsign)
    const acks = []
    for (let index = 0; index < packetCount; index++) acks.push(await operator.submit('ack', { ackId: String(index) }))

    await unlockAndDrain(operator)
    const outcomes = await Promise.all(acks.map(waitForOutcome))

    expect(await operator.getTransmissions()).toHaveLength(30)
    expect(outcomes.filter(({ failureReason }) => failureReason === 'rateLimited')).toHaveLength(refusedCount)
  })
})
