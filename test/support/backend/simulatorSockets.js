import {
  computePasscode,
  createKissDecoder,
  createLineDecoder,
  decodeAx25Frame,
  encodeAx25Frame,
  encodeKissFrame,
  encodeLogin
} from '@widepath/aprs'
import { once } from 'node:events'
import { connect } from 'node:net'

import { waitUntil } from '../waitUntil.js'

/** Opens a socket to the simulator's APRS-IS server. `lines` collects everything that the server sends. */
export async function connectAprsIsClient({ host, aprsIsPort }) {
  const socket = connect(aprsIsPort, host)
  const lineDecoder = createLineDecoder()
  const lines = []
  socket.on('data', chunk => lines.push(...lineDecoder.decodeChunk(chunk)))
  await once(socket, 'connect')
  socket.on('error', () => socket.destroy())
  return {
    socket,
    lines,
    sendLine: line => socket.write(`${line}\r\n`),
    getPackets: () => lines.filter(line => !line.startsWith('#'))
  }
}

/** Connects and waits for the login response. The passcode is the valid one unless given. */
export async function logInAprsIsClient(simulator, { stationId, passcode = computePasscode(stationId), filter }) {
  const client = await connectAprsIsClient(simulator)
  client.sendLine(encodeLogin({ stationId, passcode, filter }))
  await waitUntil(() => client.lines.some(line => line.startsWith('# logresp')))
  return client
}

/** Connects to the simulator's TNC. `getPackets` returns the received frames as TNC2 lines. */
export async function connectKissClient(simulator) {
  const socket = connect(simulator.kissPort, simulator.host)
  const kissDecoder = createKissDecoder()
  const frames = []
  socket.on('data', chunk => frames.push(...kissDecoder.decodeChunk(chunk)))
  socket.on('error', () => socket.destroy())
  await waitUntil(() => simulator.getConnections().kissClientCount > 0)
  return {
    socket,
    sendLine: line => socket.write(encodeKissFrame(encodeAx25Frame(line))),
    getPackets: () => frames.map(frame => decodeAx25Frame(frame))
  }
}

/** Resolves with the packets of `client` once it has received at least `packetCount`. */
export async function waitForPackets(client, packetCount = 1) {
  await waitUntil(() => client.getPackets().length >= packetCount)
  return client.getPackets()
}
