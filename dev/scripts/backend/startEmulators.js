import { once } from 'node:events'
import fs from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'

import { buildEmulatorConfig } from './buildEmulatorConfig.js'
import { getFunctionsEnvironment } from './environment.js'
import { isRunning, killProcessGroup, spawnProcessGroup } from '../childProcesses.js'

const POLL_INTERVAL_MS = 100
const LOG_EXCERPT_LENGTH = 2000
const READY_FILE_NAME = 'ready'
// `cat` exits when its input closes, so the emulators also shut down after this process is killed.
const KEEP_RUNNING_SCRIPT = `touch ${READY_FILE_NAME} && cat`
const FUNCTIONS_LOAD_FAILURE = 'Failed to load function definition'

function spawnCli({ settings, emulators, workDirectory, logPath }) {
  const cliArguments = ['--project', settings.projectId, '--only', emulators.join(','), KEEP_RUNNING_SCRIPT]
  return spawnProcessGroup('firebase', ['emulators:exec', ...cliArguments], {
    cwd: workDirectory,
    logPath,
    env: {
      ...process.env,
      ...getFunctionsEnvironment(settings),
      // The hub's locator file is named after the project id and stored in TMPDIR.
      TMPDIR: workDirectory,
      // The default function discovery serves its manifest on every network interface.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '180',
      NO_UPDATE_NOTIFIER: '1'
    }
  })
}

async function waitUntilReadyOrExited(cli, workDirectory, signal) {
  const interruptCli = () => cli.kill('SIGINT')
  signal?.addEventListener('abort', interruptCli)
  while (isRunning(cli) && !fs.existsSync(path.join(workDirectory, READY_FILE_NAME))) await sleep(POLL_INTERVAL_MS)
  signal?.removeEventListener('abort', interruptCli)
}

/** The CLI starts each Java emulator in a process group of its own, and the hub reports the ids. */
async function fetchJavaProcessIds({ host, hubPort }) {
  const response = await fetch(`http://${host}:${hubPort}/emulators`)
  return Object.values(await response.json()).flatMap(emulator => emulator.pid ?? [])
}

/** Starts the Firebase `emulators` on the ports of `settings`. Their output goes to `logPath`, or a temporary file. */
export async function startEmulators({ settings, emulators, logPath, signal }) {
  signal?.throwIfAborted()
  const workDirectory = fs.realpathSync(fs.mkdtempSync(path.join(tmpdir(), 'widepath-')))
  logPath ??= path.join(workDirectory, 'emulators.log')
  const config = buildEmulatorConfig(settings, workDirectory)
  fs.writeFileSync(path.join(workDirectory, 'firebase.json'), JSON.stringify(config))

  const cli = spawnCli({ settings, emulators, workDirectory, logPath })
  await once(cli, 'spawn')
  const exitPromise = once(cli, 'exit')
  await waitUntilReadyOrExited(cli, workDirectory, signal)
  const javaProcessIds = isRunning(cli) ? await fetchJavaProcessIds(settings) : []

  // A clean shutdown waits 60 s for the running relay task, and the emulators' data is temporary.
  async function stop() {
    for (const processId of [cli.pid, ...javaProcessIds]) killProcessGroup(processId)
    await exitPromise
    fs.rmSync(workDirectory, { recursive: true, force: true, maxRetries: 3 })
  }

  const log = fs.readFileSync(logPath, 'utf8')
  if (!isRunning(cli) || log.includes(FUNCTIONS_LOAD_FAILURE)) {
    await stop()
    throw new Error(`The Firebase emulators failed to start. End of their output:\n${log.slice(-LOG_EXCERPT_LENGTH)}`)
  }
  return { stop }
}
