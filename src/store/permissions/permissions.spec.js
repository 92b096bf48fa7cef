import { checkPermissions, requestPermission, selectPermissionStatus } from '.'
import { createTestStore } from '../../../test/support/createTestStore'

describe('permissions', () => {
  it('does not open the system settings right after a denial', async () => {
    const { store, services } = await createTestStore()
    services.permissions.promptResult = 'blocked'

    await store.dispatch(requestPermission('location'))

    expect(services.permissions.settingsOpenCount).toBe(0)
  })

  it('opens the system settings for a blocked permission', async () => {
    const { store, services } = await createTestStore({ permissions: { location: 'blocked' } })

    await store.dispatch(requestPermission('location'))

    expect(services.permissions.settingsOpenCount).toBe(1)
  })

  it('keeps a permission blocked when a check reports it as requestable', async () => {
    const { store, services } = await createTestStore({ permissions: { location: 'blocked' } })
    services.permissions.setStatus('location', 'requestable')

    await store.dispatch(checkPermissions())

    expect(selectPermissionStatus(store.getState(), 'location')).toBe('blocked')
  })

  it('detects a grant made in the system settings on return to the foreground', async () => {
    const { store, services } = await createTestStore({ permissions: { location: 'blocked' } })
    services.appState.setValue(false)
    services.permissions.setStatus('location', 'granted')

    services.appState.setValue(true)
    await jest.advanceTimersByTimeAsync(0)

    expect(selectPermissionStatus(store.getState(), 'location')).toBe('granted')
  })
})
