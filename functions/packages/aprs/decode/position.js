import { WEATHER_SYMBOL_CODE } from '../constants.js'
import { decodeComment } from './comment.js'
import { COMPRESSED_LENGTH, parseCompressedPosition } from './compressed.js'
import { extractDataExtension } from './dataExtension.js'
import { parseUncompressedPosition, UNCOMPRESSED_LENGTH } from './uncompressed.js'
import { extractWeather } from './weather.js'

// A malformed timestamp is tolerated only before an uncompressed position: almost any text is a valid compressed one.
const TIMESTAMP_PATTERN = /^(?:\d{6}[zh/]|.{7}\d)/i
const TIMESTAMP_LENGTH = 7
const MAX_BEACON_PREFIX_LENGTH = 39

function extractWeatherStationData(packet, text) {
  const remainingText = extractDataExtension(packet.position, extractWeather(packet, text))
  // With the weather symbol, course and speed describe the wind and not the station.
  packet.position.courseDeg = null
  packet.position.speedKmh = null
  return remainingText
}

/** Decodes `report`: an uncompressed or compressed position, then a data extension or weather, then a comment. */
export function decodePositionReport(packet, report) {
  const isUncompressed = report[0] >= '0' && report[0] <= '9'
  const position = isUncompressed ? parseUncompressedPosition(report) : parseCompressedPosition(report)
  if (!position) return

  packet.type = 'position'
  packet.position = position
  let text = report.slice(isUncompressed ? UNCOMPRESSED_LENGTH : COMPRESSED_LENGTH)
  if (position.symbolCode === WEATHER_SYMBOL_CODE) text = extractWeatherStationData(packet, text)
  else if (isUncompressed) text = extractDataExtension(position, text)
  decodeComment(packet, text)
}

/** Decodes a position report after a timestamp. The time is discarded: many stations send a constant or a wrong one. */
export function decodeTimestampedReport(packet, report) {
  if (TIMESTAMP_PATTERN.test(report)) decodePositionReport(packet, report.slice(TIMESTAMP_LENGTH))
}

export function decodePosition(packet) {
  decodePositionReport(packet, packet.payload.slice(1))
}

export function decodeTimestampedPosition(packet) {
  decodeTimestampedReport(packet, packet.payload.slice(1))
}

/** Decodes a payload without a known identifier. Some digipeaters send fixed text before the `!` of their position. */
export function decodeBeaconText(packet) {
  const markerIndex = packet.payload.search(/!\d/)
  if (markerIndex !== -1 && markerIndex <= MAX_BEACON_PREFIX_LENGTH) {
    decodePositionReport(packet, packet.payload.slice(markerIndex + 1))
  }
}
