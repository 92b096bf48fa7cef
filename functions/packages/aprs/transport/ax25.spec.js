import fc from 'fast-check'

import { decodeAx25Frame, encodeAx25Frame } from './ax25.js'
import { parsePacket } from '../decode/packet.js'

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 }
const ADDRESSES_HEX = '82a0a4a64040e0a262828486406f'
const decodeHexFrame = hex => decodeAx25Frame(Uint8Array.from(Buffer.from(hex, 'hex')))

describe('encodeAx25Frame', () => {
  it('writes a UI command frame', () => {
    expect(Buffer.from(encodeAx25Frame('Q1ABC-7>APRS:>hi')).toString('hex')).toBe(`${ADDRESSES_HEX}03f03e6869`)
  })

  it('flags each digipeater up to the starred one as repeated', () => {
    const frame = encodeAx25Frame('Q1ABC>APRS,Q2DEF,Q3GHI*,WIDE2-1:>hi')

    expect([frame[20], frame[27], frame[34]]).toEqual([0xe0, 0xe0, 0x63])
  })

  it('accepts eight digipeaters and a payload of 256 bytes', () => {
    expect(encodeAx25Frame(`Q1ABCD-15>APRS,A,B,C,D,E,F,G,H:${'ü'.repeat(128)}`)).toHaveLength(328)
  })

  it.each([
    ['no header', 'hello'],
    ['a seven-character callsign', 'QK2FABC>APRS:>hi'],
    ['a letter SSID', 'Q2DEF-GW>APRS:>hi'],
    ['SSID 16', 'Q2DEF-16>APRS:>hi'],
    ['nine digipeaters', 'Q1ABC>APRS,A,B,C,D,E,F,G,H,I:>hi'],
    ['a line break', 'Q1ABC>APRS:>a\nb'],
    ['a payload of 257 bytes', `Q1ABC>APRS:${'x'.repeat(257)}`]
  ])('rejects a line with %s', (_description, line) => {
    expect(() => encodeAx25Frame(line)).toThrow(RangeError)
  })
})

describe('decodeAx25Frame', () => {
  it('truncates the payload at a line break', () => {
    expect(decodeHexFrame(`${ADDRESSES_HEX}03f03e68690d78`)).toBe('Q1ABC-7>APRS:>hi')
  })

  it('replaces an invalid UTF-8 byte', () => {
    expect(decodeHexFrame(`${ADDRESSES_HEX}03f03e54fc72`)).toBe('Q1ABC-7>APRS:>T\ufffdr')
  })

  it('accepts the poll bit', () => {
    expect(decodeHexFrame(`${ADDRESSES_HEX}13f03e6869`)).toBe('Q1ABC-7>APRS:>hi')
  })

  it.each([
    ['an empty frame', ''],
    ['a truncated frame', ADDRESSES_HEX],
    ['a connected-mode frame', `${ADDRESSES_HEX}00f06869`],
    ['another protocol', `${ADDRESSES_HEX}03cf6869`],
    ['a single address', '82a0a4a64040e103f06869'],
    ['a colon in a callsign', '82a0a4a64040e0a262748486406f03f06869']
  ])('returns null for %s', (_description, hex) => {
    expect(decodeHexFrame(hex)).toBeNull()
  })

  it('round-trips any addresses and payload', () => {
    const addressArbitrary = fc.stringMatching(/^[A-Z0-9]{1,6}(-([1-9]|1[0-5]))?$/)
    const addressesArbitrary = fc.array(addressArbitrary, { minLength: 1, maxLength: 7 })
    const property = fc.property(
      addressArbitrary,
      addressesArbitrary,
      fc.string({ unit: 'grapheme' }),
      (source, addresses, text) => {
        const line = `${source}>${addresses.join(',')},Q3GHI*,WIDE2-1:>${text}`

        expect(decodeAx25Frame(encodeAx25Frame(line))).toBe(line)
      }
    )

    fc.assert(property, PROPERTY_OPTIONS)
  })

  it('returns null or a parseable line for a corrupted frame', () => {
    const frame = encodeAx25Frame('Q1ABC-7>APRS,WIDE1-1:>hi')
    const property = fc.property(fc.nat(frame.length - 1), fc.nat(255), (index, byte) => {
      const line = decodeAx25Frame(frame.with(index, byte))
      fc.pre(line !== null)

      expect(parsePacket(line)).not.toBeNull()
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })
})
