import { enqueueBeacon, enqueueMessage, selectOutboxStatus } from '../../../src/store/outbox'
import { createTestStore, OPERATOR_PROFILE } from '../createTestStore'
import { CONTENT_BY_KIND } from './outboxFixtures'

/** Advances the fake clock by 100 ms, which runs every worker step that is already due. */
export const runDueWork = () => jest.advanceTimersByTimeAsync(100)

export async function startOperatorStore(profileChanges) {
  const app = await createTestStore({ profile: { ...OPERATOR_PROFILE, ...profileChanges } })
  await runDueWork()
  return app
}

/** Queues "hello" to Q2DEF under the id `m<msgNo>`. */
export function queueMessage(store, msgNo = '1', contentChanges = {}) {
  return store.dispatch(enqueueMessage({ ...CONTENT_BY_KIND.message, id: `m${msgNo}`, msgNo, ...contentChanges }))
}

export function queueBeacon(store, id, contentChanges) {
  return store.dispatch(enqueueBeacon({ ...CONTENT_BY_KIND.beacon, id, ...contentChanges }))
}

export const getStatusReport = (store, id) => selectOutboxStatus(store.getState(), id)
