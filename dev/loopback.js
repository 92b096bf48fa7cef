import { once } from 'node:events'
import { createServer } from 'node:net'

export const LOOPBACK_HOST = '127.0.0.1'

/** Binds `server` to `port` (0 selects a free one). `stop` also destroys the open connections. */
export async function listenOnLoopback(server, port = 0) {
  const sockets = new Set()
  server.on('connection', socket => {
    sockets.add(socket)
    socket.on('close', () => sockets.delete(socket))
    socket.on('error', () => socket.destroy())
  })
  await once(server.listen(port, LOOPBACK_HOST), 'listening')

  function dropConnections() {
    sockets.forEach(socket => socket.destroy())
  }

  async function stop() {
    dropConnections()
    await new Promise(resolve => server.close(resolve))
  }

  return { port: server.address().port, sockets, dropConnections, stop }
}

/** Returns an object with a distinct free port under each of `portNames`. */
export async function findFreePorts(portNames) {
  const listeners = await Promise.all(portNames.map(() => listenOnLoopback(createServer())))
  await Promise.all(listeners.map(listener => listener.stop()))
  return Object.fromEntries(portNames.map((name, index) => [name, listeners[index].port]))
}
