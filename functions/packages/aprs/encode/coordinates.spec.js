import fc from 'fast-check'

import { formatCoordinates, reducePrecision } from './coordinates.js'
import { parseUncompressedPosition } from '../decode/uncompressed.js'

const SYMBOL = { symbolTable: '/', symbolCode: '>' }

describe('formatCoordinates', () => {
  it('carries minutes that round to 60 into the degrees', () => {
    expect(formatCoordinates({ ...SYMBOL, lat: 47.999999, lon: -8.999999 })).toBe('4800.00N/00900.00W>')
  })

  it.each([
    [1, '4834.0 S/01114.0 E>'],
    [2, '4834.  S/01114.  E>'],
    [3, '483 .  S/0111 .  E>'],
    [4, '48  .  S/011  .  E>']
  ])('blanks %i digits of both axes', (ambiguityDigitCount, expected) => {
    expect(formatCoordinates({ ...SYMBOL, lat: -48.5678, lon: 11.2345, ambiguityDigitCount })).toBe(expected)
  })
})

describe('reducePrecision', () => {
  it('rounds to 0.01 minutes without ambiguity', () => {
    expect(reducePrecision({ lat: 48.50004, lon: -11.24996 }, 0)).toEqual({ lat: 48.5, lon: -11.25 })
  })

  it('stays in range at a pole and the antimeridian', () => {
    expect(reducePrecision({ lat: 90, lon: -180 }, 4)).toEqual({ lat: 89.5, lon: -179.5 })
  })

  it('equals the position that a receiver decodes', () => {
    const createAxisArbitrary = maxDeg =>
      fc.integer({ min: -maxDeg * 1e6, max: maxDeg * 1e6 }).map(microdegrees => microdegrees / 1e6)
    const positionArbitrary = fc
      .record({ lat: createAxisArbitrary(90), lon: createAxisArbitrary(180) })
      .filter(({ lat, lon }) => Math.hypot(lat, lon) > 0.001)
    const property = fc.property(positionArbitrary, fc.nat(4), (position, ambiguityDigitCount) => {
      const decoded = parseUncompressedPosition(formatCoordinates({ ...SYMBOL, ...position, ambiguityDigitCount }))

      expect(reducePrecision(position, ambiguityDigitCount)).toEqual({
        lat: expect.closeTo(decoded.lat, 9),
        lon: expect.closeTo(decoded.lon, 9)
      })
    })

    fc.assert(property, { seed: 1, numRuns: 1000 })
  })
})
