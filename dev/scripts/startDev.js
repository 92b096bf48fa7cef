import { once } from 'node:events'
import { readFileSync } from 'node:fs'

import { DEV_BACKEND_PORTS, METRO_PORT, PREVIEW_PORT } from '../devSettings.js'
import { startPreviewServer } from '../preview/server/startPreviewServer.js'
import { startReplayFeed } from '../simulator/feeds/startReplayFeed.js'
import { startUpstreamFeed } from '../simulator/feeds/startUpstreamFeed.js'
import { startWorldFeed } from '../simulator/feeds/startWorldFeed.js'
import { createWorld } from '../simulator/world/index.js'
import { TEST_LOGIN } from '../testLogins.js'
import { assertPortsFree } from './devStack/assertPortsFree.js'
import { parseFeedOptions } from './devStack/parseFeedOptions.js'
import { startMetro } from './devStack/startMetro.js'
import { startScheduler } from './devStack/startScheduler.js'
import { startBackend } from './startBackend.js'
import { stopComponents } from './stopComponents.js'

const LOG_DIRECTORY = 'build/logs'
const STOP_SIGNAL_NAMES = ['SIGINT', 'SIGTERM', 'SIGHUP']

function printSummary({ host, kissPort }, previewUrl) {
  console.log(`
Widepath is running. Ctrl-C stops it.

  Preview      ${previewUrl}
  Test login   callsign ${TEST_LOGIN.callsign}, passcode ${TEST_LOGIN.passcode}
  KISS TNC     ${host}, port ${kissPort}
  Phones       npm run android, or npm run ios
  Logs         ${LOG_DIRECTORY}/
`)
}

/** Adds each started component to `components`, so that the caller can stop them after a failure too. */
async function startComponents(components, signal) {
  const { replay, upstream } = parseFeedOptions(process.argv.slice(2), process.env)
  const captureBytes = replay && readFileSync(replay.capturePath)
  const world = replay || upstream ? null : createWorld({ startedAt: Date.now() })
  await assertPortsFree([...Object.values(DEV_BACKEND_PORTS), METRO_PORT, PREVIEW_PORT])

  console.log('Starting the simulator, the Firebase emulators and the relay…')
  const backend = await startBackend({
    ports: DEV_BACKEND_PORTS,
    history: world?.getHistory(),
    logPath: `${LOG_DIRECTORY}/emulators.log`,
    signal
  })
  const { settings, simulator } = backend
  components.push(backend)
  signal.throwIfAborted()
  components.push(await startScheduler(settings))
  if (world) components.push(startWorldFeed(simulator, world))
  if (replay) components.push(startReplayFeed(simulator, { captureBytes, linesPerSecond: replay.linesPerSecond }))
  if (upstream) components.push(startUpstreamFeed(simulator, upstream))

  console.log('Starting Metro and the preview…')
  components.push(await startMetro({ port: METRO_PORT, logPath: `${LOG_DIRECTORY}/metro.log` }))
  signal.throwIfAborted()
  const preview = await startPreviewServer({ port: PREVIEW_PORT, backendSettings: settings })
  components.push(preview)
  signal.throwIfAborted()
  printSummary(settings, preview.url)
}

const components = []
const stopController = new AbortController()
STOP_SIGNAL_NAMES.forEach(name => process.on(name, () => stopController.abort()))

try {
  await startComponents(components, stopController.signal)
  await once(stopController.signal, 'abort')
} catch (error) {
  if (!stopController.signal.aborted) {
    console.error(error.message)
    process.exitCode = 1
  }
}
await stopComponents(components)
// The Admin SDK of the scheduled functions would keep retrying against the stopped emulators.
process.exit()
