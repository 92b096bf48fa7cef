import { chromium } from 'playwright-core'

import { collectConsoleErrors } from '../../../dev/preview/browser/collectConsoleErrors.js'
import { PHONE_CONTEXT_OPTIONS } from '../../../dev/preview/browser/phoneContextOptions.js'
import { PHONE_STATE_KEY } from '../../../dev/preview/phone/createPhoneState.js'
import { WAIT_TIMEOUT_MS } from '../waitUntil.js'

// Chromium and Firestore log every failed request, and tests disconnect the network on purpose.
const NETWORK_ERROR_PATTERN =
  /^Failed to load resource|^WebSocket connection|@firebase\/firestore.*(transport errored|Could not reach|RPC)/s

const openPages = []
let browser = null

function buildStorageState(origin, phoneState) {
  return { origins: [{ origin, localStorage: [{ name: PHONE_STATE_KEY, value: JSON.stringify(phoneState) }] }] }
}

/** Opens a blank page in a new browser context, whose simulated phone starts in `phoneState`. */
export async function openPhonePage(phoneState) {
  const { browserEndpoint, previewUrl } = JSON.parse(process.env.WIDEPATH_BROWSER_SETTINGS)
  browser ??= await chromium.connect(browserEndpoint)
  const page = await browser.newPage({
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: previewUrl,
    storageState: buildStorageState(previewUrl, phoneState)
  })
  page.setDefaultTimeout(WAIT_TIMEOUT_MS)
  openPages.push({ page, drainConsoleErrors: collectConsoleErrors(page) })
  return page
}

/** Saves the last screen of the test under build/acceptance, and throws if the app logged an error or a warning. */
export async function closePhonePages(testName) {
  const errorTexts = []
  for (const { page, drainConsoleErrors } of openPages.splice(0)) {
    await page.screenshot({ path: `build/acceptance/${testName.replace(/\W+/g, '-')}.png` })
    errorTexts.push(...(await drainConsoleErrors()).filter(text => !NETWORK_ERROR_PATTERN.test(text)))
    await page.close()
  }
  if (errorTexts.length > 0) throw new Error(`The app logged errors:\n${errorTexts.join('\n')}`)
}

export async function closeBrowser() {
  await browser?.close()
}
