import { HybridAutoPlay } from '@iternio/react-native-auto-play'
import { AppState, Platform } from 'react-native'

import { createFakeStatusSource } from '../../dev/fakes/device/statusSource'
import { createAppStateService } from '../../src/services/device/appState'

jest.mock('@iternio/react-native-auto-play', () => ({
  AutoPlayModules: { App: 'main' },
  HybridAutoPlay: { addListenerRenderState: jest.fn() }
}))

function setUpIosAdapter() {
  jest.replaceProperty(Platform, 'OS', 'ios')
  const phoneScene = createFakeStatusSource('didAppear')
  HybridAutoPlay.addListenerRenderState.mockImplementation((_moduleName, listener) => phoneScene.subscribe(listener))

  const setIsForeground = isForeground => phoneScene.setValue(isForeground ? 'didAppear' : 'didDisappear')
  return { appState: createAppStateService(), setIsForeground, phoneScene }
}

function setUpAndroidAdapter() {
  jest.replaceProperty(Platform, 'OS', 'android')
  const listeners = new Set()
  AppState.currentState = 'active'
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  })

  const setIsForeground = isForeground =>
    listeners.forEach(listener => listener(isForeground ? 'active' : 'background'))
  return { appState: createAppStateService(), setIsForeground }
}

function setUpFake() {
  const appState = createFakeStatusSource(true)
  return { appState, setIsForeground: appState.setValue }
}

const onChange = jest.fn()

afterEach(() => onChange.mockClear())

describe.each([
  ['iOS adapter', setUpIosAdapter],
  ['Android adapter', setUpAndroidAdapter],
  ['fake', setUpFake]
])('appState %s', (_name, setUp) => {
  it('reports the current state on subscription', () => {
    setUp().appState.subscribe(onChange)

    expect(onChange).toHaveBeenLastCalledWith(true)
  })

  it('reports each change once', () => {
    const { appState, setIsForeground } = setUp()
    appState.subscribe(onChange)
    onChange.mockClear()

    setIsForeground(false)
    setIsForeground(false)
    setIsForeground(true)

    expect(onChange.mock.calls).toEqual([[false], [true]])
  })

  it('reports nothing after unsubscribing', () => {
    const { appState, setIsForeground } = setUp()
    const unsubscribe = appState.subscribe(onChange)

    unsubscribe()
    setIsForeground(false)

    expect(onChange).toHaveBeenLastCalledWith(true)
  })
})

describe('iOS scenes', () => {
  it('stays in the foreground behind a system prompt', () => {
    const { appState, phoneScene } = setUpIosAdapter()
    appState.subscribe(onChange)

    phoneScene.setValue('willDisappear')

    expect(onChange).toHaveBeenLastCalledWith(true)
  })

  it('reports the background after a launch without a phone scene', () => {
    const { appState } = setUpIosAdapter()
    HybridAutoPlay.addListenerRenderState.mockImplementation(() => jest.fn())

    appState.subscribe(onChange)

    expect(onChange.mock.calls).toEqual([[false]])
  })
})
