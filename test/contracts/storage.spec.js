import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest'

import { createFakeStorage } from '../../dev/fakes/device/storage'
import { createStorageService } from '../../src/services/device/storage'

jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'))

afterEach(() => clearAllMockStorages())

describe.each([
  ['adapter', createStorageService],
  ['fake', createFakeStorage]
])('storage %s', (_name, createStorage) => {
  it('returns null for an absent key', async () => {
    expect(await createStorage().getItem('absent')).toBeNull()
  })

  it('returns the last written value', async () => {
    const storage = createStorage()

    await storage.setItem('profile', 'first')
    await storage.setItem('profile', 'second')

    expect(await storage.getItem('profile')).toBe('second')
  })

  it('lists the keys that were written and not removed', async () => {
    const storage = createStorage()
    await storage.setItem('profile', '{}')
    await storage.setItem('track', '[]')

    await storage.removeItem('track')

    expect(await storage.getAllKeys()).toEqual(['profile'])
  })
})
