import { SECOND_MS } from '@widepath/domain'

import { createFakeStorage } from '../../dev/fakes/device/storage'
import { deleteConversation } from '../../src/store/messages'
import { discardUnreadableData } from '../../src/store/persistence'
import { stopEffects } from '../../src/store/runtime'
import { loadTracks, renameTrack } from '../../src/store/tracks'
import { createTestStore } from '../support/createTestStore'
import { getInternetPayloads, sendText } from '../support/messages/messagesStore'
import { runDueWork, startOperatorStore } from '../support/outbox/outboxStore'
import { createTrackStore, getSavedTracks, recordTrack, restartTrackStore } from '../support/tracks/trackStore'

/** Restarts the app. Reading a key that starts with `keyPrefix` first awaits `beforeRead()`. */
async function restartWithReadHook({ store, services }, keyPrefix, beforeRead) {
  const storage = createFakeStorage(services.storage.valueByKey)
  async function getItem(key) {
    if (key.startsWith(keyPrefix)) await beforeRead()
    return storage.getItem(key)
  }
  store.dispatch(stopEffects())
  const app = await createTestStore({ services: { storage: { ...storage, getItem } } })
  await runDueWork()
  return app
}

describe('a track that is readable on the second attempt', () => {
  async function loadTrackOnSecondAttempt() {
    const firstApp = await createTrackStore()
    const trackId = await recordTrack(firstApp, { name: 'Ridge loop', fixCount: 3 })
    const beforeRead = jest.fn().mockRejectedValue(new Error('read failure'))
    const app = await restartWithReadHook(firstApp, 'track:', beforeRead)
    beforeRead.mockResolvedValue()
    await app.store.dispatch(loadTracks())
    return { app, trackId }
  }

  it('keeps a new name', async () => {
    const { app, trackId } = await loadTrackOnSecondAttempt()

    await app.store.dispatch(renameTrack(trackId, 'Summit'))

    expect(getSavedTracks(await restartTrackStore(app))).toMatchObject([{ name: 'Summit' }])
  })

  it('is not discarded with the unreadable data', async () => {
    const { app } = await loadTrackOnSecondAttempt()

    await app.store.dispatch(discardUnreadableData())

    expect(getSavedTracks(await restartTrackStore(app))).toMatchObject([{ name: 'Ridge loop' }])
  })
})

describe('a queued message that was deleted while the queue was unreadable', () => {
  it('is not transmitted by a launch that reads the queue before the messages', async () => {
    const firstApp = await startOperatorStore()
    firstApp.services.network.setValue(false)
    await sendText(firstApp.store)
    const secondApp = await restartWithReadHook(firstApp, 'persist:outbox', () => Promise.reject(new Error('failure')))
    secondApp.store.dispatch(deleteConversation('Q2DEF'))
    await runDueWork()

    const delayRead = () => new Promise(resolve => setTimeout(resolve, SECOND_MS))
    const { services } = await restartWithReadHook(secondApp, 'messages:', delayRead)
    await jest.advanceTimersByTimeAsync(5 * SECOND_MS)

    expect(getInternetPayloads(services)).toEqual([])
  })
})
