import { parsePacket } from './packet.js'

const parsePosition = report => parsePacket(`Q1ABC>APRS:=${report}`).position

describe('compressed position', () => {
  it('has base-91 coordinates', () => {
    expect(parsePosition('/5L!!<*e7>  A')).toMatchObject({
      lat: 49.5,
      lon: expect.closeTo(-72.75, 4),
      symbolTable: '/',
      symbolCode: '>'
    })
  })

  it('has course and speed', () => {
    expect(parsePosition('/5L!!<*e7>7P[')).toMatchObject({ courseDeg: 88, speedKmh: expect.closeTo(67.1, 1) })
  })

  it('reads course 0 as north', () => {
    expect(parsePosition('/5L!!<*e7>!P[').courseDeg).toBe(360)
  })

  it('has an altitude when the fix came from a GGA sentence', () => {
    expect(parsePosition('/5L!!<*e7OS]S')).toMatchObject({ altitudeM: expect.closeTo(3049.4, 1), speedKmh: null })
  })

  it.each(['{?!', ' sT'])('has no motion with the trailer %j', trailer => {
    expect(parsePosition(`/5L!!<*e7>${trailer}`)).toMatchObject({ courseDeg: null, speedKmh: null })
  })

  it('converts a lower-case overlay to its digit', () => {
    expect(parsePosition('d5L!!<*e7#  A').symbolTable).toBe('3')
  })

  it.each(['/5L!!<*e7>', '/{{{{<*e7>  A'])('is invalid in %s', report => {
    expect(parsePosition(report)).toBeNull()
  })
})
