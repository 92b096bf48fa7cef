import { createKissDecoder, decodeAx25Frame, encodeAx25Frame, encodeKissFrame } from '@widepath/aprs'

import { createSimulatedError } from './createSimulatedError.js'

const NEARBY_DEVICES = [
  { id: '02:00:00:00:00:01', name: 'Mobilinkd TNC4', rssi: -52 },
  { id: '02:00:00:00:00:02', name: 'UV-PRO', rssi: -74 },
  { id: '02:00:00:00:00:03', name: 'PicoAPRS', rssi: -91 }
]

/** One simulated TNC, reachable over both transports. The members besides `ble` and `tcp` drive and inspect it. */
export function createFakeTncTransports() {
  const decoder = createKissDecoder()
  const powerOnCallbacks = new Set()
  let isBluetoothOn = true
  let link = null

  function completeAttempt(attempt) {
    if (link !== attempt || !tnc.isResponding) return
    const errorCode = attempt.kind === 'ble' && !isBluetoothOn ? 'bluetoothOff' : tnc.connectErrorCode
    if (errorCode) {
      tnc.dropLink(errorCode)
      return
    }
    attempt.isOpen = true
    attempt.listener.onOpen()
  }

  function connect({ kind }, listener) {
    const attempt = { kind, listener, isOpen: false }
    link = attempt
    Promise.resolve().then(() => completeAttempt(attempt))
    return () => {
      if (link === attempt) link = null
    }
  }

  async function write(bytes) {
    if (!link?.isOpen) throw createSimulatedError('linkLost')
    if (tnc.writeErrorCode) throw createSimulatedError(tnc.writeErrorCode)
    tnc.transmittedLines.push(...decoder.decodeChunk(bytes).map(decodeAx25Frame))
  }

  function scan({ onDevice, onError }) {
    tnc.isScanning = true
    Promise.resolve().then(() => {
      if (!tnc.isScanning) return
      if (isBluetoothOn) tnc.nearbyDevices.forEach(device => onDevice(device))
      else onError(createSimulatedError('bluetoothOff'))
    })
    return () => {
      tnc.isScanning = false
    }
  }

  function subscribeToPowerOn(onPowerOn) {
    powerOnCallbacks.add(onPowerOn)
    return () => powerOnCallbacks.delete(onPowerOn)
  }

  const tnc = {
    ble: { connect, write, scan, subscribeToPowerOn },
    tcp: { connect, write },

    transmittedLines: [],
    nearbyDevices: NEARBY_DEVICES,
    isScanning: false,
    /** While false, connection attempts stay pending. */
    isResponding: true,
    /** While set, every connection attempt fails with this code. */
    connectErrorCode: null,
    /** While set, every write fails with this code. */
    writeErrorCode: null,

    receiveBytes(bytes) {
      if (link?.isOpen) link.listener.onData(bytes)
    },
    receiveLine(line) {
      tnc.receiveBytes(encodeKissFrame(encodeAx25Frame(line)))
    },
    dropLink(errorCode = 'linkLost') {
      const listener = link?.listener
      link = null
      listener?.onClose(createSimulatedError(errorCode))
    },
    setBluetoothOn(isOn) {
      isBluetoothOn = isOn
      if (isOn) powerOnCallbacks.forEach(onPowerOn => onPowerOn())
      else if (link?.kind === 'ble') tnc.dropLink('bluetoothOff')
    }
  }
  return tnc
}
