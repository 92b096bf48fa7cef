import { acquireLocation, releaseLocation, selectUserPosition } from '.'
import { createTestStore } from '../../../test/support/createTestStore'
import { checkPermissions, requestPermission } from '../permissions'

async function createWatchingStore() {
  const app = await createTestStore({ permissions: { location: 'granted' } })
  app.store.dispatch(acquireLocation('map'))
  return app
}

describe('location', () => {
  it('does not start the GPS without the permission', async () => {
    const { store, services } = await createTestStore()

    store.dispatch(acquireLocation('map'))

    expect(services.location.getWatchCount()).toBe(0)
  })

  it('starts the GPS for a waiting consumer once the permission is granted', async () => {
    const { store, services } = await createTestStore()
    store.dispatch(acquireLocation('map'))

    await store.dispatch(requestPermission('location'))

    expect(services.location.getWatchCount()).toBe(1)
  })

  it('shares one watch between consumers', async () => {
    const { store, services } = await createWatchingStore()

    store.dispatch(acquireLocation('list'))

    expect(services.location.getWatchCount()).toBe(1)
  })

  it('stops the GPS when the last consumer releases it', async () => {
    const { store, services } = await createWatchingStore()

    store.dispatch(releaseLocation('map'))

    expect(services.location.getWatchCount()).toBe(0)
  })

  it("ignores a move of 11 m for the user's position", async () => {
    const { store, services } = await createWatchingStore()

    services.location.emitFix({ lat: 48.5, lon: 11.25 })
    services.location.emitFix({ lat: 48.5001, lon: 11.25 })

    expect(selectUserPosition(store.getState())).toEqual({ lat: 48.5, lon: 11.25 })
  })

  it('has no position after the permission is revoked', async () => {
    const { store, services } = await createWatchingStore()
    services.location.emitFix({ lat: 48.5, lon: 11.25 })

    services.permissions.setStatus('location', 'blocked')
    await store.dispatch(checkPermissions())

    expect(selectUserPosition(store.getState())).toBeNull()
  })
})
