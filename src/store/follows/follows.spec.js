import { selectFollowedIds, selectIsFollowed, toggleFollow } from '.'
import { grantPremium } from '../../../dev/fakes/grantPremium'
import { createTestStore, flushStorage, restartTestStore } from '../../../test/support/createTestStore'
import { selectNotice } from '../notices'
import { selectRequestedRoute } from '../runtime'

const FIVE_IDS = ['Q2DEF-1', 'Q2DEF-2', 'Q2DEF-3', 'Q2DEF-4', 'Q2DEF-5']

async function createStoreWithFollows(stationIds) {
  const app = await createTestStore()
  stationIds.forEach(stationId => app.store.dispatch(toggleFollow(stationId)))
  return app
}

describe('follows', () => {
  it('opens the Paywall instead of adding a sixth on the free plan', async () => {
    const { store } = await createStoreWithFollows(FIVE_IDS)

    store.dispatch(toggleFollow('Q2DEF-6'))

    expect(selectRequestedRoute(store.getState()).name).toBe('Paywall')
    expect(selectFollowedIds(store.getState())).toEqual(FIVE_IDS)
  })

  it('adds a sixth for a subscriber', async () => {
    const { store, services } = await createStoreWithFollows(FIVE_IDS)
    await grantPremium({ store, services })

    store.dispatch(toggleFollow('Q2DEF-6'))

    expect(selectIsFollowed(store.getState(), 'Q2DEF-6')).toBe(true)
  })

  it('keeps six follows and adds no seventh after premium has ended', async () => {
    const { store, services } = await createStoreWithFollows(FIVE_IDS)
    grantPremium({ store, services }, { expiresAt: Date.now() + 1000 })
    store.dispatch(toggleFollow('Q2DEF-6'))
    await jest.advanceTimersByTimeAsync(1000)

    store.dispatch(toggleFollow('Q2DEF-7'))

    expect(selectFollowedIds(store.getState())).toEqual([...FIVE_IDS, 'Q2DEF-6'])
  })

  it('unfollows at the limit', async () => {
    const { store } = await createStoreWithFollows(FIVE_IDS)

    store.dispatch(toggleFollow('Q2DEF-1'))

    expect(selectIsFollowed(store.getState(), 'Q2DEF-1')).toBe(false)
  })

  it('offers to undo an unfollow', async () => {
    const { store } = await createStoreWithFollows(['Q2DEF'])
    store.dispatch(toggleFollow('Q2DEF'))

    store.dispatch(selectNotice(store.getState()).button.action)

    expect(selectFollowedIds(store.getState())).toEqual(['Q2DEF'])
  })

  it('withdraws the undo when another station is followed, which would exceed the limit', async () => {
    const { store } = await createStoreWithFollows(FIVE_IDS)
    store.dispatch(toggleFollow('Q2DEF-1'))

    store.dispatch(toggleFollow('Q2DEF-6'))

    expect(selectNotice(store.getState())).toBeNull()
  })

  it('keeps follows across a restart', async () => {
    const app = await createStoreWithFollows(['Q2DEF', '__proto__'])
    await flushStorage(app.store)

    const { store } = await restartTestStore(app)

    expect(selectFollowedIds(store.getState())).toEqual(['Q2DEF', '__proto__'])
  })
})
