import { encodePacket, parsePacket } from '@widepath/aprs'
import { PROTOCOL_TIMING } from '@widepath/domain'

import { startAprsIsServer } from './aprsIs/startAprsIsServer.js'
import { startControlServer } from './control/startControlServer.js'
import { createPeers } from './createPeers.js'
import { LOOPBACK_HOST } from '../loopback.js'
import { digipeatLine, encodeThirdPartyPacket } from './kiss/rfNetwork.js'
import { startKissTnc } from './kiss/startKissTnc.js'
import { INTERNET_PATH, LOCAL_GATEWAY_ID, SIMULATED_DESTINATION } from './networkIds.js'

const KEEPALIVE_INTERVAL_MS = 20_000
const RESPONSE_INTERVAL_MS = 1500

function encodeInternetResponse({ source, payload }) {
  return encodePacket({ source, destination: SIMULATED_DESTINATION, path: INTERNET_PATH, payload })
}

function encodeRfResponse({ source, payload, isInternetOnly }) {
  const fields = { source, destination: SIMULATED_DESTINATION, path: [], payload }
  return isInternetOnly ? encodeThirdPartyPacket(fields) : encodePacket(fields)
}

/**
 * Starts the APRS-IS server, the TCP KISS TNC and their control API, on free ports unless `ports` names them.
 * `timeScale` multiplies the duplicate window, the keepalive interval and the response delays.
 */
export async function startSimulator({ ports = {}, timeScale = 1 } = {}) {
  const peers = createPeers()
  let transmissions = []
  let responseTimers = []

  function scheduleResponses(lines, server) {
    lines.forEach((line, index) => {
      responseTimers.push(setTimeout(() => server.publishLine(line), (index + 1) * RESPONSE_INTERVAL_MS * timeScale))
    })
  }

  function handleInternetTransmission({ line, login, outcome }) {
    transmissions.push({ via: 'internet', line, login, outcome, receivedAt: Date.now() })
    if (outcome !== 'accepted') return
    scheduleResponses(peers.buildResponses(parsePacket(line)).map(encodeInternetResponse), aprsIsServer)
  }

  function handleRfTransmission(line) {
    transmissions.push({ via: 'rf', line, login: null, outcome: 'accepted', receivedAt: Date.now() })
    aprsIsServer.submitPacket(line, LOCAL_GATEWAY_ID)
    const peerLines = peers.buildResponses(parsePacket(line)).map(encodeRfResponse)
    scheduleResponses([digipeatLine(line), ...peerLines].filter(Boolean), kissTnc)
  }

  const aprsIsServer = await startAprsIsServer({
    port: ports.aprsIsPort,
    duplicateWindowMs: PROTOCOL_TIMING.duplicateWindowMs * timeScale,
    keepaliveIntervalMs: KEEPALIVE_INTERVAL_MS * timeScale,
    onTransmission: handleInternetTransmission
  })
  const kissTnc = await startKissTnc({ port: ports.kissPort, onTransmission: handleRfTransmission })

  const commands = {
    injectLines: lines => lines.forEach(line => aprsIsServer.publishLine(line)),
    injectRfLines: lines => lines.forEach(line => kissTnc.publishLine(line)),
    getTransmissions: source => transmissions.filter(({ line }) => !source || line.startsWith(`${source}>`)),
    getConnections: () => ({ logins: aprsIsServer.getLogins(), kissClientCount: kissTnc.getClientCount() }),
    setPeer: peers.setPeer,
    setAprsIsMode: aprsIsServer.setMode,
    dropAprsIsConnections: aprsIsServer.dropConnections,
    dropKissConnections: kissTnc.dropConnections,
    resetState() {
      responseTimers.forEach(timer => clearTimeout(timer))
      responseTimers = []
      transmissions = []
      peers.clearPeers()
      aprsIsServer.setMode('normal')
    }
  }
  const controlServer = await startControlServer({ port: ports.controlPort, commands })

  return {
    ...commands,
    host: LOOPBACK_HOST,
    aprsIsPort: aprsIsServer.port,
    kissPort: kissTnc.port,
    controlPort: controlServer.port,
    async stop() {
      commands.resetState()
      await Promise.all([aprsIsServer.stop(), kissTnc.stop(), controlServer.stop()])
    }
  }
}
