import { DeviceEventEmitter, Platform } from 'react-native'

import { createFakeStatusSource } from '../../dev/fakes/device/statusSource'
import { createNetworkService } from '../../src/services/device/network'

const mockGetNativeState = jest.fn()

// Only the native module is replaced, so that the library's own reachability logic runs.
jest.mock('@react-native-community/netinfo', () => {
  require('react-native').NativeModules.RNCNetInfo = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    configure: jest.fn(),
    getCurrentState: async () => mockGetNativeState()
  }
  return jest.requireActual('@react-native-community/netinfo')
})

const NATIVE_STATE_BUILDERS = {
  android: isConnected => ({ type: 'wifi', isConnected, isInternetReachable: isConnected }),
  ios: isConnected => ({ type: 'wifi', isConnected })
}

const emitNativeState = state => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state)

function setUpAdapter(platform) {
  jest.replaceProperty(Platform, 'OS', platform)
  const buildNativeState = NATIVE_STATE_BUILDERS[platform]
  mockGetNativeState.mockReturnValue(buildNativeState(true))
  return {
    network: createNetworkService(),
    setIsConnected: isConnected => emitNativeState(buildNativeState(isConnected))
  }
}

function setUpFake() {
  const network = createFakeStatusSource(true)
  return { network, setIsConnected: network.setValue }
}

async function recordValues(network) {
  const values = []
  const unsubscribe = network.subscribe(isConnected => values.push(isConnected))
  await jest.advanceTimersByTimeAsync(0)
  return { values, unsubscribe }
}

beforeEach(() => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 })
})

describe.each([
  ['iOS adapter', () => setUpAdapter('ios')],
  ['Android adapter', () => setUpAdapter('android')],
  ['fake', setUpFake]
])('network %s', (_name, setUp) => {
  it('reports the current state after subscription', async () => {
    const { values } = await recordValues(setUp().network)

    expect(values).toEqual([true])
  })

  it('reports each change once', async () => {
    const { network, setIsConnected } = setUp()
    const { values } = await recordValues(network)

    setIsConnected(false)
    setIsConnected(false)
    setIsConnected(true)

    expect(values).toEqual([true, false, true])
  })

  it('reports nothing after unsubscribing', async () => {
    const { network, setIsConnected } = setUp()
    const { values, unsubscribe } = await recordValues(network)

    unsubscribe()
    setIsConnected(false)

    expect(values).toEqual([true])
  })
})

it('reports a Wi-Fi network without internet access as disconnected on Android', async () => {
  const { values } = await recordValues(setUpAdapter('android').network)

  emitNativeState({ type: 'wifi', isConnected: true, isInternetReachable: false })

  expect(values).toEqual([true, false])
})

it('requests no reachability URL on iOS', async () => {
  await recordValues(setUpAdapter('ios').network)

  await jest.advanceTimersByTimeAsync(120_000)

  expect(fetch).not.toHaveBeenCalled()
})
