import { DEV_BACKEND_PORTS, DEV_BACKEND_SETTINGS } from '../devSettings.js'
import { findFreePorts } from '../loopback.js'
import { assertPrerequisites } from './backend/assertPrerequisites.js'
import { startEmulators } from './backend/startEmulators.js'
import { startRelay } from './backend/startRelay.js'
import { stopComponents } from './stopComponents.js'
import { startSimulator } from '../simulator/startSimulator.js'

const INTERNAL_PORT_NAMES = ['tasksPort', 'eventarcPort', 'hubPort', 'loggingPort', 'websocketPort']

/**
 * Starts the simulator, the Firebase emulators and the relay, on free loopback ports unless `ports` names them.
 * `history` lists the `{ line, receivedAt }` to store first. `signal` cancels the start of the emulators.
 */
export async function startBackend({
  ports,
  timeScale = 1,
  history = [],
  emulators = ['auth', 'firestore', 'functions'],
  isRelayStarted = emulators.includes('functions'),
  logPath,
  signal
} = {}) {
  assertPrerequisites()
  const freePorts = await findFreePorts([...Object.keys(DEV_BACKEND_PORTS), ...INTERNAL_PORT_NAMES])
  const settings = { ...DEV_BACKEND_SETTINGS, ...freePorts, ...ports, timeScale }
  const simulator = await startSimulator({ ports: settings, timeScale })
  const components = [simulator]

  try {
    components.push(await startEmulators({ settings, emulators, logPath, signal }))
    if (isRelayStarted) await startRelay(settings, history)
  } catch (error) {
    await stopComponents(components)
    throw error
  }
  return { settings, simulator, stop: () => stopComponents(components) }
}
