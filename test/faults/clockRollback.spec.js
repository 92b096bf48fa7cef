import { HOUR_MS, MINUTE_MS } from '@widepath/domain'

import { sendManualBeacon } from '../../src/store/beacon'
import { updateProfile } from '../../src/store/profile'
import { selectIsTncConnected } from '../../src/store/tnc'
import { startBeaconStore } from '../support/beacon/beaconStore'
import { createTestStore, OPERATOR_PROFILE } from '../support/createTestStore'
import { getRfPayloads, startRadioStore } from '../support/messages/messagesStore'
import { getStatusReport, queueBeacon, queueMessage, runDueWork } from '../support/outbox/outboxStore'

const setClockBack = () => jest.setSystemTime(Date.now() - HOUR_MS)

describe("after the phone's clock is set back", () => {
  it.each(['internet', 'rf'])('sends the next beacon by %s after the minimum gap', async transmitVia => {
    const { store } = await startRadioStore({ transmitVia })
    queueBeacon(store, 'b1')
    await jest.advanceTimersByTimeAsync(MINUTE_MS)
    setClockBack()

    queueBeacon(store, 'b2')
    await jest.advanceTimersByTimeAsync(16_000)

    expect(getStatusReport(store, 'b2').status).toBe('sent')
  })

  it('transmits by RF when the queue had already emptied', async () => {
    const { store } = await startRadioStore()
    queueBeacon(store, 'b1')
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS)
    setClockBack()

    queueMessage(store)
    await jest.advanceTimersByTimeAsync(4000)

    expect(getStatusReport(store, 'm1').status).toBe('sent')
  })

  it('continues the RF retries of a message', async () => {
    const { store, services } = await startRadioStore()
    queueMessage(store)
    await runDueWork()

    setClockBack()
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS)

    expect(getRfPayloads(services)).toHaveLength(4)
  })

  it('does not send a beacon that was waiting for the network', async () => {
    const { store, services } = await startRadioStore({ transmitVia: 'internet' })
    services.network.setValue(false)
    queueBeacon(store, 'b1')
    setClockBack()
    await jest.advanceTimersByTimeAsync(90_000)

    services.network.setValue(true)
    await runDueWork()

    expect(getStatusReport(store, 'b1')).toMatchObject({ status: 'failed', failureReason: 'expired' })
  })

  it('reconnects a lost TNC after its backoff delay', async () => {
    const { store, services } = await startRadioStore()
    services.tnc.dropLink()

    setClockBack()
    await jest.advanceTimersByTimeAsync(2100)

    expect(selectIsTncConnected(store.getState())).toBe(true)
  })

  it('repeats a failed sign-in after its backoff delay', async () => {
    const { store, services } = await createTestStore()
    services.auth.setReachable(false)
    store.dispatch(updateProfile(OPERATOR_PROFILE))
    await runDueWork()
    services.auth.setReachable(true)

    setClockBack()
    await jest.advanceTimersByTimeAsync(2100)

    expect(services.auth.getUserId()).toBe('Q1ABC')
  })

  it('stops the GPS of a manual beacon that gets no fix within 30 s', async () => {
    const { store, services } = await startBeaconStore({ position: null })
    store.dispatch(sendManualBeacon())

    setClockBack()
    await jest.advanceTimersByTimeAsync(30_100)

    expect(services.location.getWatchCount()).toBe(0)
  })
})
