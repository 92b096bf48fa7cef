import { findPresetName, getSmartBeaconDueAt, INITIAL_MOTION, SMART_PRESETS, updateMotion } from './smartBeaconing'

describe('getSmartBeaconDueAt', () => {
  function getDueAt(motion, settings = SMART_PRESETS.car) {
    const period = { startedAt: 0, courseDeg: 355 }
    return getSmartBeaconDueAt({ period, gapEndAt: 15_000, motion: { ...INITIAL_MOTION, ...motion }, settings })
  }

  it.each([
    [130, 60_000],
    [80, 60_000],
    [40, 120_000],
    [6, 800_000],
    [5, 1_800_000],
    [0, 1_800_000]
  ])('is due at %i km/h after %i ms', (speedKmh, expectedDueAt) => {
    expect(getDueAt({ speedKmh })).toBe(expectedDueAt)
  })

  it('is never due later in motion than at rest', () => {
    expect(getDueAt({ speedKmh: 6 }, { ...SMART_PRESETS.car, smartSlowRateSec: 300 })).toBe(300_000)
  })

  it('is never due before the minimum gap ends', () => {
    expect(getDueAt({ speedKmh: 80 }, { ...SMART_PRESETS.car, smartFastRateSec: 5 })).toBe(15_000)
  })

  it.each([
    { speedKmh: 80, courseDeg: 34 },
    { speedKmh: 80, courseDeg: 316 },
    { speedKmh: 20, courseDeg: 64 }
  ])('is due after the gap for a turn from 355° to $courseDeg° at $speedKmh km/h', motion => {
    expect(getDueAt(motion)).toBe(15_000)
  })

  it.each([
    [5, 80, 60_000],
    [33, 80, 60_000],
    [63, 20, 240_000]
  ])('ignores a course change from 355° to %i° at %i km/h', (courseDeg, speedKmh, expectedDueAt) => {
    expect(getDueAt({ speedKmh, courseDeg })).toBe(expectedDueAt)
  })

  it('ignores a reversal at the slow speed', () => {
    expect(getDueAt({ speedKmh: 3, courseDeg: 175 }, SMART_PRESETS.walk)).toBe(600_000)
  })

  it('is due after the gap for an arrival', () => {
    expect(getDueAt({ arrivedAt: 1 })).toBe(15_000)
  })

  it('ignores an arrival that the previous beacon reported', () => {
    expect(getDueAt({ arrivedAt: 0 })).toBe(1_800_000)
  })
})

describe('updateMotion', () => {
  function applyFixes(fixes) {
    return fixes.reduce((motion, fields) => {
      const fix = { lat: 48.5, lon: 11.25, speedKmh: null, courseDeg: null, accuracyM: 30, ...fields }
      return updateMotion(motion, fix, { now: fix.fixedAt, smartSlowKmh: 5, minMovingDurationMs: 60_000 })
    }, INITIAL_MOTION)
  }

  it.each([
    [59_999, null],
    [60_000, 60_000]
  ])('after a stop at %i ms of movement, sets arrivedAt to %s', (fixedAt, expectedArrivedAt) => {
    const motion = applyFixes([
      { fixedAt: 0, speedKmh: 80 },
      { fixedAt, speedKmh: 0 }
    ])

    expect(motion.arrivedAt).toBe(expectedArrivedAt)
  })

  it('keeps the speed across a single fix without one', () => {
    expect(applyFixes([{ fixedAt: 0, speedKmh: 80 }, { fixedAt: 1000 }]).speedKmh).toBe(80)
  })

  it('derives a missing speed from the distance between fixes', () => {
    expect(applyFixes([{ fixedAt: 0 }, { fixedAt: 60_000, lat: 48.51 }]).speedKmh).toBeCloseTo(63.1, 1)
  })

  it('derives no speed from a displacement within the accuracy', () => {
    expect(applyFixes([{ fixedAt: 0 }, { fixedAt: 20_000, lat: 48.5005 }]).speedKmh).toBe(0)
  })
})

describe('findPresetName', () => {
  it('finds the preset among other settings', () => {
    expect(findPresetName({ ...SMART_PRESETS.bike, intervalSec: 600 })).toBe('bike')
  })

  it('returns custom when one value differs', () => {
    expect(findPresetName({ ...SMART_PRESETS.bike, turnAngleDeg: 36 })).toBe('custom')
  })
})
