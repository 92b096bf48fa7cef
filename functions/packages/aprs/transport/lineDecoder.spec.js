import fc from 'fast-check'

import { createLineDecoder } from './lineDecoder.js'

function decodeChunks(...chunks) {
  const decoder = createLineDecoder()
  return chunks.flatMap(chunk => decoder.decodeChunk(Buffer.from(chunk)))
}

describe('createLineDecoder', () => {
  it('returns only complete, non-empty lines', () => {
    expect(decodeChunks('one\r\n\r\ntwo\nthr')).toEqual(['one', 'two'])
  })

  it('joins a character that a chunk boundary splits', () => {
    expect(decodeChunks([0x54, 0xc3], [0xbc, 0x72, 0x0a])).toEqual(['Tür'])
  })

  it('replaces an invalid UTF-8 byte', () => {
    expect(decodeChunks([0x54, 0xfc, 0x72, 0x0a])).toEqual(['T\ufffdr'])
  })

  it('accepts a line of 512 bytes', () => {
    expect(decodeChunks('x'.repeat(512), '\r\n')).toEqual(['x'.repeat(512)])
  })

  it.each([513, 1_000_000])('discards a line of %i bytes and recovers', byteCount => {
    expect(decodeChunks('x'.repeat(byteCount), '\r\nnext\r\n')).toEqual(['next'])
  })

  it('returns the same lines for any chunk boundaries', () => {
    const chunkArbitrary = fc.array(fc.oneof(fc.nat(255), fc.constantFrom(0x0a, 0x0d, 0xc3, 0xbc)))
    const property = fc.property(fc.array(chunkArbitrary), chunks => {
      expect(decodeChunks(...chunks)).toEqual(decodeChunks(chunks.flat()))
    })

    fc.assert(property, { seed: 1, numRuns: 500 })
  })
})
