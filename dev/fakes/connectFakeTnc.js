import { requestPermission } from '../../src/store/permissions'
import { connectTnc } from '../../src/store/tnc'

export const BLE_TNC_CONFIG = { kind: 'ble', bleDeviceId: '02:00:00:00:00:01', name: 'Mobilinkd TNC4' }
export const TCP_TNC_CONFIG = { kind: 'tcp', host: 'direwolf.local', port: 8001 }

/** Connects a store that runs on the fake TNC. Resolves once the attempt, which takes one microtask, has ended. */
export async function connectFakeTnc(store, config = BLE_TNC_CONFIG) {
  if (config.kind === 'ble') await store.dispatch(requestPermission('bluetooth'))
  store.dispatch(connectTnc(config))
  await Promise.resolve()
}
