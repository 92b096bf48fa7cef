import { DeviceEventEmitter, NativeModules, Platform } from 'react-native'

import { createFakeLocation } from '../../dev/fakes/device/location'
import { createLocationService } from '../../src/services/device/location'

// Only the native module is replaced, so that the library's own watch bookkeeping runs.
jest.mock('react-native-geolocation-service', () => {
  require('react-native').NativeModules.RNFusedLocation = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    startObserving: jest.fn(),
    stopObserving: jest.fn()
  }
  return jest.requireActual('react-native-geolocation-service')
})

const NATIVE_ERROR_CODES = { permissionDenied: 1, unavailable: 2 }
const POSITION = { lat: 48.5, lon: 11.25 }

const { startObserving, stopObserving } = NativeModules.RNFusedLocation

const nativeDriver = {
  emitFix({ lat, lon }) {
    const coords = { latitude: lat, longitude: lon, accuracy: 5, altitude: 0, speed: -1, heading: -1 }
    DeviceEventEmitter.emit('geolocationDidChange', { coords, timestamp: Date.now() })
  },
  emitError: code => DeviceEventEmitter.emit('geolocationError', { code: NATIVE_ERROR_CODES[code], message: code })
}

function setUpAdapter(platform = 'ios') {
  jest.replaceProperty(Platform, 'OS', platform)
  return { location: createLocationService(), driver: nativeDriver }
}

function setUpFake() {
  const location = createFakeLocation()
  return { location, driver: location }
}

const unsubscribeFunctions = []

function startWatch(location) {
  const watcher = { onFix: jest.fn(), onError: jest.fn() }
  const unsubscribe = location.watchPosition(watcher)
  unsubscribeFunctions.push(unsubscribe)
  return { ...watcher, unsubscribe }
}

afterEach(() => {
  unsubscribeFunctions.splice(0).forEach(unsubscribe => unsubscribe())
  jest.clearAllMocks()
})

describe.each([
  ['adapter', setUpAdapter],
  ['fake', setUpFake]
])('location %s', (_name, setUp) => {
  it('reports a fix with null for unknown values', () => {
    jest.setSystemTime(1_000_000)
    const { location, driver } = setUp()
    const { onFix } = startWatch(location)

    driver.emitFix(POSITION)

    expect(onFix).toHaveBeenCalledWith({
      lat: 48.5,
      lon: 11.25,
      altitudeM: null,
      speedKmh: null,
      courseDeg: null,
      accuracyM: 5,
      fixedAt: 1_000_000
    })
  })

  it.each(['permissionDenied', 'unavailable'])('reports the error code %s', code => {
    const { location, driver } = setUp()
    const { onError } = startWatch(location)

    driver.emitError(code)

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code }))
  })

  it('continues after an error', () => {
    const { location, driver } = setUp()
    const { onFix } = startWatch(location)

    driver.emitError('unavailable')
    driver.emitFix(POSITION)

    expect(onFix).toHaveBeenCalledTimes(1)
  })

  it('stops only the watcher that unsubscribes', () => {
    const { location, driver } = setUp()
    const firstWatch = startWatch(location)
    const secondWatch = startWatch(location)

    firstWatch.unsubscribe()
    driver.emitFix(POSITION)

    expect(firstWatch.onFix).not.toHaveBeenCalled()
    expect(secondWatch.onFix).toHaveBeenCalledTimes(1)
  })
})

describe('native watch', () => {
  it('requests satellite fixes without a distance filter', () => {
    startWatch(setUpAdapter().location)

    expect(startObserving).toHaveBeenCalledWith(
      expect.objectContaining({ enableHighAccuracy: true, distanceFilter: 0 })
    )
  })

  it('stops with the last watcher', () => {
    startWatch(setUpAdapter().location).unsubscribe()

    expect(stopObserving).toHaveBeenCalledTimes(1)
  })

  it('restarts 5 s after an error on Android', () => {
    startWatch(setUpAdapter('android').location)

    nativeDriver.emitError('unavailable')
    jest.advanceTimersByTime(5000)

    expect(startObserving).toHaveBeenCalledTimes(2)
  })

  it('does not restart after the last watcher has unsubscribed', () => {
    const { unsubscribe } = startWatch(setUpAdapter('android').location)
    nativeDriver.emitError('unavailable')

    unsubscribe()
    jest.advanceTimersByTime(5000)

    expect(startObserving).toHaveBeenCalledTimes(1)
  })

  it('keeps running after an error on iOS', () => {
    startWatch(setUpAdapter('ios').location)

    nativeDriver.emitError('unavailable')
    jest.advanceTimersByTime(5000)

    expect(stopObserving).not.toHaveBeenCalled()
  })
})
