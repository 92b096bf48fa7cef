import { selectClockOffsetMs, selectConnectionStatus } from '.'
import { createFakeStationFeed } from '../../../dev/fakes/stationFeed'
import { createTestStore } from '../../../test/support/createTestStore'

async function createConnectionStore() {
  const subscribeToHeartbeat = jest.fn(() => jest.fn())
  const { store, services } = await createTestStore({
    services: { stationFeed: { ...createFakeStationFeed(), subscribeToHeartbeat } }
  })
  const emitHeartbeat = fields =>
    subscribeToHeartbeat.mock.lastCall[0].onChange({
      updatedAt: Date.now(),
      isFeedConnected: true,
      isFromCache: false,
      isInitial: true,
      ...fields
    })
  return { store, services, emitHeartbeat, getStatus: () => selectConnectionStatus(store.getState()) }
}

describe('connection status', () => {
  it.each([
    ['online', 'a current heartbeat', {}],
    ['delayed', 'a relay without a feed', { isFeedConnected: false }],
    ['offline', 'a cached heartbeat', { isFromCache: true }]
  ])('is %s after %s', async (expectedStatus, _description, heartbeatFields) => {
    const { emitHeartbeat, getStatus } = await createConnectionStore()

    emitHeartbeat(heartbeatFields)

    expect(getStatus()).toBe(expectedStatus)
  })

  it('is delayed after 90 s without a heartbeat', async () => {
    const { emitHeartbeat, getStatus } = await createConnectionStore()
    emitHeartbeat()

    await jest.advanceTimersByTimeAsync(90_000)

    expect(getStatus()).toBe('delayed')
  })

  it('is offline as soon as the network disconnects', async () => {
    const { services, emitHeartbeat, getStatus } = await createConnectionStore()
    emitHeartbeat()

    services.network.setValue(false)

    expect(getStatus()).toBe('offline')
  })
})

describe('clock offset', () => {
  it('is measured from a heartbeat written while listening', async () => {
    const { store, emitHeartbeat } = await createConnectionStore()

    emitHeartbeat({ updatedAt: Date.now() + 300_000, isInitial: false })

    expect(selectClockOffsetMs(store.getState())).toBe(300_000)
  })

  it("is not measured from a stopped relay's last heartbeat", async () => {
    const { store, emitHeartbeat } = await createConnectionStore()

    emitHeartbeat({ updatedAt: Date.now() - 3_600_000 })

    expect(selectClockOffsetMs(store.getState())).toBe(0)
  })
})
