import { browserLocalPersistence } from 'firebase/auth'

import { startApp } from '../../src/startApp'
import { updateProfile } from '../../src/store/profile'
import { requestRoute } from '../../src/store/runtime'
import { updateSettings } from '../../src/store/settings'
import { connectEmulators } from '../connectEmulators'
import { scaleTiming } from '../scaleTiming'
import { showHeadUnit } from './car/showHeadUnit'
import { renderControls } from './controls/Controls'
import { createPreviewMap, mapInspector } from './map'
import { createSimulatorTcpTransport } from './phone/simulatorTcpTransport'
import { startSimulatedPhone } from './phone/startSimulatedPhone'
import { renderRoot } from './renderRoot'

async function startPreview(backendSettings) {
  const { services: phoneServices, phone } = await startSimulatedPhone()
  phoneServices.tnc.tcp = createSimulatorTcpTransport(backendSettings)
  const { services: firebaseServices } = connectEmulators(backendSettings, { authPersistence: browserLocalPersistence })
  const services = {
    ...phoneServices,
    ...firebaseServices,
    map: createPreviewMap(),
    timing: scaleTiming(backendSettings.timeScale)
  }

  const { store, whenStarted, App } = startApp(services)
  await Promise.all([whenStarted, renderRoot(App), renderControls({ store, services, phone })])

  // For acceptance tests and the browser's console.
  window.mapInspector = mapInspector
  window.widepath = { store, services, phone, showHeadUnit, actions: { requestRoute, updateProfile, updateSettings } }
}

startPreview(window.backendSettings)
