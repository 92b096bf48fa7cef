import { encodeAck, encodeMessage, encodePacket, encodePosition, formatStationId, TOCALL } from '@widepath/aprs'
import * as v from 'valibot'

import { ADDRESSEE_SCHEMA, CALLSIGN_SCHEMA, COMMENT_SCHEMA, MESSAGE_TEXT_SCHEMA, SSID_SCHEMA } from './fieldSchemas.js'

const PAYLOAD_ENCODERS = { message: encodeMessage, ack: encodeAck, beacon: encodePosition }

const OPTIONAL_MEASUREMENT_SCHEMA = v.nullish(v.pipe(v.number(), v.finite()), null)

function buildPatternSchema(pattern) {
  return v.pipe(v.string(), v.regex(pattern))
}

function buildCoordinateSchema(maxDegrees) {
  return v.pipe(v.number(), v.minValue(-maxDegrees), v.maxValue(maxDegrees))
}

function buildItemSchema(kind, contentEntries) {
  return v.object({
    kind: v.literal(kind),
    callsign: CALLSIGN_SCHEMA,
    ssid: SSID_SCHEMA,
    content: v.object(contentEntries)
  })
}

/** The transmitted fields of a message, ack or beacon. Parsing removes every other field. */
export const OUTBOX_ITEM_SCHEMA = v.variant('kind', [
  buildItemSchema('message', {
    addressee: ADDRESSEE_SCHEMA,
    text: MESSAGE_TEXT_SCHEMA,
    msgNo: buildPatternSchema(/^[A-Za-z\d]{1,5}$/)
  }),
  buildItemSchema('ack', {
    addressee: ADDRESSEE_SCHEMA,
    ackId: buildPatternSchema(/^[A-Za-z\d]{1,5}(\}[A-Za-z\d]{0,5})?$/)
  }),
  buildItemSchema('beacon', {
    lat: buildCoordinateSchema(90),
    lon: buildCoordinateSchema(180),
    symbolTable: buildPatternSchema(/^[/\\A-Z\d]$/),
    symbolCode: buildPatternSchema(/^[!-~]$/),
    speedKmh: OPTIONAL_MEASUREMENT_SCHEMA,
    courseDeg: OPTIONAL_MEASUREMENT_SCHEMA,
    altitudeM: OPTIONAL_MEASUREMENT_SCHEMA,
    comment: v.nullish(COMMENT_SCHEMA, ''),
    ambiguityDigitCount: v.nullish(v.picklist([0, 1, 2, 3, 4]), 0)
  })
])

export function encodeOutboxPayload({ kind, content }) {
  return PAYLOAD_ENCODERS[kind](content)
}

/** Returns the TNC2 line of an item. `path` is an array of digipeater addresses, or `['TCPIP*']` for APRS-IS. */
export function encodeOutboxItem(item, path) {
  return encodePacket({ source: formatStationId(item), destination: TOCALL, path, payload: encodeOutboxPayload(item) })
}
