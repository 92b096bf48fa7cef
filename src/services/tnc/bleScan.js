import { ScanMode } from 'react-native-ble-plx'

import { convertBleError } from './bleErrors'
import { KISS_SERVICE_UUIDS } from './bleProfiles'
import { watchAdapterState } from './watchAdapterState'

// Without allowDuplicates, iOS reports a device once and its signal strength never updates.
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency }
// Core Bluetooth reports this value when it could not measure the signal.
const UNAVAILABLE_RSSI = 127

/**
 * Calls `onDevice({ id, name, rssi })` for each advertisement of a KISS device. `name` can be null, and `rssi` is
 * null for a device that is connected to the phone already. Returns the function that stops the scan.
 */
export function scanForDevices(manager, { onDevice, onError }) {
  let isStopped = false

  function reportDevice({ id, localName, name, rssi }) {
    if (!isStopped && rssi !== UNAVAILABLE_RSSI) onDevice({ id, name: localName || name || null, rssi })
  }

  function reportError(bleError) {
    if (!isStopped) onError(convertBleError(bleError, 'scanFailed'))
  }

  function startScan() {
    const handleResult = (error, device) => (error ? reportError(error) : reportDevice(device))
    manager.startDeviceScan(KISS_SERVICE_UUIDS, SCAN_OPTIONS, handleResult).catch(reportError)
    // A radio that its maker's app keeps connected does not advertise.
    manager.connectedDevices(KISS_SERVICE_UUIDS).then(devices => devices.forEach(reportDevice), reportError)
  }

  const stateSubscription = watchAdapterState(manager, { onReady: startScan, onError })

  return () => {
    isStopped = true
    stateSubscription.remove()
    manager.stopDeviceScan()
  }
}
