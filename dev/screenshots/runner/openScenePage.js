import { createGestures } from './createGestures.js'
import { collectConsoleErrors } from '../../preview/browser/collectConsoleErrors.js'
import { PHONE_CONTEXT_OPTIONS } from '../../preview/browser/phoneContextOptions.js'

export const PIXEL_RATIO = 2
const PAGE_LOAD_TIMEOUT_MS = 120_000

/** Opens the page that shows every scene in turn. A reload reuses the compiled bundle, which a new page would not. */
export async function openScenePage(browser, serverUrl) {
  const page = await browser.newPage({ ...PHONE_CONTEXT_OPTIONS, baseURL: serverUrl, deviceScaleFactor: PIXEL_RATIO })
  const drainConsoleErrors = collectConsoleErrors(page)
  const gestures = createGestures(page)
  page.setDefaultNavigationTimeout(PAGE_LOAD_TIMEOUT_MS)
  await page.exposeFunction('performGesture', (name, gestureArguments) => gestures[name](...gestureArguments))

  // Scene modules import the app, so only the page can load them.
  async function listScenes(areas) {
    await page.goto('/phone')
    const [loadError] = await page.pageErrors()
    if (loadError) throw new Error(`The app failed to load: ${loadError.stack}`)
    return page.evaluate(areaNames => window.listScenes(areaNames), areas)
  }

  /** Writes the scene's screenshot to `filePath`, also when the scene fails, and returns its error messages. */
  async function captureScene({ scene, theme, language, size, fontScale, filePath }) {
    await page.setViewportSize(scene.size ?? size)
    await page.emulateMedia({ colorScheme: theme })
    await page.goto('/phone')

    const errorMessages = []
    await page
      .evaluate(parameters => window.runScene(parameters), { ...scene, language, fontScale })
      .catch(error => errorMessages.push(error.message))
    await page.screenshot({ path: filePath })
    return [...errorMessages, ...(await drainConsoleErrors())]
  }

  return { listScenes, captureScene }
}
