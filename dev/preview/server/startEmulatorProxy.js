import { connect, createServer } from 'node:net'
import { pipeline } from 'node:stream'

import { listenOnLoopback } from '../../loopback.js'

const PORT_NAMES = ['authPort', 'firestorePort', 'functionsPort']

/**
 * Forwards TCP connections to the emulators, so that `setConnected(false)` fails the Firebase SDK's open streams and
 * new requests as a lost network does. The returned `settings` are `backendSettings` with the proxy's ports.
 */
export async function startEmulatorProxy(backendSettings) {
  let isForwarding = true

  function listenForPort(portName) {
    const server = createServer({ noDelay: true }, socket => {
      if (!isForwarding) return socket.destroy()
      const emulatorSocket = connect({ host: backendSettings.host, port: backendSettings[portName], noDelay: true })
      return pipeline(socket, emulatorSocket, socket, () => emulatorSocket.destroy())
    })
    return listenOnLoopback(server)
  }

  const listeners = await Promise.all(PORT_NAMES.map(listenForPort))
  const proxyPorts = Object.fromEntries(PORT_NAMES.map((portName, index) => [portName, listeners[index].port]))

  return {
    settings: { ...backendSettings, ...proxyPorts },
    setConnected(isConnected) {
      isForwarding = isConnected
      if (!isConnected) listeners.forEach(listener => listener.dropConnections())
    },
    stop: () => Promise.all(listeners.map(listener => listener.stop()))
  }
}
