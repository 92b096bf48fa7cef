import { createKissDecoder, decodeAx25Frame, encodeAx25Frame, encodeKissFrame } from '@widepath/aprs'
import { createServer } from 'node:net'

import { listenOnLoopback } from '../../loopback.js'

/** Starts a TCP KISS TNC on the loopback interface. `onTransmission(line)` reports each UI frame from a client. */
export async function startKissTnc({ port, onTransmission }) {
  function handleConnection(socket) {
    const kissDecoder = createKissDecoder()
    socket.on('data', chunk => {
      const lines = kissDecoder.decodeChunk(chunk).map(frame => decodeAx25Frame(frame))
      lines.filter(Boolean).forEach(line => onTransmission(line))
    })
  }

  const listener = await listenOnLoopback(createServer({ noDelay: true }, handleConnection), port)

  function publishBytes(bytes) {
    listener.sockets.forEach(socket => socket.write(Uint8Array.from(bytes)))
  }

  return {
    port: listener.port,
    publishBytes,
    publishLine: line => publishBytes(encodeKissFrame(encodeAx25Frame(line))),
    getClientCount: () => listener.sockets.size,
    dropConnections: listener.dropConnections,
    stop: listener.stop
  }
}
