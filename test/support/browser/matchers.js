import { waitUntil } from '../waitUntil.js'

/** Returns an asynchronous Jest matcher that waits until `isMatching(locator)` is true, or false after `.not`. */
function createLocatorMatcher(stateName, isMatching) {
  return async function matchLocator(locator) {
    const expectedResult = !this.isNot
    try {
      await waitUntil(async () => (await isMatching(locator)) === expectedResult)
      return { pass: expectedResult }
    } catch (error) {
      const negation = this.isNot ? 'not ' : ''
      return {
        pass: !expectedResult,
        message: () => `Expected ${locator} ${negation}to be ${stateName}\n${error.message}`
      }
    }
  }
}

export const locatorMatchers = {
  toBeVisible: createLocatorMatcher('visible', async locator => (await locator.filter({ visible: true }).count()) > 0),
  toBeDisabled: createLocatorMatcher('disabled', locator => locator.isDisabled())
}
