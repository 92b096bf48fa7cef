import { parsePacket } from './packet.js'

describe('position report', () => {
  it.each(['!', '=', '/081200z', '@120030h', '@081200/', '/__1200z', 'Node Q1ABC !'])('is read after %j', prefix => {
    expect(parsePacket(`Q1ABC>APRS:${prefix}4830.00N/01115.00E-home`)).toMatchObject({
      type: 'position',
      position: { lat: 48.5, lon: 11.25 },
      comment: 'home'
    })
  })

  it('is not searched for beyond 40 characters of beacon text', () => {
    expect(parsePacket(`Q1ABC>APRS:${'x'.repeat(40)}!4830.00N/01115.00E-`).type).toBe('other')
  })

  it('is not read as compressed when the timestamp is missing', () => {
    expect(parsePacket('Q1ABC>APRS:@4830.00N/01115.00E-home').position).toBeNull()
  })
})
