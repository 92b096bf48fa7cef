import { openPhonePage } from './phonePages.js'
import { ACTIVE_SCREEN_SELECTOR } from '../../../dev/preview/browser/activeScreenSelector.js'
import { createMapDriver } from '../../../dev/preview/browser/createMapDriver.js'

const PHONE_CONTROL_NAMES = ['setConnected', 'setForeground', 'setPermission', 'setPosition', 'startDrive']

async function loadApp(page) {
  await page.goto('/phone')
  await page.waitForFunction(() => window.widepath !== undefined)
}

function createPhoneDriver(page) {
  function callControl(name, parameters) {
    return page.evaluate(call => window.widepath.phone[call.name](...call.parameters), { name, parameters })
  }
  return Object.fromEntries(PHONE_CONTROL_NAMES.map(name => [name, (...parameters) => callControl(name, parameters)]))
}

// Runs in the page.
function applyInitialState({ settings, profile }) {
  const { store, actions } = window.widepath
  store.dispatch(actions.updateSettings({ hasCompletedOnboarding: true, ...settings }))
  if (profile) store.dispatch(actions.updateProfile(profile))
}

// Runs in the page.
function dispatchRouteRequest(route) {
  const { store, actions } = window.widepath
  store.dispatch(actions.requestRoute(route))
}

/**
 * Starts a fresh install of the app on the test backend, past onboarding unless `settings` says otherwise.
 * `phoneState` has any of `permissions`, `position`, `isConnected` and `device`.
 */
export async function launchApp({ settings, profile, ...phoneState } = {}) {
  const page = await openPhonePage(phoneState)
  await loadApp(page)
  await page.evaluate(applyInitialState, { settings, profile })

  const restrictToActiveScreen = locator => locator.and(page.locator(ACTIVE_SCREEN_SELECTOR))
  return {
    page,
    map: createMapDriver(page),
    phone: createPhoneDriver(page),
    getByRole: (role, options) => page.getByRole(role, { exact: true, ...options }),
    getByLabel: label => restrictToActiveScreen(page.getByLabel(label, { exact: true })),
    getByText: text => restrictToActiveScreen(page.getByText(text, { exact: true })),

    /** Opens the screen `{ name, params }` without navigating to it through the UI. */
    openRoute: route => page.evaluate(dispatchRouteRequest, route),

    /** A user ends an app from the task switcher, so it is in the background by then. */
    async restart() {
      await page.evaluate(() => window.widepath.phone.setForeground(false))
      await loadApp(page)
    }
  }
}
