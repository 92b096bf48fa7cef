import fc from 'fast-check'

import { decodeAx25Frame } from './ax25.js'
import { createKissDecoder, encodeKissFrame } from './kiss.js'

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 }
const STATUS_FRAME = [...Buffer.from('c00082a0a4a64040e0a262828486406f03f03e6869c0', 'hex')]
const byteArbitrary = fc.oneof(fc.nat(255), fc.constantFrom(0x00, 0xc0, 0xdb, 0xdc, 0xdd))

function decodeFrames(...chunks) {
  const { decodeChunk } = createKissDecoder()
  return chunks.flatMap(chunk => decodeChunk(Uint8Array.from(chunk))).map(frame => [...frame])
}

describe('encodeKissFrame', () => {
  it('escapes FEND and FESC', () => {
    expect([...encodeKissFrame([1, 0xc0, 0xdb])]).toEqual([0xc0, 0, 1, 0xdb, 0xdc, 0xdb, 0xdd, 0xc0])
  })
})

describe('createKissDecoder', () => {
  it.each([...STATUS_FRAME.keys()])('returns one packet for a frame split at index %i', index => {
    const frames = decodeFrames(STATUS_FRAME.slice(0, index), STATUS_FRAME.slice(index))

    expect(frames.map(decodeAx25Frame)).toEqual(['Q1ABC-7>APRS:>hi'])
  })

  it('accepts one FEND between two frames', () => {
    expect(decodeFrames([0xc0, 0, 1, 0xc0, 0, 2, 0xc0])).toEqual([[1], [2]])
  })

  it('accepts data from any TNC port', () => {
    expect(decodeFrames([0xc0, 0x10, 1, 0xc0])).toEqual([[1]])
  })

  it.each([
    ['bytes before the first FEND', [0, 1]],
    ['an empty frame', [0xc0, 0]],
    ['a hardware command', [0xc0, 6, 1]],
    ['a frame with an invalid escape', [0xc0, 0, 1, 0xdb, 2]],
    ['a frame that ends inside an escape', [0xc0, 0, 1, 0xdb]]
  ])('discards %s', (_description, bytes) => {
    expect(decodeFrames(bytes, [0xc0, 0, 9, 0xc0])).toEqual([[9]])
  })

  it('accepts 1,024 bytes, including the command byte', () => {
    expect(decodeFrames(encodeKissFrame(new Uint8Array(1023)))[0]).toHaveLength(1023)
  })

  it.each([1024, 1_000_000])('discards a frame of %i data bytes and recovers', byteCount => {
    expect(decodeFrames(encodeKissFrame(new Uint8Array(byteCount)), [0xc0, 0, 9, 0xc0])).toEqual([[9]])
  })

  it('round-trips any frames', () => {
    const property = fc.property(fc.array(fc.array(byteArbitrary, { minLength: 1 })), frames => {
      expect(decodeFrames(...frames.map(encodeKissFrame))).toEqual(frames)
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })

  it('returns the same frames for any chunk boundaries', () => {
    const property = fc.property(fc.array(fc.array(byteArbitrary)), chunks => {
      expect(decodeFrames(...chunks)).toEqual(decodeFrames(chunks.flat()))
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })

  it('yields the same packets with any bytes around the frames', () => {
    const property = fc.property(fc.array(byteArbitrary, { size: 'medium' }), noise => {
      const lines = decodeFrames(noise, STATUS_FRAME, noise, STATUS_FRAME).map(decodeAx25Frame)

      expect(lines.filter(Boolean)).toEqual(['Q1ABC-7>APRS:>hi', 'Q1ABC-7>APRS:>hi'])
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })
})
