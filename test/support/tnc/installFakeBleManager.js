import { BleErrorCode, BleManager, State } from 'react-native-ble-plx'

import { BLE_TNC_CONFIG } from '../../../dev/fakes/connectFakeTnc'

const BLE_KISS_SERVICE = {
  uuid: '00000001-ba2a-46c9-ae49-01b0961f68bb',
  characteristics: [{ isWritableWithResponse: true }, { isNotifiable: true }]
}

const DEFAULT_MTU = 23
const ATT_HEADER_BYTES = 3

export function createBleError(errorCode, codes) {
  const nativeCodes = { attErrorCode: null, iosErrorCode: null, androidErrorCode: null, ...codes }
  return Object.assign(new Error(`BleError ${errorCode}`), { errorCode, ...nativeCodes })
}

function addListener(listeners, listener) {
  listeners.add(listener)
  return { remove: () => listeners.delete(listener) }
}

/**
 * Makes the mocked BleManager constructor return a manager with one peripheral in range, and returns the object that
 * drives and inspects it. `mtu` is the peripheral's response to an MTU request.
 */
export function installFakeBleManager({ mtu = DEFAULT_MTU, service = BLE_KISS_SERVICE, state = State.PoweredOn } = {}) {
  const stateListeners = new Set()
  const disconnectListeners = new Set()
  const monitorListeners = new Set()
  let currentState = state

  async function writeValue(isSupported, base64Value) {
    await peripheral.beforeWrite()
    if (!peripheral.isConnected) throw createBleError(BleErrorCode.DeviceDisconnected)
    if (!isSupported) throw createBleError(BleErrorCode.CharacteristicWriteFailed)
    peripheral.writtenChunks.push(Buffer.from(base64Value, 'base64'))
  }

  const createCharacteristic = properties => ({
    ...properties,
    writeWithResponse: value => writeValue(properties.isWritableWithResponse, value),
    writeWithoutResponse: value => writeValue(properties.isWritableWithoutResponse, value),
    monitor: listener => addListener(properties.isNotifiable ? monitorListeners : new Set(), listener)
  })

  const device = {
    id: BLE_TNC_CONFIG.bleDeviceId,
    name: BLE_TNC_CONFIG.name,
    localName: null,
    rssi: null,
    mtu: DEFAULT_MTU,
    serviceUUIDs: null,
    discoverAllServicesAndCharacteristics: async () => ({ ...device, serviceUUIDs: [service.uuid] }),
    characteristicsForService: async () => service.characteristics.map(createCharacteristic),
    requestMTU: jest.fn(async () => ({ ...device, mtu }))
  }

  const manager = {
    onStateChange(listener, emitCurrentState) {
      if (emitCurrentState) Promise.resolve().then(() => stateListeners.has(listener) && listener(currentState))
      return addListener(stateListeners, listener)
    },
    onDeviceDisconnected: (_deviceId, listener) => addListener(disconnectListeners, listener),
    connectToDevice: jest.fn(async () => {
      if (currentState !== State.PoweredOn) throw createBleError(BleErrorCode.BluetoothInUnknownState)
      await peripheral.beforeConnect()
      peripheral.isConnected = true
      return device
    }),
    async cancelDeviceConnection() {
      if (!peripheral.isConnected) throw createBleError(BleErrorCode.DeviceNotConnected)
      peripheral.disconnect()
    },
    startDeviceScan: jest.fn(async (serviceUuids, _options, listener) => {
      if (serviceUuids.includes(service.uuid)) listener(null, { ...device, rssi: -52 })
    }),
    stopDeviceScan: jest.fn(async () => {}),
    connectedDevices: async () => (peripheral.isConnected ? [device] : [])
  }

  const peripheral = {
    manager,
    device,
    isConnected: false,
    writtenChunks: [],
    /** Awaited before each connection and each write, so that a test can delay or fail it. */
    beforeConnect: jest.fn(),
    beforeWrite: jest.fn(),
    notify(bytes) {
      const chunkSize = mtu - ATT_HEADER_BYTES
      for (let offset = 0; offset < bytes.length; offset += chunkSize) {
        const value = Buffer.from(bytes.slice(offset, offset + chunkSize)).toString('base64')
        monitorListeners.forEach(listener => listener(null, { value }))
      }
    },
    failNotifications(bleError) {
      monitorListeners.forEach(listener => listener(bleError, null))
    },
    disconnect() {
      peripheral.isConnected = false
      disconnectListeners.forEach(listener => listener(null, device))
    },
    setAdapterState(newState) {
      currentState = newState
      stateListeners.forEach(listener => listener(newState))
    }
  }

  BleManager.mockReset().mockImplementation(() => manager)
  return peripheral
}
