import { cleanText } from './text.js'

const STATUS_HEADER_PATTERN = /^>(?:\d{6}z)?/

export function decodeStatus(packet) {
  packet.type = 'status'
  packet.statusText = cleanText(packet.payload.replace(STATUS_HEADER_PATTERN, ''))
}
