import { createLineDecoder, encodeLogin, parseLoginResponse } from '@widepath/aprs'
import { getBackoffDelayMs } from '@widepath/domain'
import { connect } from 'node:net'

// Replies and acks can come from outside a regional filter.
const MESSAGE_FILTER = 't/m'
const SERVER_COMMENT_PREFIX = '#'

/** Holds a receive-only APRS-IS login until `close`, reconnecting with backoff. Calls `onLine(line, receivedAt)`. */
export function connectToFeed({ host, port, loginCallsign, filter }, { silenceTimeoutMs, logger, onLine }) {
  const login = encodeLogin({ stationId: loginCallsign, filter: filter && `${filter} ${MESSAGE_FILTER}` })
  let socket
  let reconnectTimer
  let attemptIndex = 0
  let connectedAt = null

  function handleLine(line, receivedAt) {
    if (!line.startsWith(SERVER_COMMENT_PREFIX)) {
      onLine(line, receivedAt)
    } else if (parseLoginResponse(line)) {
      connectedAt = receivedAt
      attemptIndex = 0
    }
  }

  function scheduleReconnect() {
    const delayMs = getBackoffDelayMs(attemptIndex++)
    logger.warn('APRS-IS connection closed', { host, port, delayMs, cause: socket.errored?.message })
    connectedAt = null
    reconnectTimer = setTimeout(openSocket, delayMs)
  }

  function openSocket() {
    const lineDecoder = createLineDecoder()
    socket = connect({ host, port, timeout: silenceTimeoutMs })
    socket.on('data', chunk => {
      const receivedAt = Date.now()
      for (const line of lineDecoder.decodeChunk(chunk)) handleLine(line, receivedAt)
    })
    socket.on('timeout', () => socket.destroy(new Error(`No data within silenceTimeoutMs ${silenceTimeoutMs}`)))
    // A 'close' event follows every error, and its handler logs the cause.
    socket.on('error', () => {})
    socket.on('close', scheduleReconnect)
    socket.write(`${login}\r\n`)
  }

  openSocket()

  return {
    isConnected: () => connectedAt !== null,
    getConnectedAt: () => connectedAt,
    close() {
      clearTimeout(reconnectTimer)
      socket.off('close', scheduleReconnect).destroy()
    }
  }
}
