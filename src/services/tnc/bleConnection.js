import { createCodedError, SECOND_MS } from '@widepath/domain'
import { Buffer } from 'buffer'
import { Platform } from 'react-native'

import { convertBleError } from './bleErrors'
import { findKissCharacteristics } from './bleProfiles'
import { watchAdapterState } from './watchAdapterState'

const ANDROID_CONNECT_TIMEOUT_MS = 15 * SECOND_MS
const MAX_MTU_BYTES = 517
const ATT_HEADER_BYTES = 3
const MAX_ATTRIBUTE_BYTES = 512

// iOS completes a pending connection whenever the device comes into range, even while the app is suspended.
const getConnectionOptions = () => (Platform.OS === 'android' ? { timeout: ANDROID_CONNECT_TIMEOUT_MS } : {})

async function negotiateChunkSize(device) {
  // iOS returns the MTU that it negotiated itself. A device that refuses the request keeps its current MTU.
  const { mtu } = await device.requestMTU(MAX_MTU_BYTES).catch(() => device)
  return Math.min(mtu - ATT_HEADER_BYTES, MAX_ATTRIBUTE_BYTES)
}

/** Resolves with `{ notifyCharacteristic, writeCharacteristic, chunkSize }`, or null without a KISS service. */
async function discoverChannel(connectedDevice) {
  const device = await connectedDevice.discoverAllServicesAndCharacteristics()
  const characteristics = await findKissCharacteristics(device)
  return characteristics && { ...characteristics, chunkSize: await negotiateChunkSize(device) }
}

function writeChunk(characteristic, chunk) {
  const base64Value = Buffer.from(chunk).toString('base64')
  return characteristic.isWritableWithResponse
    ? characteristic.writeWithResponse(base64Value)
    : characteristic.writeWithoutResponse(base64Value)
}

/**
 * Connects to `deviceId` once the promise `whenPreviousClosed` has resolved, because the library cancels connections
 * by device id alone. `close` resolves when this connection is released.
 */
export function openBleConnection({ manager, deviceId, whenPreviousClosed }, { onOpen, onData, onClose }) {
  let isClosed = false
  let channel = null
  let whenAttemptSettled = whenPreviousClosed
  const subscriptions = [watchAdapterState(manager, { onReady: startAttempt, onError: onClose })]

  function startAttempt() {
    whenAttemptSettled = whenPreviousClosed
      .then(connect)
      .catch(error => onClose(convertBleError(error, 'deviceUnreachable')))
  }

  async function connect() {
    if (isClosed) return
    channel = await discoverChannel(await manager.connectToDevice(deviceId, getConnectionOptions()))
    if (isClosed) return
    if (channel) startReceiving()
    else onClose(createCodedError('notKissDevice', 'The device has no BLE KISS or Nordic UART service'))
  }

  function startReceiving() {
    subscriptions.push(
      manager.onDeviceDisconnected(deviceId, () => onClose(createCodedError('linkLost', 'The device disconnected'))),
      channel.notifyCharacteristic.monitor(handleNotification)
    )
    onOpen()
  }

  function handleNotification(error, characteristic) {
    if (error) onClose(convertBleError(error, 'linkLost'))
    else if (characteristic.value) onData(Buffer.from(characteristic.value, 'base64'))
  }

  async function write(bytes) {
    const { writeCharacteristic, chunkSize } = channel
    try {
      for (let offset = 0; offset < bytes.length && !isClosed; offset += chunkSize) {
        await writeChunk(writeCharacteristic, bytes.slice(offset, offset + chunkSize))
      }
    } catch (error) {
      throw convertBleError(error, 'linkLost')
    }
  }

  // The call rejects when the device is not connected, which is the intended result.
  const cancelConnection = () => manager.cancelDeviceConnection(deviceId).catch(() => {})

  async function close() {
    isClosed = true
    subscriptions.forEach(subscription => subscription.remove())
    await cancelConnection()
    // On Android connectToDevice makes another native call first, and a cancellation during that call has no effect.
    await whenAttemptSettled
    await cancelConnection()
  }

  return { write, close }
}
