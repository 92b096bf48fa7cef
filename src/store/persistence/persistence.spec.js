import { discardUnreadableData, selectHasReadFailure } from '.'
import { createFakeStorage } from '../../../dev/fakes/device/storage'
import { createTestStore, flushStorage, restartTestStore } from '../../../test/support/createTestStore'
import { selectNotice } from '../notices'
import { selectTheme, updateSettings } from '../settings'

const SETTINGS_KEY = 'persist:settings'
const STORED_SETTINGS = '{"theme":"\\"dark\\"","_persist":"{\\"version\\":1,\\"rehydrated\\":true}"}'
const NEWER_SETTINGS = STORED_SETTINGS.replace(':1,', ':2,')
const TRUNCATED_SETTINGS = STORED_SETTINGS.slice(0, 20)

const createStorageWithSettings = value => createFakeStorage([[SETTINGS_KEY, value]])

async function changeTheme(store, theme) {
  store.dispatch(updateSettings({ theme }))
  await flushStorage(store)
}

describe('rehydration', () => {
  it('restores a slice stored in format version 1', async () => {
    const { store } = await createTestStore({ services: { storage: createStorageWithSettings(STORED_SETTINGS) } })

    expect(selectTheme(store.getState())).toBe('dark')
  })

  it('waits for a read that takes a minute', async () => {
    const storage = createStorageWithSettings(STORED_SETTINGS)
    const getItem = key => new Promise(resolve => setTimeout(() => resolve(storage.getItem(key)), 60_000))

    const whenCreated = createTestStore({ services: { storage: { ...storage, getItem } } })
    await jest.advanceTimersByTimeAsync(60_000)

    expect(selectTheme((await whenCreated).store.getState())).toBe('dark')
  })

  it('does not overwrite a key whose read failed', async () => {
    const storage = createStorageWithSettings(STORED_SETTINGS)
    storage.isReadFailing = true
    const { store } = await createTestStore({ services: { storage } })

    await changeTheme(store, 'light')

    expect(storage.valueByKey.get(SETTINGS_KEY)).toBe(STORED_SETTINGS)
  })

  it.each([
    ['corrupt JSON', TRUNCATED_SETTINGS],
    ['a newer format version', NEWER_SETTINGS]
  ])('does not overwrite %s', async (_description, storedValue) => {
    const storage = createStorageWithSettings(storedValue)
    const { store } = await createTestStore({ services: { storage } })

    await changeTheme(store, 'light')

    expect(storage.valueByKey.get(SETTINGS_KEY)).toBe(storedValue)
  })

  it('reports an unreadable key', async () => {
    const { store } = await createTestStore({ services: { storage: createStorageWithSettings(TRUNCATED_SETTINGS) } })

    expect(selectHasReadFailure(store.getState())).toBe(true)
  })

  it('stores the changes that were held back once the user discards the unreadable data', async () => {
    const app = await createTestStore({ services: { storage: createStorageWithSettings(TRUNCATED_SETTINGS) } })
    await changeTheme(app.store, 'light')

    await app.store.dispatch(discardUnreadableData())
    const { store } = await restartTestStore(app)

    expect(selectTheme(store.getState())).toBe('light')
  })
})

describe('writing', () => {
  it('reports a failed write', async () => {
    const { store, services } = await createTestStore()
    services.storage.isWriteFailing = true

    await changeTheme(store, 'dark')

    expect(selectNotice(store.getState()).messageKey).toBe('storage.writeFailed')
  })

  it('retries a failed write with the next flush', async () => {
    const app = await createTestStore()
    app.services.storage.isWriteFailing = true
    await changeTheme(app.store, 'dark')

    app.services.storage.isWriteFailing = false
    await flushStorage(app.store)
    const { store } = await restartTestStore(app)

    expect(selectTheme(store.getState())).toBe('dark')
  })

  it('writes without waiting for a timer when the app enters the background', async () => {
    const app = await createTestStore()
    app.store.dispatch(updateSettings({ theme: 'dark' }))
    jest.clearAllTimers()

    app.services.appState.setValue(false)
    await jest.advanceTimersByTimeAsync(0)
    const { store } = await restartTestStore(app)

    expect(selectTheme(store.getState())).toBe('dark')
  })
})
