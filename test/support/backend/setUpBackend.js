import { startBackend } from '../../../dev/scripts/startBackend.js'

const TEST_TIME_SCALE = 0.1

export default async function setUpBackend() {
  const backend = await startBackend({
    timeScale: TEST_TIME_SCALE,
    emulators: process.env.WIDEPATH_EMULATORS?.split(','),
    logPath: 'build/logs/test-emulators.log'
  })
  // Test files inherit the environment, and only the global teardown shares this global scope.
  process.env.WIDEPATH_BACKEND_SETTINGS = JSON.stringify(backend.settings)
  globalThis.widepathBackend = backend
}
