import { getBearingDeg, getDistanceM, wrapDegrees } from './geodesy'

describe('getDistanceM', () => {
  it('is 111.2 km for one degree of latitude', () => {
    expect(getDistanceM({ lat: 48, lon: 11 }, { lat: 49, lon: 11 })).toBeCloseTo(111_195, 0)
  })

  it('takes the short path across the antimeridian', () => {
    expect(getDistanceM({ lat: -17, lon: 179.9 }, { lat: -17, lon: -179.9 })).toBeCloseTo(21_300, -2)
  })
})

describe('getBearingDeg', () => {
  it.each([
    [{ lat: 1, lon: 0 }, 0],
    [{ lat: 0, lon: 1 }, 90],
    [{ lat: -1, lon: 0 }, 180],
    [{ lat: 0, lon: -1 }, 270]
  ])('from 0,0 to %j is %i', (target, expectedBearingDeg) => {
    expect(getBearingDeg({ lat: 0, lon: 0 }, target)).toBeCloseTo(expectedBearingDeg)
  })

  it('points east across the antimeridian', () => {
    expect(getBearingDeg({ lat: -17, lon: 179.9 }, { lat: -17, lon: -179.9 })).toBeCloseTo(90, 0)
  })
})

describe('wrapDegrees', () => {
  it.each([
    [190, -170],
    [-350, 10],
    [45, 45]
  ])('wraps %i to %i', (angleDeg, expectedDeg) => {
    expect(wrapDegrees(angleDeg)).toBe(expectedDeg)
  })
})
