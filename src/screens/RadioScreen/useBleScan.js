import { SECOND_MS } from '@widepath/domain'
import { useCallback, useEffect, useState } from 'react'

import { useServices, useVisibleEffect } from '../../ui'

const SCAN_DURATION_MS = 15 * SECOND_MS
// A device advertises several times a second, which is too often to read its signal strength.
const MIN_DEVICE_UPDATE_INTERVAL_MS = SECOND_MS

const STARTED_SCAN = { isScanning: true, devices: [], errorCode: null }

// Devices keep their order of discovery, so that a row does not move while it is being tapped.
function mergeDevice(scan, device) {
  const knownDevice = scan.devices.find(({ id }) => id === device.id)
  if (!knownDevice) return { ...scan, devices: [...scan.devices, device] }
  if (device.seenAt - knownDevice.seenAt < MIN_DEVICE_UPDATE_INTERVAL_MS) return scan

  const updatedDevice = { ...device, name: device.name ?? knownDevice.name }
  return { ...scan, devices: scan.devices.map(entry => (entry === knownDevice ? updatedDevice : entry)) }
}

/** Scans for KISS devices while the screen is visible. Returns `{ isScanning, devices, errorCode, restartScan }`. */
export function useBleScan() {
  const { ble } = useServices().tnc
  const [scan, setScan] = useState(STARTED_SCAN)
  const restartScan = useCallback(() => setScan(STARTED_SCAN), [])

  useVisibleEffect(
    useCallback(() => {
      if (!scan.isScanning) return undefined
      const timerId = setTimeout(() => setScan(current => ({ ...current, isScanning: false })), SCAN_DURATION_MS)
      const stopScan = ble.scan({
        onDevice: device => setScan(current => mergeDevice(current, { ...device, seenAt: Date.now() })),
        onError: error => setScan({ isScanning: false, devices: [], errorCode: error.code })
      })
      return () => {
        clearTimeout(timerId)
        stopScan()
      }
    }, [ble, scan.isScanning])
  )

  useEffect(() => ble.subscribeToPowerOn(restartScan), [ble, restartScan])

  return { ...scan, restartScan }
}
