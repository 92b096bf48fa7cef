import fc from 'fast-check'

import { findForbiddenCharacter } from './fields.js'
import { encodeAck, encodeMessage, encodeRej } from './message.js'
import { parsePacket } from '../decode/packet.js'

const MESSAGE = { addressee: 'Q2DEF', text: 'hi', msgNo: '18' }

describe('encodeMessage', () => {
  it('pads the addressee and appends the number', () => {
    expect(encodeMessage(MESSAGE)).toBe(':Q2DEF    :hi{18')
  })

  it('omits an absent number', () => {
    expect(encodeMessage({ ...MESSAGE, msgNo: null })).toBe(':Q2DEF    :hi')
  })

  it('never writes SSID 0', () => {
    expect(encodeMessage({ ...MESSAGE, addressee: 'Q2DEF-0' })).toBe(':Q2DEF    :hi{18')
  })

  it('accepts 67 code points', () => {
    expect(encodeMessage({ ...MESSAGE, text: `${'山'.repeat(66)}🙂` })).toContain('🙂{18')
  })

  it.each([68, 100_000])('rejects %i code points', length => {
    expect(() => encodeMessage({ ...MESSAGE, text: 'x'.repeat(length) })).toThrow('at most 67 code points')
  })

  it('rejects a payload over 256 bytes', () => {
    expect(() => encodeMessage({ ...MESSAGE, text: '🙂'.repeat(61) })).toThrow('at most 256 bytes')
  })

  it.each([{ text: 'a\nb' }, { text: 'a{1' }, { addressee: 'Q2DEFGH-10' }, { msgNo: '100000' }, { msgNo: '1\r' }])(
    'rejects %j',
    fields => {
      expect(() => encodeMessage({ ...MESSAGE, ...fields })).toThrow(RangeError)
    }
  )

  it('round-trips any permitted text', () => {
    const textArbitrary = fc
      .oneof(fc.string({ maxLength: 67 }), fc.string({ unit: 'binary', maxLength: 60 }))
      .filter(text => findForbiddenCharacter(text) === null)
    const property = fc.property(textArbitrary, text => {
      expect(parsePacket(`Q1ABC>APRS:${encodeMessage({ ...MESSAGE, text })}`).message).toMatchObject({
        ...MESSAGE,
        text
      })
    })

    fc.assert(property, { seed: 1, numRuns: 500 })
  })
})

describe('encodeAck', () => {
  it.each([
    ['K7', ':WXBOT    :ackK7'],
    ['AB}07', ':WXBOT    :ackAB}07']
  ])('echoes the identifier %s', (ackId, expected) => {
    expect(encodeAck({ addressee: 'WXBOT', ackId })).toBe(expected)
  })

  it.each(['', '1\n', '123456', null])('rejects the identifier %j', ackId => {
    expect(() => encodeAck({ addressee: 'WXBOT', ackId })).toThrow(RangeError)
  })
})

describe('encodeRej', () => {
  it('echoes the identifier', () => {
    expect(encodeRej({ addressee: 'Q2DEF-GW', ackId: '18' })).toBe(':Q2DEF-GW :rej18')
  })
})
