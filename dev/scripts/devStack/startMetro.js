import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'

import { LOOPBACK_HOST } from '../../loopback.js'
import { isRunning, killProcessGroup, spawnProcessGroup } from '../childProcesses.js'

const POLL_INTERVAL_MS = 250

function isServing(port) {
  return fetch(`http://${LOOPBACK_HOST}:${port}/status`).then(
    response => response.ok,
    () => false
  )
}

/** Starts the bundler from which debug builds of the phone app load their code. */
export async function startMetro({ port, logPath }) {
  const metroArguments = ['start', '--host', LOOPBACK_HOST, '--port', String(port), '--no-interactive']
  const metro = spawnProcessGroup('node_modules/.bin/react-native', metroArguments, { logPath })
  const exitPromise = once(metro, 'exit')

  while (!(await isServing(port))) {
    if (!isRunning(metro)) throw new Error(`Metro failed to start. Its output is in ${logPath}.`)
    await sleep(POLL_INTERVAL_MS)
  }

  return {
    async stop() {
      killProcessGroup(metro.pid)
      await exitPromise
    }
  }
}
