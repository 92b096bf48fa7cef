import { SECOND_MS } from '@widepath/domain'
import fc from 'fast-check'

import { applyFix, createRecording } from './recording'
import { buildPosition } from '../../../test/support/tracks/trackFixtures'

const STARTED_AT = Date.parse('2027-01-08T12:00:00Z')

/** Applies one fix a second, each `{ northM, eastM }` with optional fields of a fix, and returns the statistics. */
function applyFixes(fixes) {
  let recording = createRecording({ id: 't1', name: 'Ridge loop', startedAt: STARTED_AT })
  fixes.forEach(({ northM, eastM, ...fields }, index) => {
    const now = STARTED_AT + index * SECOND_MS
    const defaults = { altitudeM: null, speedKmh: null, accuracyM: 5, fixedAt: now }
    recording = applyFix(recording, { ...buildPosition(northM, eastM), ...defaults, ...fields }, now)
  })
  return recording.track.statistics
}

const buildFixes = (fixCount, buildFix) => Array.from({ length: fixCount }, (_, index) => buildFix(index))

describe('applyFix', () => {
  it('adds no distance while the position jitters within its accuracy', () => {
    const offsetM = fc.integer({ min: -10, max: 10 })
    const speedKmh = fc.constantFrom(null, 0, 1.5)
    const fix = fc.record({ northM: offsetM, eastM: offsetM, speedKmh, accuracyM: fc.constant(10) })

    fc.assert(
      fc.property(fc.array(fix, { minLength: 50 }), fixes => {
        expect(applyFixes(fixes)).toMatchObject({ pointCount: 1, distanceM: 0 })
      }),
      { seed: 1 }
    )
  })

  it.each([1.62, 0, null])('measures a walk at 0.45 m/s whose reported speedKmh is %s', speedKmh => {
    const fixes = buildFixes(451, index => ({ northM: index * 0.45, speedKmh }))

    expect(applyFixes(fixes).distanceM).toBeCloseTo(202.5)
  })

  it('lengthens a walk with 1 m of sideways noise by less than 3%', () => {
    const fixes = buildFixes(1001, index => ({ northM: index, eastM: Math.sin(index ** 2), speedKmh: 3.6 }))

    expect(Math.abs(applyFixes(fixes).distanceM - 1000)).toBeLessThan(30)
  })

  it.each([31, 2000, null])('ignores a fix whose accuracyM is %s', accuracyM => {
    const statistics = applyFixes([{ northM: 0 }, { northM: 300, speedKmh: 50, accuracyM }, { northM: 0 }])

    expect(statistics).toMatchObject({ pointCount: 1, distanceM: 0 })
  })

  it('adds no distance while the first fix converges', () => {
    const fixes = [
      { northM: 40, accuracyM: 30 },
      { northM: 12, accuracyM: 12 },
      { northM: 0, accuracyM: 4 }
    ]

    expect(applyFixes(fixes).distanceM).toBe(0)
  })

  it('ignores an implausible jump after a long stop', () => {
    const fixes = [...buildFixes(60, () => ({ northM: 0 })), { northM: 5000 }, { northM: 25 }]

    expect(applyFixes(fixes).distanceM).toBeCloseTo(25)
  })

  it('ignores a cached fix from before the segment', () => {
    const fixes = [{ northM: 900, fixedAt: STARTED_AT - 600 * SECOND_MS }, { northM: 0 }]

    expect(applyFixes(fixes)).toMatchObject({ pointCount: 1, distanceM: 0 })
  })

  it('records after 5 s if the GPS clock is an hour behind the phone clock', () => {
    const fixes = buildFixes(10, index => ({ northM: index * 25, fixedAt: STARTED_AT + (index - 3600) * SECOND_MS }))

    expect(applyFixes(fixes).pointCount).toBe(4)
  })

  it('measures the short way across the antimeridian', () => {
    expect(
      applyFixes([
        { northM: 0, lon: 179.9999 },
        { northM: 0, lon: -179.9999 }
      ]).distanceM
    ).toBeCloseTo(22.24)
  })
})
