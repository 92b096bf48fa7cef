import { encodePosition } from '@widepath/aprs'

import { buildBeaconContent, isInPrivacyZone, isTransmittableFix } from './beaconPosition'

const FIX = { lat: 48.5, lon: 11.25, altitudeM: null, speedKmh: null, courseDeg: null, accuracyM: 5, fixedAt: 0 }
const PROFILE = { symbolTable: '/', symbolCode: '>', comment: '', ambiguityDigitCount: 0 }

describe('buildBeaconContent', () => {
  const encodeBeacon = (fix, profile) =>
    encodePosition(buildBeaconContent({ ...FIX, ...fix }, { ...PROFILE, ...profile }))

  it.each([
    [50, '=4830.00N/01115.00E>'],
    [65, '=4830.0 N/01115.0 E>'],
    [1500, '=4830.  N/01115.  E>'],
    [null, '=4830.  N/01115.  E>'],
    [2000, '=483 .  N/0111 .  E>'],
    [500_000, '=48  .  N/011  .  E>']
  ])('encodes a fix with accuracyM %s as %j', (accuracyM, expectedPayload) => {
    expect(encodeBeacon({ accuracyM })).toBe(expectedPayload)
  })

  it('keeps a chosen ambiguity that exceeds the error of the fix', () => {
    expect(encodeBeacon({ accuracyM: 65 }, { ambiguityDigitCount: 3 })).toBe('=483 .  N/0111 .  E>')
  })

  it('includes the altitude of an exact position', () => {
    expect(encodeBeacon({ altitudeM: 1500 })).toBe('=4830.00N/01115.00E>/A=004921')
  })

  it('omits the altitude of an ambiguous position', () => {
    expect(encodeBeacon({ altitudeM: 1500 }, { ambiguityDigitCount: 2 })).toBe('=4830.  N/01115.  E>')
  })

  it('omits the random course of a phone at rest', () => {
    expect(encodeBeacon({ speedKmh: 0.4, courseDeg: 211 })).toBe('=4830.00N/01115.00E>')
  })
})

describe('isTransmittableFix', () => {
  it.each([
    [45_000, true],
    [45_001, false],
    [-45_001, false]
  ])('at an age of %i ms returns %s', (now, expectedResult) => {
    expect(isTransmittableFix(FIX, now)).toBe(expectedResult)
  })

  it('accepts a position on the equator', () => {
    expect(isTransmittableFix({ ...FIX, lat: 0 }, 0)).toBe(true)
  })
})

describe('isInPrivacyZone', () => {
  it.each([
    [5, false],
    [100, true]
  ])('for a fix 56 m outside with accuracyM %i returns %s', (accuracyM, expectedResult) => {
    expect(isInPrivacyZone({ ...FIX, accuracyM }, { lat: 48.505, lon: 11.25, radiusM: 500 })).toBe(expectedResult)
  })

  it('covers both sides of the antimeridian', () => {
    expect(isInPrivacyZone({ ...FIX, lon: -179.999 }, { lat: 48.5, lon: 179.999, radiusM: 500 })).toBe(true)
  })
})
