const FEND = 0xc0
const FESC = 0xdb
const TFEND = 0xdc
const TFESC = 0xdd
// The first byte of a frame holds the TNC port in its high nibble and the command in its low nibble.
const COMMAND_MASK = 0x0f
const DATA_COMMAND = 0x00
const MAX_FRAME_BYTES = 1024

/** Wraps an AX.25 frame in a KISS data frame for port 0. Returns a Uint8Array. */
export function encodeKissFrame(bytes) {
  const frame = [FEND, DATA_COMMAND]
  for (const byte of bytes) {
    if (byte === FEND) frame.push(FESC, TFEND)
    else if (byte === FESC) frame.push(FESC, TFESC)
    else frame.push(byte)
  }
  frame.push(FEND)
  return Uint8Array.from(frame)
}

/**
 * Splits a KISS byte stream into frames. `decodeChunk(bytes)` returns the data frames of any port that the chunk
 * completes, as Uint8Arrays without the command byte. Create one decoder per connection.
 */
export function createKissDecoder() {
  let frame = []
  let isEscaped = false
  // True until the next FEND: at the start of the stream, after an invalid escape and past MAX_FRAME_BYTES.
  let isDiscarding = true

  function hasDataFrame() {
    return !isDiscarding && !isEscaped && frame.length > 1 && (frame[0] & COMMAND_MASK) === DATA_COMMAND
  }

  function startFrame() {
    frame = []
    isEscaped = false
    isDiscarding = false
  }

  function appendByte(byte) {
    if (frame.length === MAX_FRAME_BYTES) isDiscarding = true
    else frame.push(byte)
  }

  function appendEscapedByte(byte) {
    isEscaped = false
    if (byte === TFEND) appendByte(FEND)
    else if (byte === TFESC) appendByte(FESC)
    else isDiscarding = true
  }

  function readFrameByte(byte) {
    if (isEscaped) appendEscapedByte(byte)
    else if (byte === FESC) isEscaped = true
    else appendByte(byte)
  }

  function decodeChunk(bytes) {
    const dataFrames = []
    for (const byte of bytes) {
      if (byte === FEND) {
        if (hasDataFrame()) dataFrames.push(Uint8Array.from(frame.slice(1)))
        startFrame()
      } else if (!isDiscarding) {
        readFrameByte(byte)
      }
    }
    return dataFrames
  }

  return { decodeChunk }
}
