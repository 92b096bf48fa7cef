import { computePasscode } from '@widepath/aprs'

import { createFakeServices } from '../../dev/fakes/createFakeServices'
import { createFakeStorage } from '../../dev/fakes/device/storage'
import { createStore } from '../../src/store'
import { checkPermissions } from '../../src/store/permissions'
import { updateProfile } from '../../src/store/profile'
import { stopEffects } from '../../src/store/runtime'

/** The profile of Q1ABC-7, who may transmit. */
export const OPERATOR_PROFILE = {
  callsign: 'Q1ABC',
  ssid: 7,
  passcode: computePasscode('Q1ABC'),
  licenseConfirmed: true
}

const runningStores = []

afterEach(() => {
  runningStores.splice(0).forEach(store => store.dispatch(stopEffects()))
})

/**
 * Starts the real store, with all its effects, on fake services. Resolves with `{ store, services }`.
 * `services` replaces single services; the remaining options go to createFakeServices.
 */
export async function createTestStore({ profile, services: serviceOverrides, ...fakeOptions } = {}) {
  const services = { ...createFakeServices(fakeOptions), ...serviceOverrides }
  const { store, whenStarted } = createStore(services)
  runningStores.push(store)
  await whenStarted
  await store.dispatch(checkPermissions())
  if (profile) store.dispatch(updateProfile(profile))
  return { store, services }
}

export function flushStorage(store) {
  return store.dispatch((_dispatch, _getState, extra) => extra.flushStorage())
}

/** Simulates a killed process: starts a new store on what the previous one has written so far. */
export function restartTestStore({ store, services }, options = {}) {
  const storage = createFakeStorage(services.storage.valueByKey)
  store.dispatch(stopEffects())
  return createTestStore({ ...options, services: { ...options.services, storage } })
}
