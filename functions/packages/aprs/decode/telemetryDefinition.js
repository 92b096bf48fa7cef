import { ANALOG_CHANNEL_COUNT, DIGITAL_CHANNEL_COUNT } from '../constants.js'
import { parseBits } from './telemetry.js'
import { cleanText, parseNumber } from './text.js'

const KEYWORD_PATTERN = /^(?:PARM|UNIT|EQNS|BITS)\./
const KEYWORD_LENGTH = 4

function parseNames(body) {
  return body.split(',', ANALOG_CHANNEL_COUNT + DIGITAL_CHANNEL_COUNT).map(name => name.trim())
}

/** Returns `[a, b, c]` for each analog channel. An omitted coefficient leaves the raw value unscaled. */
function parseCoefficients(body) {
  const values = body.split(',').map(parseNumber)
  const coefficients = []
  for (let index = 0; index < ANALOG_CHANNEL_COUNT * 3; index += 3) {
    coefficients.push([values[index] ?? 0, values[index + 1] ?? 1, values[index + 2] ?? 0])
  }
  return coefficients
}

function parseDefinition(stationId, keyword, body) {
  if (keyword === 'PARM') return { stationId, labels: parseNames(body) }
  if (keyword === 'UNIT') return { stationId, units: parseNames(body) }
  if (keyword === 'EQNS') return { stationId, coefficients: parseCoefficients(body) }
  return { stationId, bitSense: parseBits(body), projectName: cleanText(body.replace(/^[01]*,?/, '')) }
}

export function isTelemetryDefinition(messageBody) {
  return KEYWORD_PATTERN.test(messageBody)
}

/** Decodes a message that describes the telemetry channels of its addressee, `stationId`. */
export function decodeTelemetryDefinition(packet, stationId, messageBody) {
  const keyword = messageBody.slice(0, KEYWORD_LENGTH)
  packet.type = 'telemetry'
  packet.telemetryDefinition = parseDefinition(stationId, keyword, messageBody.slice(KEYWORD_LENGTH + 1))
}
