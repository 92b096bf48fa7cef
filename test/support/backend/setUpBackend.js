import { startBackend } from '../../../dev/scripts/startBackend.js'

const TEST_TIME_SCALE = 0.1

/** Starts the backend of a Jest run from its global setup. `options` are those of startBackend. */
export async function startTestBackend(options) {
  const backend = await startBackend({
    timeScale: TEST_TIME_SCALE,
    logPath: 'build/logs/test-emulators.log',
    ...options
  })
  // Test files inherit the environment, and only the global teardown shares this global scope.
  process.env.WIDEPATH_BACKEND_SETTINGS = JSON.stringify(backend.settings)
  globalThis.widepathBackend = backend
  return backend
}

export default async function setUpBackend() {
  await startTestBackend({ emulators: process.env.WIDEPATH_EMULATORS?.split(',') })
}
