import { selectBeaconStatus, sendManualBeacon } from '../../../src/store/beacon'
import { createTestStore, OPERATOR_PROFILE, restartTestStore } from '../createTestStore'
import { getInternetPayloads } from '../messages/messagesStore'
import { runDueWork } from '../outbox/outboxStore'

export const START_POSITION = { lat: 48.5, lon: 11.25 }
export const START_ZONE = { ...START_POSITION, radiusM: 500 }
export const BEACON_PERMISSIONS = { location: 'granted', backgroundLocation: 'granted', notifications: 'granted' }

const PHONE_OPTIONS = { permissions: BEACON_PERMISSIONS, position: START_POSITION }

/** Starts the store of an operator in manual mode at START_POSITION. The options are those of createTestStore. */
export async function startBeaconStore({ profile, ...options } = {}) {
  const app = await createTestStore({
    ...PHONE_OPTIONS,
    ...options,
    profile: { ...OPERATOR_PROFILE, symbolCode: '>', beaconMode: 'manual', ...profile }
  })
  await runDueWork()
  return app
}

export async function restartBeaconStore(app, options) {
  const restartedApp = await restartTestStore(app, { ...PHONE_OPTIONS, ...options })
  await runDueWork()
  return restartedApp
}

/** Resolves with the result of sendManualBeacon once the queue has processed it. It needs a fix to be available. */
export async function sendBeaconNow({ store }, options) {
  const result = await store.dispatch(sendManualBeacon(options))
  await runDueWork()
  return result
}

/** Reports one fix a second for `durationSec`. */
export async function emitFixes({ services }, durationSec, fixFields) {
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec++) {
    services.location.emitFix({ ...START_POSITION, ...fixFields })
    await jest.advanceTimersByTimeAsync(1000)
  }
}

export const getBeaconStatus = ({ store }) => selectBeaconStatus(store.getState())

export const getSentPayloads = ({ services }) => getInternetPayloads(services)

/** Returns the time of each beacon, in whole seconds after the first. */
export function getSentOffsetsSec({ services }) {
  const items = services.outbox.getSubmittedItems()
  return items.map(item => Math.round((item.queuedAt - items[0].queuedAt) / 1000))
}
