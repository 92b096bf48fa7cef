import { createFormatters } from './createFormatters'

const { formatCompassPoint, formatDay, formatDuration, formatElapsedTime, formatShortRelativeTime } = createFormatters(
  'en',
  'metric'
)
const NOW = new Date(2027, 0, 8, 12).getTime()

describe('formatMeasurement', () => {
  it.each([
    ['metric', 'distanceM', 420, '420 m'],
    ['metric', 'distanceM', 8940, '8.9 km'],
    ['metric', 'distanceM', 142_300, '142 km'],
    ['metric', 'altitudeM', 18_420, '18,420 m'],
    ['metric', 'tempC', -0.04, '0.0 °C'],
    ['imperial', 'distanceM', 100, '328 ft'],
    ['imperial', 'distanceM', 8940, '5.6 mi'],
    ['imperial', 'speedKmh', 80, '50 mph'],
    ['imperial', 'climbRateMps', 5.08, '1,000 ft/min'],
    ['imperial', 'tempC', -20, '-4.0 °F'],
    ['imperial', 'pressureHpa', 1013.25, '29.92 inHg'],
    ['imperial', 'rainMm', 12.7, '0.50 in']
  ])('in %s units formats %s %d as %s', (units, quantity, value, expectedText) => {
    expect(createFormatters('en', units).formatMeasurement(quantity, value)).toBe(expectedText)
  })

  it('uses a decimal comma in German', () => {
    expect(createFormatters('de', 'metric').formatMeasurement('distanceM', 8940)).toBe('8,9 km')
  })
})

describe('formatCompassPoint', () => {
  it.each([
    [0, 'N'],
    [157, 'SSE'],
    [355, 'N'],
    [360, 'N']
  ])('formats %i degrees as %s', (bearingDeg, expectedText) => {
    expect(formatCompassPoint(bearingDeg)).toBe(expectedText)
  })
})

describe('formatRelativeTime', () => {
  it.each([
    ['en', '4 minutes ago'],
    ['ru', '4 минуты назад'],
    ['zh', '4 分钟前']
  ])('follows the language %s', (language, expectedText) => {
    expect(createFormatters(language, 'metric').formatRelativeTime(NOW - 240_000, NOW)).toBe(expectedText)
  })

  it('treats a timestamp in the future as the present', () => {
    expect(createFormatters('en', 'metric').formatRelativeTime(NOW + 5000, NOW)).toBe('a few seconds ago')
  })
})

describe('formatShortRelativeTime', () => {
  it.each([
    [59_000, 'just now'],
    [360_000, '6 min ago'],
    [18_000_000, '5 h ago'],
    [172_800_000, '2 days ago']
  ])('formats an age of %i ms as %s', (ageMs, expectedText) => {
    expect(formatShortRelativeTime(NOW - ageMs, NOW)).toBe(expectedText)
  })
})

describe('formatDay', () => {
  it.each([
    ['Today', new Date(2027, 0, 8, 0, 1)],
    ['Yesterday', new Date(2027, 0, 7, 23, 59)],
    ['Jan 2', new Date(2027, 0, 2)],
    ['Dec 24, 2026', new Date(2026, 11, 24)]
  ])('returns %s', (expectedText, date) => {
    expect(formatDay(date.getTime(), NOW)).toBe(expectedText)
  })
})

describe('formatDuration', () => {
  it.each([
    [45_000, '45 s'],
    [90_000, '1 min 30 s'],
    [1_800_000, '30 min'],
    [3_600_000, '1 h'],
    [11_100_000, '3 h 05 min']
  ])('formats %i ms as %s', (durationMs, expectedText) => {
    expect(formatDuration(durationMs)).toBe(expectedText)
  })
})

describe('formatElapsedTime', () => {
  it('pads minutes and seconds', () => {
    expect(formatElapsedTime(3_727_000)).toBe('1:02:07')
  })
})
