import { format } from 'node:util'

import '@shopify/flash-list/jestSetup'

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)

// react-native-modal uses InteractionManager, which React Native has deprecated.
const LIBRARY_WARNING_PATTERN = /^InteractionManager has been deprecated/

let consoleMessages

function recordConsoleMessage(...values) {
  const message = format(...values)
  if (!LIBRARY_WARNING_PATTERN.test(message)) consoleMessages.push(message)
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') })
  consoleMessages = []
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage)
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage)
})

afterEach(() => {
  if (consoleMessages.length > 0) throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`)
})
