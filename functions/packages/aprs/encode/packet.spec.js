import { encodePacket } from './packet.js'

const PACKET = { source: 'Q1ABC-7', payload: '>hi' }

describe('encodePacket', () => {
  it('joins the header and the payload', () => {
    expect(encodePacket({ ...PACKET, destination: 'APRS', path: ['TCPIP*'] })).toBe('Q1ABC-7>APRS,TCPIP*:>hi')
  })

  it('defaults to the Widepath destination and no path', () => {
    expect(encodePacket(PACKET)).toBe('Q1ABC-7>APZWDP:>hi')
  })

  it.each([
    { source: 'Q1ABC\n' },
    { source: 'Q1ABCDEF-1' },
    { source: undefined },
    { destination: 'AP:RS' },
    { path: ['WIDE1-1\r'] },
    { path: ['WIDE1-1,qAC'] },
    { payload: '>a\r\nQ2DEF>APRS:>forged' },
    { payload: '' }
  ])('rejects %j', fields => {
    expect(() => encodePacket({ ...PACKET, ...fields })).toThrow(RangeError)
  })

  it('accepts a line of 498 bytes', () => {
    expect(encodePacket({ ...PACKET, payload: 'x'.repeat(483) })).toHaveLength(498)
  })

  it('rejects a line of 499 bytes', () => {
    expect(() => encodePacket({ ...PACKET, payload: 'ü'.repeat(242) })).toThrow('at most 498 bytes, received 499')
  })
})
