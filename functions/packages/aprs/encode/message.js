import { removeZeroSsid } from '../callsign.js'
import { MAX_MESSAGE_LENGTH, MAX_PAYLOAD_BYTES, NAME_FIELD_WIDTH } from '../constants.js'
import { assertByteLength, assertMatch, assertStationId, assertText } from './fields.js'

const MESSAGE_NUMBER_PATTERN = /^[A-Za-z0-9]{1,5}$/
const ACK_ID_PATTERN = /^[A-Za-z0-9]{1,5}(\}[A-Za-z0-9]{0,5})?$/

export function formatAddressee(addressee) {
  assertStationId('addressee', addressee)
  return `:${removeZeroSsid(addressee).padEnd(NAME_FIELD_WIDTH)}:`
}

function formatMessageNumber(msgNo) {
  if (msgNo === null) return ''
  assertMatch('msgNo', String(msgNo), MESSAGE_NUMBER_PATTERN)
  return `{${msgNo}`
}

/** Returns the information field of a message. Without `msgNo` the peer does not ack it. */
export function encodeMessage({ addressee, text, msgNo = null }) {
  assertText('text', text)
  const codePointCount = Array.from(text).length
  if (codePointCount > MAX_MESSAGE_LENGTH) {
    throw new RangeError(`text must be at most ${MAX_MESSAGE_LENGTH} code points, received ${codePointCount}`)
  }
  const payload = formatAddressee(addressee) + text + formatMessageNumber(msgNo)
  assertByteLength('payload', payload, MAX_PAYLOAD_BYTES)
  return payload
}

function encodeResponse(keyword, { addressee, ackId }) {
  assertMatch('ackId', ackId, ACK_ID_PATTERN)
  return formatAddressee(addressee) + keyword + ackId
}

export function encodeAck({ addressee, ackId }) {
  return encodeResponse('ack', { addressee, ackId })
}

export function encodeRej({ addressee, ackId }) {
  return encodeResponse('rej', { addressee, ackId })
}
