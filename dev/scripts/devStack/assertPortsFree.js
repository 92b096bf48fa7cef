import { createServer } from 'node:net'

import { listenOnLoopback } from '../../loopback.js'

async function isPortFree(port) {
  try {
    const listener = await listenOnLoopback(createServer(), port)
    await listener.stop()
    return true
  } catch (error) {
    if (error.code === 'EADDRINUSE') return false
    throw error
  }
}

/** Throws an error that names each of `ports` that is in use. */
export async function assertPortsFree(ports) {
  const busyPorts = []
  for (const port of ports) {
    if (!(await isPortFree(port))) busyPorts.push(port)
  }
  if (busyPorts.length > 0) {
    throw new Error(`Ports in use: ${busyPorts.join(', ')}. Stop their processes, or edit dev/devSettings.js.`)
  }
}
