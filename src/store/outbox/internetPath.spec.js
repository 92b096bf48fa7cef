import { HOUR_MS } from '@widepath/domain'

import { flushStorage, restartTestStore } from '../../../test/support/createTestStore'
import { getStatusReport, queueMessage, runDueWork, startOperatorStore } from '../../../test/support/outbox/outboxStore'
import { updateProfile } from '../profile'
import { cancelOutboxItem, receiveAck } from './index'

let store
let services

function setApp(app) {
  store = app.store
  services = app.services
}

const getSubmittedContents = () => services.outbox.getSubmittedItems().map(item => item.content)

async function submitMessage() {
  queueMessage(store)
  await runDueWork()
  return services.outbox.getSubmittedItems()[0].id
}

async function restartApp() {
  const { auth, outbox } = services
  setApp(await restartTestStore({ store, services }, { services: { auth, outbox } }))
  await runDueWork()
}

async function setIsOnline(isOnline) {
  services.network.setValue(isOnline)
  await runDueWork()
}

beforeEach(async () => setApp(await startOperatorStore()))

describe('a message', () => {
  it('stays queued until the server has sent it', async () => {
    services.outbox.setAutoSend(false)

    await submitMessage()

    expect(getStatusReport(store, 'm1').status).toBe('queued')
  })

  it('takes its status from the server', async () => {
    const documentId = await submitMessage()

    services.outbox.updateDelivery(documentId, { status: 'failed', failureReason: 'noAck', transmitCount: 4 })

    expect(getStatusReport(store, 'm1')).toEqual({
      id: 'm1',
      kind: 'message',
      status: 'failed',
      failureReason: 'noAck',
      retries: 3,
      via: 'internet',
      repeatedBy: []
    })
  })

  it('follows the server again after a listener error', async () => {
    const documentId = await submitMessage()
    services.outbox.failSubscriptions('unavailable')
    services.outbox.updateDelivery(documentId, { status: 'acked' })

    await jest.advanceTimersByTimeAsync(2000)

    expect(getStatusReport(store, 'm1').status).toBe('acked')
  })

  it('fails when the rules deny it', async () => {
    services.outbox.setErrorCode('permissionDenied')

    queueMessage(store)
    await runDueWork()

    expect(getStatusReport(store, 'm1')).toMatchObject({ status: 'failed', failureReason: 'permissionDenied' })
  })

  it('fails, and is not submitted again, when its document disappears', async () => {
    await services.outbox.withdrawItem(await submitMessage())
    await runDueWork()

    expect(getStatusReport(store, 'm1').failureReason).toBe('statusUnknown')
    expect(getSubmittedContents()).toHaveLength(1)
  })

  it('is sent once an unreachable server is back', async () => {
    services.outbox.setErrorCode('unavailable')
    queueMessage(store)
    await jest.advanceTimersByTimeAsync(HOUR_MS)

    services.outbox.setErrorCode(null)
    await jest.advanceTimersByTimeAsync(60_000)

    expect(getStatusReport(store, 'm1').status).toBe('sent')
  })

  it('is submitted once when it is queued twice', async () => {
    queueMessage(store)

    await submitMessage()

    expect(getSubmittedContents()).toHaveLength(1)
  })

  it.each([
    [31_000, 1],
    [32_000, 2]
  ])('retried immediately after a rej has, %i ms later, been submitted %i times', async (elapsedMs, expectedCount) => {
    services.outbox.updateDelivery(await submitMessage(), { status: 'rejected' })

    queueMessage(store)
    await jest.advanceTimersByTimeAsync(elapsedMs)

    expect(getSubmittedContents()).toHaveLength(expectedCount)
  })

  it('is removed from the queue 5 minutes after its ack', async () => {
    services.outbox.updateDelivery(await submitMessage(), { status: 'acked' })

    await jest.advanceTimersByTimeAsync(300_000)

    expect(getStatusReport(store, 'm1')).toBeNull()
  })
})

describe('a restart', () => {
  it('cannot lose a submitted message, which is written to storage first', async () => {
    jest.spyOn(services.storage, 'setItem').mockReturnValue(new Promise(() => {}))

    queueMessage(store)
    await runDueWork()

    expect(getSubmittedContents()).toEqual([])
  })

  it('submits the queued messages once each, in order', async () => {
    await setIsOnline(false)
    for (const msgNo of ['1', '2', '3']) queueMessage(store, msgNo)
    await flushStorage(store)

    await restartApp()
    await restartApp()

    expect(getSubmittedContents()).toMatchObject([{ msgNo: '1' }, { msgNo: '2' }, { msgNo: '3' }])
  })

  it('does not repeat a submission whose response was lost', async () => {
    const { submitItem } = services.outbox
    jest.spyOn(services.outbox, 'submitItem').mockImplementationOnce(item => new Promise(() => submitItem(item)))
    await submitMessage()

    await restartApp()

    expect(getSubmittedContents()).toHaveLength(1)
    expect(getStatusReport(store, 'm1').status).toBe('sent')
  })
})

describe('cancelOutboxItem', () => {
  it('keeps a queued message from being submitted', async () => {
    await setIsOnline(false)
    queueMessage(store)

    store.dispatch(cancelOutboxItem('m1'))
    await setIsOnline(true)

    expect(getSubmittedContents()).toEqual([])
  })

  it('withdraws a submitted message when online again, also after a restart', async () => {
    const documentId = await submitMessage()
    await setIsOnline(false)

    store.dispatch(cancelOutboxItem('m1'))
    await flushStorage(store)
    await restartApp()

    expect(services.outbox.hasItem(documentId)).toBe(false)
  })
})

describe.each([
  [{ callsign: 'Q1IAB', passcode: 10642 }, 'identityChanged'],
  [{ ssid: 9 }, 'identityChanged'],
  [{ licenseConfirmed: false }, 'transmitDisabled'],
  [{ passcode: null }, 'transmitDisabled'],
  [{ transmitVia: 'rf' }, 'transmitDisabled']
])('the profile change %j', (changes, failureReason) => {
  it(`fails a queued message with ${failureReason} instead of submitting it`, async () => {
    await setIsOnline(false)
    queueMessage(store)

    store.dispatch(updateProfile(changes))
    await setIsOnline(true)

    expect(getStatusReport(store, 'm1')).toMatchObject({ status: 'failed', failureReason })
    expect(getSubmittedContents()).toEqual([])
  })

  it('withdraws a submitted message', async () => {
    const documentId = await submitMessage()

    store.dispatch(updateProfile(changes))
    await runDueWork()

    expect(services.outbox.hasItem(documentId)).toBe(false)
  })

  it('keeps the previous user signed in until the withdrawal succeeds', async () => {
    await submitMessage()
    services.outbox.setErrorCode('unavailable')

    store.dispatch(updateProfile(changes))
    await runDueWork()

    expect(services.auth.getUserId()).toBe('Q1ABC')
  })
})

describe('receiveAck', () => {
  it.each([
    [{ peer: 'Q2DEF', msgNo: '1', isRejection: false }, 'acked'],
    [{ peer: 'Q2DEF', msgNo: '1', isRejection: true }, 'rejected'],
    [{ peer: 'Q3GHI', msgNo: '1', isRejection: false }, 'sent'],
    [{ peer: 'Q2DEF', msgNo: '2', isRejection: false }, 'sent']
  ])('with %j leaves message 1 to Q2DEF %s', async (ack, expected) => {
    await submitMessage()

    store.dispatch(receiveAck(ack))

    expect(getStatusReport(store, 'm1').status).toBe(expected)
  })

  it('ends a retry that is still queued when the first attempt is acked late', async () => {
    services.outbox.updateDelivery(await submitMessage(), { status: 'failed', failureReason: 'noAck' })
    queueMessage(store)

    store.dispatch(receiveAck({ peer: 'Q2DEF', msgNo: '1', isRejection: false }))

    expect(getStatusReport(store, 'm1').status).toBe('acked')
  })

  it('ignores an ack for a message that was never submitted', async () => {
    await setIsOnline(false)
    queueMessage(store)

    store.dispatch(receiveAck({ peer: 'Q2DEF', msgNo: '1', isRejection: false }))

    expect(getStatusReport(store, 'm1').status).toBe('queued')
  })
})
