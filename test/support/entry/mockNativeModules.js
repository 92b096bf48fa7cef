const PLATFORM_MODULE_PATHS = [
  'react-native/Libraries/Utilities/BackHandler',
  'react-native/Libraries/Utilities/Platform'
]

const EVENT_EMITTER = { addListener() {}, removeListeners() {} }
const NETWORK_STATE = { type: 'wifi', isConnected: true, isInternetReachable: true, details: {} }

function createHybridObject() {
  const removeListener = () => {}
  return {
    addListener: () => removeListener,
    addListenerRenderState(_moduleName, listener) {
      listener('didAppear')
      return removeListener
    }
  }
}

function createNativeModules({ buildSettings, scriptUrl }) {
  return {
    BlePlx: EVENT_EMITTER,
    NotifeeApiModule: { ...EVENT_EMITTER, getInitialNotification: async () => null },
    RNAsyncStorage: {
      getKeys: async () => [],
      getValues: async () => [],
      setValues: async () => {},
      removeValues: async () => {}
    },
    RNBackgroundActions: { ...EVENT_EMITTER, stop: async () => {} },
    RNCClipboard: EVENT_EMITTER,
    RNCConfigModule: { getConfig: () => ({ config: buildSettings }) },
    RNCNetInfo: { ...EVENT_EMITTER, configure() {}, getCurrentState: async () => NETWORK_STATE },
    RNDeviceInfo: { ...EVENT_EMITTER, appVersion: '1.0.0', model: 'Test phone', systemVersion: '18' },
    RNFSManager: { ...EVENT_EMITTER, RNFSCachesDirectoryPath: '/cache' },
    RNFusedLocation: EVENT_EMITTER,
    RNLocalize: { getLocales: () => [{ languageTag: 'en-US' }], usesMetricSystem: () => true },
    RNPermissions: {
      getConstants: () => ({ available: [] }),
      check: async () => 'denied',
      checkMultiple: async names => Object.fromEntries(names.map(name => [name, 'denied'])),
      checkNotifications: async () => ({ status: 'denied', settings: {} })
    },
    RNShare: { getConstants: () => ({}) },
    SourceCode: { getConstants: () => ({ scriptURL: scriptUrl }) },
    TcpSockets: EVENT_EMITTER,
    WidepathBilling: { ...EVENT_EMITTER, getPurchases: async () => [] }
  }
}

// By default the Jest preset resolves the iOS variant of each module.
function selectPlatformModules(platform) {
  for (const modulePath of PLATFORM_MODULE_PATHS) {
    jest.doMock(modulePath, () => jest.requireActual(`${modulePath}.${platform}`))
  }
}

function mockMapboxModules(nativeModules) {
  require('@rnmapbox/maps/setup-jest')
  // Both native modules export these constants, but the library's mock omits them.
  Object.assign(nativeModules.RNMBXModule.EventTypes, {
    CameraChanged: 'CameraChanged',
    MapLoadingError: 'MapLoadingError'
  })
}

/**
 * Mocks the native side of each library as on a fresh install that is online and in the foreground, and returns
 * NativeModules. The libraries' JavaScript runs unchanged. `buildSettings` are the values of the .env file.
 */
export function mockNativeModules({ platform, buildSettings, scriptUrl = null }) {
  selectPlatformModules(platform)
  jest.doMock('react-native-nitro-modules', () => ({ NitroModules: { createHybridObject } }))

  const { AppState, NativeModules } = require('react-native')
  AppState.currentState = 'active'
  Object.assign(NativeModules, createNativeModules({ buildSettings, scriptUrl }))
  mockMapboxModules(NativeModules)
  return NativeModules
}
