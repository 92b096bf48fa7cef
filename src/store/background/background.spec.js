import { acquireBackgroundService, releaseBackgroundService, selectHasBackgroundFailure } from '.'
import { createTestStore } from '../../../test/support/createTestStore'

async function createBackgroundStore() {
  const { store, services } = await createTestStore({ permissions: { location: 'granted' } })
  async function dispatchAll(...actions) {
    actions.forEach(store.dispatch)
    await jest.advanceTimersByTimeAsync(0)
  }
  return { store, services, dispatchAll }
}

describe('background service', () => {
  it('runs once for all its consumers', async () => {
    const { services, dispatchAll } = await createBackgroundStore()

    await dispatchAll(acquireBackgroundService('track'), acquireBackgroundService('tnc'))

    expect(services.background.runningOptions).toEqual({
      needsLocation: true,
      needsDevice: true,
      title: 'Widepath is running',
      description: 'Recording a track · Listening to your radio'
    })
  })

  it('stops when the last consumer releases it', async () => {
    const { services, dispatchAll } = await createBackgroundStore()

    await dispatchAll(acquireBackgroundService('track'), releaseBackgroundService('track'))

    expect(services.background.runningOptions).toBeNull()
  })

  it('reports a refused start', async () => {
    const { store, services, dispatchAll } = await createBackgroundStore()
    services.background.isStartRefused = true

    await dispatchAll(acquireBackgroundService('track'))

    expect(selectHasBackgroundFailure(store.getState())).toBe(true)
  })

  it('repeats a refused start on return to the foreground', async () => {
    const { services, dispatchAll } = await createBackgroundStore()
    services.appState.setValue(false)
    services.background.isStartRefused = true
    await dispatchAll(acquireBackgroundService('track'))

    services.background.isStartRefused = false
    services.appState.setValue(true)
    await jest.advanceTimersByTimeAsync(0)

    expect(services.background.runningOptions).toMatchObject({ needsLocation: true })
  })
})
