export {
  computePasscode,
  formatStationId,
  MAX_SSID,
  normalizeCallsign,
  normalizeStationId,
  parseStationId
} from './callsign.js'
export {
  ALTERNATE_TABLE,
  KMH_PER_MPH,
  MAX_DIGIPEATER_COUNT,
  MAX_MESSAGE_LENGTH,
  MAX_PAYLOAD_BYTES,
  METERS_PER_FOOT,
  PRIMARY_TABLE,
  TOCALL
} from './constants.js'
export { parsePacket } from './decode/packet.js'
export { reducePrecision } from './encode/coordinates.js'
export { findForbiddenCharacter } from './encode/fields.js'
export { encodeAck, encodeMessage, encodeRej } from './encode/message.js'
export { encodePacket } from './encode/packet.js'
export { encodeObject, encodePosition } from './encode/position.js'
export { encodeStatus } from './encode/status.js'
export { encodeTelemetry, encodeTelemetryDefinition } from './encode/telemetry.js'
export { encodeWeather } from './encode/weather.js'
export { decodeAx25Frame, encodeAx25Frame } from './transport/ax25.js'
export { createKissDecoder, encodeKissFrame } from './transport/kiss.js'
export { createLineDecoder } from './transport/lineDecoder.js'
export { encodeLogin, parseLoginResponse } from './transport/login.js'
