const POLL_OPTIONS = { polling: 100 }

/** Reads and operates the visible map of a Playwright page. `properties` selects a feature: `{ id: 'QK6TRV-9' }`. */
export function createMapDriver(page) {
  async function waitForFeature(properties) {
    const featureHandle = await page
      .waitForFunction(
        expectedProperties => window.mapInspector.findRenderedFeature(expectedProperties),
        properties,
        POLL_OPTIONS
      )
      .catch(error => {
        throw new Error(`The map drew no feature with the properties ${JSON.stringify(properties)}`, { cause: error })
      })
    return featureHandle.jsonValue()
  }

  async function tapFeature(properties) {
    const { pagePoint } = await waitForFeature(properties)
    await page.touchscreen.tap(pagePoint.x, pagePoint.y)
  }

  async function getCamera() {
    const cameraHandle = await page.waitForFunction(() => window.mapInspector.getCamera(), null, POLL_OPTIONS)
    return cameraHandle.jsonValue()
  }

  async function moveCamera(changes) {
    await page.evaluate(camera => window.mapInspector.moveCamera(camera), { ...(await getCamera()), ...changes })
  }

  const getFeatures = () => page.evaluate(() => window.mapInspector.getRenderedFeatures())

  return { getFeatures, waitForFeature, tapFeature, getCamera, moveCamera }
}
