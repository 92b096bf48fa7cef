import { createCodedError, SECOND_MS } from '@widepath/domain'
import TcpSocket from 'react-native-tcp-socket'

import { createTransport } from './createTransport'

const CONNECT_TIMEOUT_MS = 10 * SECOND_MS

// A silent link is normal, so only a write reveals a TNC that lost power. On Android the library also discards read
// errors, a connection reset included. The probe is two empty KISS frames, which a TNC ignores.
const PROBE_INTERVAL_MS = 30 * SECOND_MS
export const PROBE_BYTES = Uint8Array.of(0xc0, 0xc0, 0xc0, 0xc0)

// The library passes on the system's error message without a code.
function getConnectErrorCode(message) {
  if (/refused/i.test(message)) return 'connectionRefused'
  if (/unable to resolve host|nodename nor servname/i.test(message)) return 'hostNotFound'
  return 'hostUnreachable'
}

function openTcpConnection({ host, port }, { onOpen, onData, onClose }) {
  let hasConnected = false
  let probeTimerId

  // The option `interface: 'wifi'` is avoided: it binds the whole Android process to that network until it exits.
  const socket = TcpSocket.createConnection({ host, port, connectTimeout: CONNECT_TIMEOUT_MS })

  function handleConnect() {
    if (socket.destroyed) return
    hasConnected = true
    probeTimerId = setInterval(() => socket.write(PROBE_BYTES), PROBE_INTERVAL_MS)
    onOpen()
  }

  function reportClose(message) {
    onClose(createCodedError(hasConnected ? 'linkLost' : getConnectErrorCode(message), message))
  }

  socket.on('connect', handleConnect)
  socket.on('data', onData)
  socket.on('error', error => reportClose(error.message))
  // Android releases the native socket after 'end', and a write between then and 'close' would crash the app.
  socket.on('end', () => reportClose('The TNC closed the connection'))
  socket.on('close', () => reportClose('The socket closed'))

  function write(bytes) {
    return new Promise((resolve, reject) => {
      socket.write(bytes, undefined, error => {
        if (error) reject(createCodedError('linkLost', error.message))
        else resolve()
      })
    })
  }

  function close() {
    clearInterval(probeTimerId)
    socket.destroy()
  }

  return { write, close }
}

export function createTcpTransport() {
  return createTransport(openTcpConnection)
}
