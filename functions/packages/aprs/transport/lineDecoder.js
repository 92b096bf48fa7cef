import { Buffer } from 'buffer'

const MAX_LINE_BYTES = 512
const LINE_FEED = 0x0a
const CARRIAGE_RETURN = 0x0d

/**
 * Splits an APRS-IS byte stream into lines. `decodeChunk(bytes)` returns the non-empty lines completed by that chunk.
 * A line over MAX_LINE_BYTES is discarded. Framing precedes UTF-8 decoding, since a chunk can end inside a character.
 */
export function createLineDecoder() {
  const lineBuffer = Buffer.alloc(MAX_LINE_BYTES)
  let byteCount = 0

  function decodeChunk(bytes) {
    const lines = []
    for (const byte of bytes) {
      if (byte === LINE_FEED || byte === CARRIAGE_RETURN) {
        if (byteCount > 0 && byteCount <= MAX_LINE_BYTES) lines.push(lineBuffer.toString('utf8', 0, byteCount))
        byteCount = 0
      } else {
        if (byteCount < MAX_LINE_BYTES) lineBuffer[byteCount] = byte
        byteCount++
      }
    }
    return lines
  }

  return { decodeChunk }
}
