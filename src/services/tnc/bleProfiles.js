const BLE_KISS_SERVICE_UUID = '00000001-ba2a-46c9-ae49-01b0961f68bb'
const NORDIC_UART_SERVICE_UUID = '6e400001-b5a3-f393-e0a9-e50e24dcca9e'

/** In order of preference. */
export const KISS_SERVICE_UUIDS = [BLE_KISS_SERVICE_UUID, NORDIC_UART_SERVICE_UUID]

const isNotifying = characteristic => characteristic.isNotifiable || characteristic.isIndicatable
const isWritable = characteristic => characteristic.isWritableWithResponse || characteristic.isWritableWithoutResponse

/** Returns `{ notifyCharacteristic, writeCharacteristic }` of a device with discovered services, or null. */
export async function findKissCharacteristics(device) {
  const serviceUuid = KISS_SERVICE_UUIDS.find(uuid => device.serviceUUIDs.includes(uuid))
  if (!serviceUuid) return null

  // Some devices swap the two Nordic UART characteristics, so they are selected by property and not by UUID.
  const characteristics = await device.characteristicsForService(serviceUuid)
  const notifyCharacteristic = characteristics.find(isNotifying)
  const writeCharacteristic = characteristics.find(isWritable)
  return notifyCharacteristic && writeCharacteristic ? { notifyCharacteristic, writeCharacteristic } : null
}
