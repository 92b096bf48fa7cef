const COMMAND_NAMES = [
  'injectLines',
  'injectRfLines',
  'getTransmissions',
  'getConnections',
  'setPeer',
  'setAprsIsMode',
  'dropAprsIsConnections',
  'dropKissConnections',
  'resetState'
]

/** Returns the commands of a simulator in another process, as asynchronous functions. */
export function createSimulatorClient({ host, controlPort }) {
  async function sendCommand(name, commandArguments) {
    const response = await fetch(`http://${host}:${controlPort}/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(commandArguments)
    })
    const { result, error } = await response.json()
    if (!response.ok) throw new Error(`Simulator command ${name} failed: ${error}`)
    return result
  }

  return Object.fromEntries(
    COMMAND_NAMES.map(name => [name, (...commandArguments) => sendCommand(name, commandArguments)])
  )
}
