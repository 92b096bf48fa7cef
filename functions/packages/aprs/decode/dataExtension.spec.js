import { parsePacket } from './packet.js'

const parseExtension = text => parsePacket(`Q1ABC>APRS:!4830.00N/01115.00E>${text}`)

describe('data extension', () => {
  it('has the course and the speed in knots', () => {
    expect(parseExtension('090/010').position).toMatchObject({ courseDeg: 90, speedKmh: 18.52 })
  })

  it.each(['000/000', '361/000'])('has no course in %s', extension => {
    expect(parseExtension(extension).position).toMatchObject({ courseDeg: null, speedKmh: 0 })
  })

  it.each(['.../...', '   /   '])('has no motion in %j', extension => {
    expect(parseExtension(extension).position).toMatchObject({ courseDeg: null, speedKmh: null })
  })

  it.each(['090/010', '090/010/', 'PHG5132', 'PHG51326/', 'RNG0050', 'DFS2360'])(
    '%s is not part of the comment',
    extension => {
      expect(parseExtension(`${extension}on air`).comment).toBe('on air')
    }
  )

  it('includes the bearing of a direction finder', () => {
    expect(parsePacket('Q1ABC>APRS:!4830.00N/01115.00E\\090/010/270/729fox').comment).toBe('fox')
  })

  it('is a shape and not motion for an area', () => {
    expect(parsePacket('Q1ABC>APRS:)ZONE!4830.00N\\01115.00El310/310').position.speedKmh).toBeNull()
  })
})
