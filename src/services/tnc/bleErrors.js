import { createCodedError } from '@widepath/domain'
import { BleAndroidErrorCode, BleATTErrorCode, BleErrorCode, State } from 'react-native-ble-plx'

// CBError.peerRemovedPairingInformation, which BleIOSErrorCode does not list.
const IOS_PAIRING_REMOVED_CODE = 14

const PAIRING_ATT_CODES = [
  BleATTErrorCode.InsufficientAuthentication,
  BleATTErrorCode.InsufficientAuthorization,
  BleATTErrorCode.InsufficientEncryption
]

const CODE_BY_BLE_ERROR_CODE = {
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
  [BleErrorCode.BluetoothUnsupported]: 'bluetoothUnsupported',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
  // An unpaired BTECH UV-PRO accepts the connection and refuses the first write.
  [BleErrorCode.CharacteristicWriteFailed]: 'pairingRequired'
}

const CODE_BY_ADAPTER_STATE = {
  [State.PoweredOff]: 'bluetoothOff',
  [State.Unauthorized]: 'permissionDenied',
  [State.Unsupported]: 'bluetoothUnsupported'
}

function isPairingError({ errorCode, attErrorCode, androidErrorCode, iosErrorCode }) {
  if (iosErrorCode === IOS_PAIRING_REMOVED_CODE) return true
  // Android puts the reason for a disconnect in attErrorCode, where 8 is a link timeout and not the ATT error.
  if (errorCode === BleErrorCode.DeviceDisconnected) return false
  return PAIRING_ATT_CODES.includes(attErrorCode) || androidErrorCode === BleAndroidErrorCode.AuthFail
}

/** Converts a BleError to an adapter error, with `defaultCode` unless the cause is more specific. */
export function convertBleError(bleError, defaultCode) {
  const code = isPairingError(bleError) ? 'pairingRequired' : CODE_BY_BLE_ERROR_CODE[bleError.errorCode]
  return createCodedError(code ?? defaultCode, bleError.message)
}

/** Returns the error for an adapter state that rules Bluetooth out, or null. */
export function getAdapterStateError(state) {
  const code = CODE_BY_ADAPTER_STATE[state]
  return code ? createCodedError(code, `The Bluetooth adapter state is ${state}`) : null
}
