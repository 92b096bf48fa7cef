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

/** Throws an error with one line for each port of `portsByName` that is in use. */
export async function assertPortsFree(portsByName) {
  const problems = []
  for (const [name, port] of Object.entries(portsByName)) {
    if (await isPortFree(port)) continue
    problems.push(`Port ${port} (${name}) is in use: stop its process, or change the port in dev/devSettings.js.`)
  }
  if (problems.length > 0) throw new Error(problems.join('\n'))
}
