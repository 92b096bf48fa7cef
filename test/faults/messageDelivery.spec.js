import { encodeMessage } from '@widepath/aprs'
import { MINUTE_MS } from '@widepath/domain'

import { connectFakeTnc, TCP_TNC_CONFIG } from '../../dev/fakes/connectFakeTnc'
import { createRandom } from '../../dev/simulator/world/random'
import { selectStoredMessages, sendMessage } from '../../src/store/messages'
import { updateProfile } from '../../src/store/profile'
import { OPERATOR_PROFILE } from '../support/createTestStore'
import { createNetwork } from '../support/messages/faults/createNetwork'
import { createPhone } from '../support/messages/faults/createPhone'

jest.mock('firebase-admin/firestore', () => require('../support/messages/faults/memoryFirestore'))
jest.mock('firebase-functions/logger', () => ({ warn() {} }))
jest.mock('../../functions/src/outbox/aprsIsSession', () => ({ openAprsIsSession: jest.fn() }))
jest.mock('../../functions/src/outbox/retryTasks', () => ({ scheduleDrain: jest.fn() }))

const SEED = 'summit'
const MESSAGE_COUNT = 1000
const BEHAVIOR_BY_PEER = { Q2DEF: 'ack', 'Q3GHI-9': 'ack', 'Q4JKL-7': 'ack', Q5REJ: 'reject', Q6OFF: 'silent' }
const PATH_CHOICES = [['internet'], ['rf'], ['internet', 'rf']]
const PEER_TRANSMIT_OFFSETS_MS = [0, 40_000, 100_000]
const RESTART_PROBABILITY = 0.06
const LINK_CHANGE_PROBABILITY = 0.05

function sendFromPeer({ network, random }, { peer, text, msgNo }) {
  const line = `${peer}>APRS:${encodeMessage({ addressee: 'Q1ABC-7', text, msgNo })}`
  const offsetsMs = PEER_TRANSMIT_OFFSETS_MS.slice(0, random.pickItem([1, 2, 3]))
  for (const path of random.pickItem(PATH_CHOICES)) {
    offsetsMs.forEach(offsetMs => setTimeout(() => network.sendFromPeer(line, path), offsetMs))
  }
}

/** Exchanges MESSAGE_COUNT messages under random faults, then restores every link and lets the retries end. */
async function runScenario() {
  const generator = createRandom(SEED)
  const random = { ...generator, isChosen: probability => generator.getNumber(0, 1) < probability }
  const network = createNetwork({
    random,
    behaviorByPeer: BEHAVIOR_BY_PEER,
    onRfLine: line => phone.receiveRfLine(line)
  })
  const phone = createPhone({ random, network })
  const typedTexts = []

  await phone.launchApp()
  phone.getStore().dispatch(updateProfile({ ...OPERATOR_PROFILE, transmitVia: 'both' }))
  await connectFakeTnc(phone.getStore(), TCP_TNC_CONFIG)

  for (let messageNumber = 1; messageNumber <= MESSAGE_COUNT; messageNumber++) {
    await jest.advanceTimersByTimeAsync(Math.round(random.getNumber(100, 20_000)))
    const peer = random.pickItem(Object.keys(BEHAVIOR_BY_PEER))
    const text = `message ${messageNumber}`
    if (random.isChosen(0.5)) {
      phone.getStore().dispatch(sendMessage({ peer, text }))
      typedTexts.push(text)
    } else {
      sendFromPeer({ network, random }, { peer, text, msgNo: String(messageNumber) })
    }

    if (random.isChosen(LINK_CHANGE_PROBABILITY)) phone.toggleInternet()
    if (random.isChosen(LINK_CHANGE_PROBABILITY)) phone.toggleTnc()
    if (random.isChosen(RESTART_PROBABILITY)) {
      phone.killAfterWrites(random.pickItem([1, 2, 3, 5, 8]))
      await jest.advanceTimersByTimeAsync(Math.round(random.getNumber(100, MINUTE_MS)))
      await phone.launchApp()
    }
  }

  phone.restoreLinks()
  await jest.advanceTimersByTimeAsync(20 * MINUTE_MS)
  return { typedTexts, log: network.log, messages: selectStoredMessages(phone.getStore().getState()) }
}

let typedTexts
let log
let messages

beforeAll(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') })
  ;({ typedTexts, log, messages } = await runScenario())
}, 10 * MINUTE_MS)

const getTexts = entries => entries.map(({ text }) => text)
const getMessagesWithStatus = status => messages.filter(message => message.status === status)
const getPacketTexts = packets => getTexts(packets.map(({ message }) => message)).filter(Boolean)

function findMissingTexts(texts, availableTexts) {
  const availableTextSet = new Set(availableTexts)
  return texts.filter(text => !availableTextSet.has(text))
}

it('keeps every sent message, in order', () => {
  expect(getTexts(messages.filter(message => message.direction === 'out'))).toEqual(typedTexts)
})

it('shows every message that reached the server', () => {
  expect(findMissingTexts(getPacketTexts(log.stored), getTexts(messages))).toEqual([])
})

it('shows every message that it acked', () => {
  const ackNumbers = log.transmitted.map(({ message }) => message.ackNo).filter(Boolean)
  const ackedTexts = ackNumbers.map(msgNo => `message ${msgNo}`)

  expect(findMissingTexts(ackedTexts, getTexts(messages))).toEqual([])
})

it('shows no message twice', () => {
  expect(new Set(getTexts(messages)).size).toBe(messages.length)
})

it('transmits each text under one number of its own', () => {
  const sentMessages = log.transmitted.map(({ message }) => message).filter(({ text }) => text)
  const numberKeys = new Set(sentMessages.map(({ addressee, msgNo }) => `${addressee}{${msgNo}`))
  const contentKeys = new Set(sentMessages.map(({ msgNo, text }) => `${text}{${msgNo}`))
  const textCount = new Set(getTexts(sentMessages)).size

  expect([numberKeys.size, contentKeys.size]).toEqual([textCount, textCount])
})

it('ends with every final status and no pending one', () => {
  expect(new Set(messages.map(({ status }) => status))).toEqual(new Set(['received', 'acked', 'rejected', 'failed']))
})

it.each([
  ['acked', 'ack'],
  ['rejected', 'reject']
])('marks as %s only what reached a peer whose behavior is %s', (status, behavior) => {
  const deliveredPackets = log.reachedPeer.filter(({ message }) => BEHAVIOR_BY_PEER[message.addressee] === behavior)

  expect(findMissingTexts(getTexts(getMessagesWithStatus(status)), getPacketTexts(deliveredPackets))).toEqual([])
})

it('marks as failed nothing whose ack or rej reached the server', () => {
  const ackKeys = log.stored.flatMap(({ senderId, message }) =>
    [message.ackNo, message.rejNo].map(msgNo => `${senderId}{${msgNo}`)
  )

  expect(getMessagesWithStatus('failed').filter(({ peer, msgNo }) => ackKeys.includes(`${peer}{${msgNo}`))).toEqual([])
})

it('reports a missing ack only after at least 4 transmissions', () => {
  const transmittedTexts = getPacketTexts(log.transmitted)
  const countTransmissions = message => transmittedTexts.filter(text => text === message.text).length
  const unackedMessages = messages.filter(message => message.failureReason === 'noAck')

  expect(unackedMessages.filter(message => countTransmissions(message) < 4)).toEqual([])
})
