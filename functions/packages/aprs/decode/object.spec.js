import { parsePacket } from './packet.js'

describe('object and item', () => {
  it.each([';AID 3    *081200z', ')AID 3!'])('%s is a station owned by its sender', prefix => {
    expect(parsePacket(`Q2DEF>APRS:${prefix}4830.00N/01115.00E+water`)).toMatchObject({
      type: 'position',
      stationId: 'AID 3',
      senderId: 'Q2DEF',
      object: { ownerCallsign: 'Q2DEF', isKilled: false },
      position: { lat: 48.5, lon: 11.25 },
      comment: 'water'
    })
  })

  it.each([';AID 3    _081200z4830.00N/01115.00E+', ')AID 3_4830.00N/01115.00E+', ';AID 3    _'])(
    '%s is killed',
    payload => {
      expect(parsePacket(`Q2DEF>APRS:${payload}`)).toMatchObject({ stationId: 'AID 3', object: { isKilled: true } })
    }
  )

  it('accepts a compressed position', () => {
    expect(parsePacket('Q2DEF>APRS:;AID 3    *081200z/5L!!<*e7+  A').position.lat).toBe(49.5)
  })

  it('is owned by the inner source of a third-party packet', () => {
    expect(parsePacket('Q3GW>APRS:}Q2DEF>APRS:)AID 3!4830.00N/01115.00E+').object.ownerCallsign).toBe('Q2DEF')
  })

  it.each([
    ['an unpadded name', ';AID 3*081200z4830.00N/01115.00E+'],
    ['a blank name', ';         *081200z4830.00N/01115.00E+'],
    ['no timestamp', ';AID 3    *4830.00N/01115.00E+water']
  ])('is type other with %s', (_description, payload) => {
    expect(parsePacket(`Q2DEF>APRS:${payload}`)).toMatchObject({ type: 'other', stationId: 'Q2DEF', object: null })
  })
})
