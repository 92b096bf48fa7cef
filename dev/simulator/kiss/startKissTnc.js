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

  function publishLine(line) {
    const kissFrame = encodeKissFrame(encodeAx25Frame(line))
    listener.sockets.forEach(socket => socket.write(kissFrame))
  }

  return {
    port: listener.port,
    publishLine,
    getClientCount: () => listener.sockets.size,
    dropConnections: listener.dropConnections,
    stop: listener.stop
  }
}
