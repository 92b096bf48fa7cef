import { getBackendSettings } from './backendSettings.js'
import { createSimulatorClient } from '../../../dev/simulator/control/createSimulatorClient.js'

export { getBackendSettings } from './backendSettings.js'
export { createAdminFirestore, createClientApp, createIsolatedProjectId, getAdminFirestore } from './firebaseApps.js'

/** Controls the simulator to which the running functions connect. */
export const simulatorClient = createSimulatorClient(getBackendSettings())
