import { createGuardedStorage } from './createGuardedStorage'
import { createFakeStorage } from '../../../dev/fakes/device/storage'

function createStorages(initialEntries) {
  const storage = createFakeStorage(initialEntries)
  return {
    storage,
    guardedStorage: createGuardedStorage(storage, { onReadFailure: jest.fn(), onWriteResult: jest.fn() })
  }
}

describe('createGuardedStorage', () => {
  it('stores a record with its format version', async () => {
    const { storage, guardedStorage } = createStorages()

    await guardedStorage.writeRecord('points:0', [1, 2])

    expect(storage.valueByKey.get('points:0')).toBe('{"version":1,"data":[1,2]}')
  })

  it('reads an absent record as null', async () => {
    const { guardedStorage } = createStorages()

    expect(await guardedStorage.readRecord('points:0')).toBeNull()
  })

  it('does not overwrite a corrupt record', async () => {
    const { storage, guardedStorage } = createStorages([['points:0', '{"vers']])
    await guardedStorage.readRecord('points:0')

    await guardedStorage.writeRecord('points:0', [])

    expect(storage.valueByKey.get('points:0')).toBe('{"vers')
  })

  it('removes a corrupt record on request', async () => {
    const { storage, guardedStorage } = createStorages([['points:0', '{"vers']])
    await guardedStorage.readRecord('points:0')

    await guardedStorage.removeItem('points:0')

    expect(storage.valueByKey.has('points:0')).toBe(false)
  })

  it('reads a record whose write failed from memory', async () => {
    const { storage, guardedStorage } = createStorages()
    storage.isWriteFailing = true

    await guardedStorage.writeRecord('points:0', [1, 2])

    expect(await guardedStorage.readRecord('points:0')).toEqual([1, 2])
  })

  it('keeps the order of writes when a key is set again during its own write', async () => {
    const { storage, guardedStorage } = createStorages()
    const setItem = jest.spyOn(storage, 'setItem')

    guardedStorage.setItem('queue', 'empty')
    guardedStorage.setItem('log', 'message')
    await guardedStorage.setItem('queue', 'ack')

    expect(setItem.mock.calls.map(([, value]) => value)).toEqual(['empty', 'message', 'ack'])
  })

  it('writes only the last of consecutive values of one key', async () => {
    const { storage, guardedStorage } = createStorages()
    const setItem = jest.spyOn(storage, 'setItem')

    guardedStorage.setItem('log', 'first')
    await guardedStorage.setItem('log', 'second')

    expect(setItem.mock.calls).toEqual([['log', 'second']])
  })

  it('keeps a record write-protected after reading the value that was held back', async () => {
    const { storage, guardedStorage } = createStorages([['points:0', '{"vers']])
    await guardedStorage.readRecord('points:0')
    await guardedStorage.writeRecord('points:0', [])

    await guardedStorage.readRecord('points:0')
    await guardedStorage.writeRecord('points:0', [1])

    expect(storage.valueByKey.get('points:0')).toBe('{"vers')
  })

  it('lists the keys with a prefix, including pending writes and removals', async () => {
    const { guardedStorage } = createStorages([
      ['points:0', '{}'],
      ['other', '{}']
    ])

    guardedStorage.removeItem('points:0')
    guardedStorage.writeRecord('points:1', [])

    expect(await guardedStorage.listKeys('points:')).toEqual(['points:1'])
  })
})
