import { parsePacket } from './packet.js'

const parseComment = text => parsePacket(`Q1ABC>APRS:!4830.00N/01115.00W-${text}`)

describe('position comment', () => {
  it.each([
    ['/A=001000', 304.8],
    ['below sea level /A=-00100', -30.48]
  ])('has an altitude in %j', (text, expected) => {
    expect(parseComment(text).position.altitudeM).toBeCloseTo(expected)
  })

  it.each([
    ['!W36!', 48.50005, -11.2501],
    ['!w{!!', 48.500165, -11.25]
  ])('refines the position with the DAO %s', (text, lat, lon) => {
    expect(parseComment(text).position).toMatchObject({ lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) })
  })

  it('applies a DAO westwards from 00000.00W', () => {
    expect(parsePacket('Q1ABC>APRS:!5130.00N/00000.00W-!W06!').position.lon).toBeCloseTo(-0.0001, 6)
  })

  it('ignores a DAO that would pass a pole', () => {
    expect(parsePacket('Q1ABC>APRS:!9000.00N/01115.00E-!W99!').position.lat).toBe(90)
  })

  it('excludes decoded fields', () => {
    expect(parseComment('/A=001000 Tür|!"!#|!W36!').comment).toBe('Tür')
  })

  it('keeps exclamations that only resemble a DAO', () => {
    expect(parseComment('Hi!all!').comment).toBe('Hi!all!')
  })

  it('is null when it has only padding', () => {
    expect(parseComment(' \0\0\r').comment).toBeNull()
  })
})
