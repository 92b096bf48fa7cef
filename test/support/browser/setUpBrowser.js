import { chromium } from 'playwright-core'

import tearDownBrowser from './tearDownBrowser.js'
import { LOOPBACK_HOST } from '../../../dev/loopback.js'
import { getChromiumOptions } from '../../../dev/preview/browser/chromiumOptions.js'
import { startPreviewServer } from '../../../dev/preview/server/startPreviewServer.js'
import { createWorld } from '../../../dev/simulator/world/index.js'
import { startTestBackend } from '../backend/setUpBackend.js'

async function startComponents(components) {
  const browserServer = await chromium.launchServer({ ...getChromiumOptions(), host: LOOPBACK_HOST })
  components.push({ stop: () => browserServer.close() })

  // The simulated stations do not transmit, so only a test's own packets change the map.
  const backend = await startTestBackend({ history: createWorld({ startedAt: Date.now() }).getHistory() })
  components.push(backend)

  const previewServer = await startPreviewServer({ backendSettings: backend.settings, isRebuiltOnReload: false })
  components.push(previewServer)

  return { browserEndpoint: browserServer.wsEndpoint(), previewUrl: previewServer.url }
}

/** Starts the browser, the backend and the preview that all acceptance tests of a run share. */
export default async function setUpBrowser() {
  globalThis.acceptanceComponents = []
  try {
    process.env.WIDEPATH_BROWSER_SETTINGS = JSON.stringify(await startComponents(globalThis.acceptanceComponents))
  } catch (error) {
    await tearDownBrowser()
    throw error
  }
}
