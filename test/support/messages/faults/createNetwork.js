import { parsePacket } from '@widepath/aprs'
import { createDuplicateFilter, extractAck, extractMessage, getDuplicateKey, PROTOCOL_TIMING } from '@widepath/domain'

import { createOutboxClient } from './createOutboxClient'
import { resetFirestore } from './memoryFirestore'
import { createFakeInbox } from '../../../../dev/fakes/inbox'
import { createPeers } from '../../../../dev/simulator/createPeers'
import { applyAcks } from '../../../../functions/src/outbox/applyAcks'
import { openAprsIsSession } from '../../../../functions/src/outbox/aprsIsSession'
import { drainSender } from '../../../../functions/src/outbox/drainSender'
import { scheduleDrain } from '../../../../functions/src/outbox/retryTasks'

const SERVER_SETTINGS = { getTransmitServer: () => null, timing: PROTOCOL_TIMING }
const APRS_IS_RESET_PROBABILITY = 0.1
const REPEATED_FUNCTION_PROBABILITY = 0.3
const RF_LOSS_PROBABILITY = 0.3

/**
 * Everything outside the phone: the real outbox functions, APRS-IS, the relay, the RF channel and the peers.
 * The test file must mock firebase-admin/firestore, aprsIsSession and retryTasks.
 *
 * `log` lists the packets that the phone or the server `transmitted`, that `reachedPeer`, and that the relay `stored`.
 */
export function createNetwork({ random, behaviorByPeer, onRfLine }) {
  const inbox = createFakeInbox()
  const peers = createPeers()
  const aprsIsFilter = createDuplicateFilter(PROTOCOL_TIMING.duplicateWindowMs)
  const log = { transmitted: [], reachedPeer: [], stored: [] }
  const runLater = (task, delayMs = 0) => setTimeout(task, delayMs + Math.round(random.getNumber(50, 2000)))

  function runDrainFunction(sender, delayMs) {
    const drain = () => drainSender(sender, SERVER_SETTINGS)
    runLater(drain, delayMs)
    if (random.isChosen(REPEATED_FUNCTION_PROBABILITY)) runLater(drain, delayMs)
  }

  function storePacket(packet) {
    const message = extractMessage(packet)
    const ack = extractAck(packet)
    log.stored.push(packet)
    if (message) inbox.addMessage(message)
    if (!ack) return
    inbox.addAck(ack)
    applyAcks([ack])
  }

  const isDelivered = (packet, path) =>
    path === 'rf' ? !random.isChosen(RF_LOSS_PROBABILITY) : aprsIsFilter.acceptKey(getDuplicateKey(packet), Date.now())

  function sendFromPeer(line, path) {
    const packet = parsePacket(line)
    if (!isDelivered(packet, path)) return
    if (path === 'rf') onRfLine(line)
    else storePacket(packet)
  }

  function sendFromUser(line, path) {
    const packet = parsePacket(line)
    log.transmitted.push(packet)
    if (!isDelivered(packet, path)) return
    log.reachedPeer.push(packet)
    for (const { source, payload } of peers.buildResponses(packet)) {
      runLater(() => sendFromPeer(`${source}>APRS:${payload}`, path))
    }
  }

  // A reset can come after APRS-IS has accepted some of the lines.
  async function sendLines(lines) {
    const isReset = random.isChosen(APRS_IS_RESET_PROBABILITY)
    const acceptedLines = isReset ? lines.slice(0, random.getNumber(0, lines.length + 1)) : lines
    acceptedLines.forEach(line => sendFromUser(line, 'internet'))
    if (isReset) throw new Error('read ECONNRESET')
  }

  resetFirestore()
  Object.entries(behaviorByPeer).forEach(([stationId, behavior]) => peers.setPeer({ stationId, behavior }))
  openAprsIsSession.mockImplementation(
    () => new Promise(resolve => runLater(() => resolve({ sendLines, destroy() {} })))
  )
  const scheduledTimes = new Set()
  scheduleDrain.mockImplementation((sender, dueAt) => {
    if (!scheduledTimes.has(dueAt)) runDrainFunction(sender, dueAt - Date.now())
    scheduledTimes.add(dueAt)
  })

  return { inbox, outbox: createOutboxClient({ onCreate: runDrainFunction }), log, sendFromPeer, sendFromUser }
}
