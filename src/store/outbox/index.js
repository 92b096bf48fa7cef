import { registerOutboxListeners } from './outboxListeners'
import { outboxSlice } from './outboxSlice'

export { enqueueAck, enqueueBeacon, enqueueMessage } from './actions/enqueueActions'
export { cancelOutboxItem, receiveAck } from './actions/itemActions'
export { reportOutboxStatus, selectOutboxStatus, startOutboxWorkers } from './outboxSlice'
export { selectCanAddRfPath, selectPermittedPaths, selectTransmitAvailability } from './transmitAvailability'

export const outboxDomain = {
  slice: outboxSlice,
  persistOptions: { whitelist: ['items', 'nextSequenceNumber', 'updatedAt'] },
  registerListeners: registerOutboxListeners
}
