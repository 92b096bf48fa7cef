import { mockNativeModules } from './mockNativeModules'
import { mockHermesGlobals, mockNetwork } from './mockPhoneRuntime'

const MAP_LAYOUT = { x: 0, y: 0, width: 390, height: 780 }

// With an empty cache, the first test transpiles the whole app and the Firebase SDK.
jest.setTimeout(600_000)

let network

beforeEach(() => {
  // An entry file starts the app as a side effect of its import.
  jest.resetModules()
  mockHermesGlobals()
  network = mockNetwork()
})

// The test files of a worker share node:net.
afterEach(() => network.connectSocket.mockRestore())

/** Evaluates the entry file `entryPath`, which is relative to the project. The options go to mockNativeModules. */
export function loadEntry(entryPath, options) {
  const nativeModules = mockNativeModules(options)
  const registerComponent = jest.spyOn(require('react-native').AppRegistry, 'registerComponent')
  const startApp = jest.spyOn(require('../../../src/startApp'), 'startApp')
  require(`../../../${entryPath}`)

  const [componentName, getComponent] = registerComponent.mock.lastCall
  const [services] = startApp.mock.lastCall
  return { componentName, App: getComponent(), services, nativeModules, ...network }
}

/** Loads an entry file, renders its component, skips the onboarding and lays out the map. Adds `screen` to the result. */
export async function launchToMap(entryPath, options) {
  const entry = loadEntry(entryPath, options)
  const { createElement } = require('react')
  const { act, fireEvent, render } = require('@testing-library/react-native/pure')
  const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(100))

  const screen = render(createElement(entry.App))
  await flushUpdates()
  fireEvent.press(screen.getByRole('button', { name: 'Skip' }))
  await flushUpdates()

  // MapView mounts its native view once its container has a layout.
  const [mapContainer] = screen.UNSAFE_getByType(require('@rnmapbox/maps').MapView).children
  fireEvent(mapContainer, 'layout', { nativeEvent: { layout: MAP_LAYOUT } })
  await flushUpdates()

  return { ...entry, screen }
}
