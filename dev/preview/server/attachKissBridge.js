import { connect } from 'node:net'
import WebSocket from 'ws'

/** A browser has no TCP sockets: each WebSocket to `/kiss` is piped to a connection to the simulator's KISS TNC. */
export function attachKissBridge(server, { host, kissPort }) {
  const webSocketServer = new WebSocket.Server({ server, path: '/kiss' })

  webSocketServer.on('connection', webSocket => {
    const tncSocket = connect(kissPort, host)
    tncSocket.on('data', chunk => webSocket.send(chunk, error => error && tncSocket.destroy()))
    tncSocket.on('error', () => webSocket.close())
    tncSocket.on('close', () => webSocket.close())
    webSocket.on('message', chunk => tncSocket.write(chunk))
    webSocket.on('error', () => tncSocket.destroy())
    webSocket.on('close', () => tncSocket.end())
  })
}
