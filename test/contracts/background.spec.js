import { AppRegistry, AppState, NativeModules, Platform } from 'react-native'

import { createFakeBackground } from '../../dev/fakes/device/background'
import { createFakePermissions } from '../../dev/fakes/device/permissions'
import { createBackgroundService } from '../../src/services/device/background'

// Only the native module is replaced, so that the library's own task handling runs.
jest.mock('react-native-background-actions', () => {
  require('react-native').NativeModules.RNBackgroundActions = { addListener: jest.fn(), removeListeners: jest.fn() }
  return jest.requireActual('react-native-background-actions')
})

const BEACON_OPTIONS = { needsLocation: true, needsDevice: false, title: 'Widepath', description: 'Beacon' }
const RADIO_OPTIONS = { needsLocation: false, needsDevice: true, title: 'Widepath', description: 'Radio' }
const COMBINED_OPTIONS = { ...BEACON_OPTIONS, needsDevice: true }

const nativeModule = NativeModules.RNBackgroundActions

function setUpAdapter({ statusByName = { location: 'granted' }, appState = 'active' } = {}) {
  jest.replaceProperty(Platform, 'OS', 'android')
  AppState.currentState = appState

  const taskProviders = new Map()
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provider) => taskProviders.set(name, provider))

  let description = null
  nativeModule.start = jest.fn(async ({ taskName, taskDesc }) => {
    description = taskDesc
    const runTask = taskProviders.get(taskName)()
    runTask()
  })
  nativeModule.updateNotification = async ({ taskDesc }) => {
    description = taskDesc
  }
  nativeModule.stop = async () => {
    description = null
  }

  return {
    background: createBackgroundService({ permissions: createFakePermissions(statusByName) }),
    getRunningDescription: () => description,
    refuseStart: () => nativeModule.start.mockRejectedValue(new Error('startForegroundService() not allowed'))
  }
}

function setUpFake() {
  const background = createFakeBackground()
  return {
    background,
    getRunningDescription: () => background.runningOptions?.description ?? null,
    refuseStart() {
      background.isStartRefused = true
    }
  }
}

describe.each([
  ['adapter', setUpAdapter],
  ['fake', setUpFake]
])('background %s', (_name, setUp) => {
  it('is running when start resolves', async () => {
    const { background, getRunningDescription } = setUp()

    await background.start(BEACON_OPTIONS)

    expect(getRunningDescription()).toBe('Beacon')
  })

  it('updates the description on a repeated start', async () => {
    const { background, getRunningDescription } = setUp()
    await background.start(BEACON_OPTIONS)

    await background.start({ ...BEACON_OPTIONS, description: 'Track' })

    expect(getRunningDescription()).toBe('Track')
  })

  it('is not running after stop', async () => {
    const { background, getRunningDescription } = setUp()
    await background.start(BEACON_OPTIONS)

    await background.stop()

    expect(getRunningDescription()).toBeNull()
  })

  it('rejects when the system refuses the start', async () => {
    const { background, refuseStart } = setUp()

    refuseStart()

    await expect(background.start(BEACON_OPTIONS)).rejects.toThrow()
  })
})

describe('Android foreground service', () => {
  const getStartedTypes = () => nativeModule.start.mock.calls.map(([options]) => options.foregroundServiceType)

  it('restarts to add a type', async () => {
    const { background } = setUpAdapter()

    await background.start(RADIO_OPTIONS)
    await background.start(COMBINED_OPTIONS)

    expect(getStartedTypes()).toEqual([['connectedDevice'], ['location', 'connectedDevice']])
  })

  it('does not restart to remove a type', async () => {
    const { background } = setUpAdapter()

    await background.start(COMBINED_OPTIONS)
    await background.start(RADIO_OPTIONS)

    expect(getStartedTypes()).toEqual([['location', 'connectedDevice']])
  })

  it.each([
    ['without the location permission', { statusByName: {} }],
    ['from the background without background location', { appState: 'background' }]
  ])('does not start with the location type %s', async (_situation, options) => {
    const { background } = setUpAdapter(options)

    await expect(background.start(BEACON_OPTIONS)).rejects.toMatchObject({ code: 'permissionDenied' })
    expect(getStartedTypes()).toEqual([])
  })

  it('does not start without a type', async () => {
    const { background } = setUpAdapter()

    await expect(background.start({ ...RADIO_OPTIONS, needsDevice: false })).rejects.toThrow(RangeError)
  })

  it('rejects when the task has not run after 10 s', async () => {
    const { background } = setUpAdapter()
    nativeModule.start.mockResolvedValue()

    const startError = background.start(RADIO_OPTIONS).catch(error => error)
    await jest.advanceTimersByTimeAsync(10_000)

    expect(await startError).toMatchObject({ code: 'unavailable' })
  })
})
