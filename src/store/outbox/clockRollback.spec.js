import { HOUR_MS, MINUTE_MS } from '@widepath/domain'

import { getRfPayloads, startRadioStore } from '../../../test/support/messages/messagesStore'
import { getStatusReport, queueBeacon, queueMessage, runDueWork } from '../../../test/support/outbox/outboxStore'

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
})
