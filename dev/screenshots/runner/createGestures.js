import { ACTIVE_SCREEN_SELECTOR } from '../../preview/browser/activeScreenSelector.js'
import { createMapDriver } from '../../preview/browser/createMapDriver.js'

const LONG_PRESS_DURATION_MS = 1000

/** Returns the input that a scene can request. `name` is an element's accessibility label, placeholder or text. */
export function createGestures(page) {
  // Dialogs and menus come last in the document.
  function findElement(name, selector = '*') {
    return page
      .getByLabel(name, { exact: true })
      .or(page.getByPlaceholder(name, { exact: true }))
      .or(page.getByText(name, { exact: true }))
      .and(page.locator(selector + ACTIVE_SCREEN_SELECTOR))
      .last()
  }

  const { tapFeature, moveCamera } = createMapDriver(page)

  return {
    tap: name => findElement(name).tap({ force: true }),
    longPress: name => findElement(name).click({ force: true, delay: LONG_PRESS_DURATION_MS }),
    typeText: (name, text) => findElement(name, ':is(input, textarea)').fill(text),
    scrollTo: name => findElement(name).evaluate(element => element.scrollIntoView({ block: 'start' })),
    waitForText: name => findElement(name).waitFor(),
    tapFeature,
    moveCamera
  }
}
