import { Platform } from 'react-native'

import { buildFix } from './buildFix'

const COORDS = {
  latitude: 48.5,
  longitude: 11.25,
  accuracy: 5,
  altitude: 1546,
  altitudeAccuracy: 8,
  speed: 10,
  heading: 90
}

const buildFixWith = coords => buildFix({ coords: { ...COORDS, ...coords }, timestamp: 1_000_000.4 })

afterEach(() => jest.restoreAllMocks())

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios')
  })

  it('converts a complete position', () => {
    expect(buildFixWith({})).toEqual({
      lat: 48.5,
      lon: 11.25,
      altitudeM: 1546,
      speedKmh: 36,
      courseDeg: 90,
      accuracyM: 5,
      fixedAt: 1_000_000
    })
  })

  it('reads negative values as unknown', () => {
    expect(buildFixWith({ speed: -1, heading: -1, altitudeAccuracy: -1 })).toMatchObject({
      altitudeM: null,
      speedKmh: null,
      courseDeg: null
    })
  })

  it('reads heading 0 as north', () => {
    expect(buildFixWith({ heading: 0 }).courseDeg).toBe(0)
  })

  it('returns null for invalid coordinates', () => {
    expect(buildFixWith({ accuracy: -1 })).toBeNull()
  })
})

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android')
  })

  it('converts ellipsoid height to altitude above sea level', () => {
    expect(buildFixWith({ altitude: 1546 }).altitudeM).toBeCloseTo(1500, 0)
  })

  it('reads the zeros of a cell tower position as unknown', () => {
    expect(buildFixWith({ accuracy: 900, altitude: 0, speed: 0, heading: 0 })).toMatchObject({
      altitudeM: null,
      speedKmh: null,
      courseDeg: null
    })
  })

  it('reads speed 0 of a satellite position as stationary', () => {
    expect(buildFixWith({ speed: 0 }).speedKmh).toBe(0)
  })
})
