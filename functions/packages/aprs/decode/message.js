import { removeZeroSsid } from '../callsign.js'
import { decodeTelemetryDefinition, isTelemetryDefinition } from './telemetryDefinition.js'

const ADDRESSEE_PATTERN = /^:([ -9;-~]{9}):/
const RESPONSE_PATTERN = /^(ack|rej)([A-Za-z0-9]{1,5})(?:\}[A-Za-z0-9]{0,5})?$/
// `{MM` numbers a message. The reply-ack form `{MM}AA` also acks the addressee's message AA.
const MESSAGE_ID_PATTERN = /\{(([A-Za-z0-9]{1,5})(?:\}([A-Za-z0-9]{1,5})?)?)$/
// Bulletins and announcements, and the alerts of the US and Australian weather services.
const BULLETIN_ADDRESSEE_PATTERN = /^(?:BLN|NWS|BOM[-_]|(?:SKY|CWA)[A-Z]{3}$)/

function createMessage(addressee) {
  const addresseeId = removeZeroSsid(addressee.toUpperCase())
  return {
    addressee,
    addresseeId,
    text: null,
    msgNo: null,
    ackNo: null,
    rejNo: null,
    replyAckNo: null,
    ackId: null,
    isBulletin: BULLETIN_ADDRESSEE_PATTERN.test(addresseeId)
  }
}

function addText(message, body) {
  const idMatch = MESSAGE_ID_PATTERN.exec(body)
  message.text = idMatch ? body.slice(0, idMatch.index) : body
  if (!idMatch) return

  const [, ackId, msgNo, replyAckNo = null] = idMatch
  message.msgNo = msgNo
  message.replyAckNo = replyAckNo
  message.ackId = message.isBulletin ? null : ackId
}

function parseMessage(addressee, body) {
  const message = createMessage(addressee)
  const responseMatch = RESPONSE_PATTERN.exec(body)
  if (!responseMatch) addText(message, body)
  else if (responseMatch[1] === 'ack') message.ackNo = responseMatch[2]
  else message.rejNo = responseMatch[2]
  return message
}

export function decodeMessage(packet) {
  const addresseeMatch = ADDRESSEE_PATTERN.exec(packet.payload)
  const addressee = addresseeMatch?.[1].trim()
  if (!addressee) return

  const body = packet.payload.slice(addresseeMatch[0].length).trimEnd()
  if (isTelemetryDefinition(body)) {
    decodeTelemetryDefinition(packet, addressee, body.replace(MESSAGE_ID_PATTERN, ''))
  } else {
    packet.type = 'message'
    packet.message = parseMessage(addressee, body)
  }
}
