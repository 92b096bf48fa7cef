import fc from 'fast-check'

import { containsBounds, containsPosition, expandBounds, getBoundsAround, getPathCorners, unwrapPath } from './bounds'
import { getDistanceM, wrapDegrees } from './geodesy'

const FIJI_BOUNDS = { west: 179, south: -18, east: -179, north: -16 }

describe('expandBounds', () => {
  it('adds twice as many degrees of longitude as of latitude at 60° north', () => {
    expect(expandBounds({ west: 10, south: 60, east: 11, north: 60 }, 50)).toEqual({
      west: expect.closeTo(9.1),
      south: expect.closeTo(59.55),
      east: expect.closeTo(11.9),
      north: expect.closeTo(60.45)
    })
  })

  it('wraps across the antimeridian', () => {
    expect(expandBounds({ west: 179, south: 0, east: 179.9, north: 0 }, 50).east).toBeCloseTo(-179.65)
  })

  it('covers every longitude when the margin reaches a pole', () => {
    const bounds = expandBounds({ west: 10, south: -89.8, east: 11, north: -89 }, 50)

    expect(bounds).toMatchObject({ west: -180, south: -90, east: 180 })
  })
})

describe('getBoundsAround', () => {
  it('contains every position within the radius', () => {
    const buildNumber = limit => fc.integer({ min: -limit * 100, max: limit * 100 }).map(value => value / 100)
    const property = fc.property(
      buildNumber(87),
      buildNumber(180),
      buildNumber(3),
      buildNumber(20),
      (lat, lon, latOffset, lonOffset) => {
        const target = { lat: lat + latOffset, lon: wrapDegrees(lon + lonOffset) }
        const radiusKm = getDistanceM({ lat, lon }, target) / 1000 + 0.01

        expect(containsPosition(getBoundsAround({ lat, lon }, radiusKm), target)).toBe(true)
      }
    )

    fc.assert(property, { seed: 1, numRuns: 500 })
  })
})

describe('bounds across the antimeridian', () => {
  it.each([
    [179.9, true],
    [-179.9, true],
    [0, false]
  ])('contain longitude %d: %s', (lon, expected) => {
    expect(containsPosition(FIJI_BOUNDS, { lat: -17, lon })).toBe(expected)
  })

  it.each([
    [179.5, -179.5, true],
    [-179.8, -179.2, true],
    [-179.5, -178, false]
  ])('contain the bounds from %d to %d: %s', (west, east, expected) => {
    expect(containsBounds(FIJI_BOUNDS, { ...FIJI_BOUNDS, west, east })).toBe(expected)
  })
})

describe('a path across the antimeridian', () => {
  const positions = [
    { lat: -17, lon: 179.9 },
    { lat: -17, lon: -179.9 }
  ]

  it('continues eastward', () => {
    expect(unwrapPath(positions)).toEqual([
      [179.9, -17],
      [180.1, -17]
    ])
  })

  it('has corners 0.2° apart', () => {
    expect(getPathCorners(positions)).toEqual({ ne: [180.1, -17], sw: [179.9, -17] })
  })
})
