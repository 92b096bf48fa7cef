import { parsePacket } from './packet.js'

describe('packet header', () => {
  it('splits source, destination, path and payload', () => {
    expect(parsePacket('Q1ABC-7>APRS,Q3GHI*,WIDE2-1,qAR,Q3GW-10:>a:b>c')).toMatchObject({
      sourceCallsign: 'Q1ABC-7',
      destination: 'APRS',
      path: ['Q3GHI*', 'WIDE2-1', 'qAR', 'Q3GW-10'],
      payload: '>a:b>c'
    })
  })

  it('reads an absent path as empty', () => {
    expect(parsePacket('Q1ABC>APRS:>hi').path).toEqual([])
  })

  it.each(['Q1ABCD', 'QK2FABC', 'Q2DEF-GW', 'q2def-0', 'toString'])('keeps the source %s as transmitted', source => {
    expect(parsePacket(`${source}>APRS:>hi`).stationId).toBe(source)
  })

  it.each([
    '',
    '# keepalive',
    'Q1ABC>APRS',
    '>APRS:>hi',
    'Q1ABC>:>hi',
    'Q1/ABC>APRS:>hi',
    'Q1ABCDEF-1>APRS:>hi',
    'Q1ABC>APRS,,WIDE:>hi',
    undefined
  ])('returns null for %j', line => {
    expect(parsePacket(line)).toBeNull()
  })
})
