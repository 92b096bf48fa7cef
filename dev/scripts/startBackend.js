import { DEV_BACKEND_PORTS, DEV_BACKEND_SETTINGS } from '../devSettings.js'
import { findFreePorts } from '../loopback.js'
import { startSimulator } from '../simulator/startSimulator.js'
import { startEmulators } from './backend/startEmulators.js'
import { startRelay } from './backend/startRelay.js'

const INTERNAL_PORT_NAMES = ['tasksPort', 'eventarcPort', 'hubPort', 'loggingPort', 'websocketPort']

/** Starts the simulator and the Firebase emulators, on free loopback ports unless `ports` names them. */
export async function startBackend({
  ports,
  timeScale = 1,
  emulators = ['auth', 'firestore', 'functions'],
  isRelayStarted = emulators.includes('functions'),
  logPath
} = {}) {
  const freePorts = await findFreePorts([...Object.keys(DEV_BACKEND_PORTS), ...INTERNAL_PORT_NAMES])
  const settings = { ...DEV_BACKEND_SETTINGS, ...freePorts, ...ports, timeScale }
  const simulator = await startSimulator({ ports: settings, timeScale })
  const components = [simulator]

  async function stop() {
    while (components.length > 0) await components.pop().stop()
  }

  try {
    components.push(await startEmulators({ settings, emulators, logPath }))
    if (isRelayStarted) await startRelay(settings, [])
  } catch (error) {
    await stop()
    throw error
  }
  return { settings, simulator, stop }
}
