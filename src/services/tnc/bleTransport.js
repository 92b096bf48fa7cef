import { BleManager, State } from 'react-native-ble-plx'

import { openBleConnection } from './bleConnection'
import { scanForDevices } from './bleScan'
import { createTransport } from './createTransport'

// With both options set, iOS keeps the link and relaunches the app for it. The function has nothing to do: the store
// connects to the saved TNC at launch, and connectToDevice resolves at once for a restored device.
const MANAGER_OPTIONS = { restoreStateIdentifier: 'app.widepath.tnc', restoreStateFunction: () => {} }

export function createBleTransport() {
  let manager = null
  let whenPreviousClosed = Promise.resolve()

  // Constructing a BleManager shows the iOS permission prompt, so it waits for the first use of Bluetooth.
  function getManager() {
    manager ??= new BleManager(MANAGER_OPTIONS)
    return manager
  }

  function openConnection({ bleDeviceId }, listener) {
    const connection = openBleConnection({ manager: getManager(), deviceId: bleDeviceId, whenPreviousClosed }, listener)
    return {
      write: connection.write,
      close() {
        whenPreviousClosed = connection.close()
      }
    }
  }

  function subscribeToPowerOn(onPowerOn) {
    const subscription = getManager().onStateChange(state => {
      if (state === State.PoweredOn) onPowerOn()
    })
    return () => subscription.remove()
  }

  return {
    ...createTransport(openConnection),
    scan: listener => scanForDevices(getManager(), listener),
    subscribeToPowerOn
  }
}
