import { getBackendSettings } from './backendSettings.js'
import { createSimulatorClient } from '../../../dev/simulator/control/createSimulatorClient.js'

export { connectAdminApp } from '../../../dev/scripts/backend/connectAdminApp.js'
export { startSimulator } from '../../../dev/simulator/startSimulator.js'
export { getBackendSettings } from './backendSettings.js'
export { createAdminFirestore, createClientApp, createIsolatedProjectId, getAdminFirestore } from './firebaseApps.js'

/** Controls the simulator to which the running functions connect. */
export const simulatorClient = createSimulatorClient(getBackendSettings())
