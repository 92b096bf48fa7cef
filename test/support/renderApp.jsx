import { act, render, userEvent } from '@testing-library/react-native'

import { createTestMap } from './createTestMap'
import { createTestStore } from './createTestStore'
import { App } from '../../src/App'
import { requestRoute } from '../../src/store/runtime'
import { updateSettings } from '../../src/store/settings'

/** Advances the fake clock and renders the resulting updates. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/**
 * Renders the whole app after onboarding, on the tab named `tab` or the stack `route` (`{ name, params }`).
 * `arrange({ store, services })` runs before the first render; the remaining options go to createTestStore.
 */
export async function renderApp({ tab, route, settings, arrange, ...storeOptions } = {}) {
  const { store, services } = await createTestStore({
    ...storeOptions,
    services: { map: createTestMap(), ...storeOptions.services }
  })
  store.dispatch(updateSettings({ hasCompletedOnboarding: true, ...settings }))
  await arrange?.({ store, services })
  if (tab) store.dispatch(requestRoute({ name: 'Tabs', params: { screen: tab } }))
  if (route) store.dispatch(requestRoute(route))

  render(<App store={store} services={services} />)
  await advanceTime(0)
  return { store, services, user: userEvent.setup() }
}
