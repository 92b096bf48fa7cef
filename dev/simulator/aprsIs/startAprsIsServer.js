import { createLineDecoder, parsePacket } from '@widepath/aprs'
import { createServer } from 'node:net'

import { admitPacket } from './admitPacket.js'
import { isFullFeedLogin, matchesLogin } from './filter.js'
import { formatLoginResponse, parseLogin } from './login.js'
import { listenOnLoopback } from '../../loopback.js'

const BANNER = '# Widepath simulator'
const LINE_ENDING = Buffer.from('\r\n')

/**
 * Starts an APRS-IS server on the loopback interface.
 * `onTransmission({ line, login, outcome })` reports each packet from a client. `outcome` is 'accepted', 'duplicate',
 * 'unverified' or 'dropped'.
 */
export async function startAprsIsServer({ port, duplicateWindowMs, keepaliveIntervalMs, onTransmission }) {
  const loginsBySocket = new Map()
  const acceptedAtByKey = new Map()
  let mode = 'normal'

  function writeLine(socket, line) {
    if (mode !== 'silent' && socket.writable) socket.write(Buffer.concat([Buffer.from(line), LINE_ENDING]))
  }

  /** Sends `line` (text or bytes), unchanged, to each client whose login selects it. */
  function publishLine(line) {
    let packet
    for (const [socket, login] of loginsBySocket) {
      if (isFullFeedLogin(login)) {
        writeLine(socket, line)
        continue
      }
      packet ??= parsePacket(line.toString())
      if (packet && matchesLogin(packet, login)) writeLine(socket, line)
    }
  }

  /** Applies the admission rules and the duplicate filter to a packet from `loginId`, and returns the outcome. */
  function submitPacket(line, loginId) {
    const admittedLine = admitPacket(line, loginId)
    if (!admittedLine) return 'dropped'
    const lineWithoutPath = line.replace(/^([^,:]*)[^:]*/, '$1')
    if (Date.now() - acceptedAtByKey.get(lineWithoutPath) <= duplicateWindowMs) return 'duplicate'
    acceptedAtByKey.set(lineWithoutPath, Date.now())
    publishLine(admittedLine)
    return 'accepted'
  }

  function disconnectVerifiedLogin(stationId) {
    for (const [socket, login] of loginsBySocket) {
      if (login.isVerified && login.stationId === stationId) socket.destroy()
    }
  }

  function handleLogin(socket, line) {
    const login = parseLogin(line)
    if (!login) return writeLine(socket, '# Invalid login')
    if (mode === 'unverified') login.isVerified = false
    if (login.isVerified) disconnectVerifiedLogin(login.stationId)
    loginsBySocket.set(socket, login)
    writeLine(socket, formatLoginResponse(login))
  }

  function handleLine(socket, line) {
    if (line.startsWith('#')) return
    const login = loginsBySocket.get(socket)
    if (!login) return handleLogin(socket, line)
    const outcome = login.isVerified ? submitPacket(line, login.stationId) : 'unverified'
    onTransmission({ line, login: login.stationId, outcome })
  }

  function handleConnection(socket) {
    if (mode === 'refusing') return socket.destroy()
    const lineDecoder = createLineDecoder()
    socket.on('data', chunk => lineDecoder.decodeChunk(chunk).forEach(line => handleLine(socket, line)))
    socket.on('close', () => loginsBySocket.delete(socket))
    writeLine(socket, BANNER)
  }

  function sendKeepalives() {
    for (const socket of loginsBySocket.keys()) writeLine(socket, `${BANNER} ${new Date().toUTCString()}`)
  }

  const listener = await listenOnLoopback(createServer({ noDelay: true }, handleConnection), port)
  const keepaliveTimer = setInterval(sendKeepalives, keepaliveIntervalMs)

  return {
    port: listener.port,
    publishLine,
    submitPacket,
    getLogins: () => [...loginsBySocket.values()],
    dropConnections: listener.dropConnections,
    setMode(nextMode) {
      mode = nextMode
    },
    stop() {
      clearInterval(keepaliveTimer)
      return listener.stop()
    }
  }
}
