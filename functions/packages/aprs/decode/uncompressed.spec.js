import { parsePacket } from './packet.js'

const parsePosition = report => parsePacket(`Q1ABC>APRS:!${report}`).position

describe('uncompressed position', () => {
  it('has coordinates and a symbol', () => {
    expect(parsePosition('4830.00NS01115.00E#')).toEqual({
      lat: 48.5,
      lon: 11.25,
      symbolTable: 'S',
      symbolCode: '#',
      speedKmh: null,
      courseDeg: null,
      altitudeM: null,
      ambiguityDigitCount: 0
    })
  })

  it.each(['4830.00S/01115.00W-', '4830.00s/01115.00w-'])('is negative in %s', report => {
    expect(parsePosition(report)).toMatchObject({ lat: -48.5, lon: -11.25 })
  })

  it.each([
    ['4830.0 N/01115.0 E-', 1, 48.50083, 11.25083],
    ['4830.  N/01115.  E-', 2, 48.50833, 11.25833],
    ['4830.  N/01115.99E-', 2, 48.50833, 11.25833],
    ['483 .  N/0111 .  E-', 3, 48.58333, 11.25],
    ['48  .  N/011  .  E-', 4, 48.5, 11.5]
  ])('is the centre of the ambiguity cell in %s', (report, ambiguityDigitCount, lat, lon) => {
    expect(parsePosition(report)).toMatchObject({
      ambiguityDigitCount,
      lat: expect.closeTo(lat, 4),
      lon: expect.closeTo(lon, 4)
    })
  })

  it('carries 60.00 minutes into the degrees', () => {
    expect(parsePosition('4760.00N/01115.00E-').lat).toBe(48)
  })

  it('accepts a pole', () => {
    expect(parsePosition('9000.00S/00000.00E-').lat).toBe(-90)
  })

  it.each([
    ['no symbol table', '4830.00N01115.00E#test'],
    ['no symbol code', '4830.00N/01115.00E'],
    ['a latitude over 90', '9000.01N/01115.00E-'],
    ['a longitude over 180', '4830.00N/18000.01E-'],
    ['more than 60 minutes', '4872.00N/01115.00E-'],
    ['a blank between digits', '48 0.00N/01115.00E-'],
    ['coordinates 0,0', '0000.00N/00000.00W-']
  ])('is type other with %s', (_description, report) => {
    expect(parsePacket(`Q2DEF>APRS:!${report}`)).toMatchObject({ type: 'other', position: null })
  })
})
