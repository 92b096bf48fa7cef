import { createGestures } from './createGestures.js'
import { collectConsoleErrors } from '../../preview/browser/collectConsoleErrors.js'

async function runScene(page, parameters) {
  const gestures = createGestures(page)
  await page.exposeFunction('performGesture', (name, gestureArguments) => gestures[name](...gestureArguments))
  await page.goto('/phone')
  await page.evaluate(sceneParameters => window.runScene(sceneParameters), parameters)
}

/** Writes the scene's screenshot to `filePath`, also when the scene fails, and returns its error messages. */
export async function captureScene(browserContext, { scene, theme, language, size, fontScale, filePath }) {
  const page = await browserContext.newPage()
  const getConsoleErrors = collectConsoleErrors(page)
  await page.setViewportSize(scene.size ?? size)
  await page.emulateMedia({ colorScheme: theme })

  const errorMessages = []
  await runScene(page, { ...scene, language, fontScale }).catch(error => errorMessages.push(error.message))
  await page.screenshot({ path: filePath })
  errorMessages.push(...(await getConsoleErrors()))
  await page.close()
  return errorMessages
}
