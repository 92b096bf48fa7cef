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

  it('uses the decimal separator and unit symbol of the language', () => {
    expect(createFormatters('ru', 'metric').formatMeasurement('distanceM', 8940)).toBe('8,9 км')
  })
})

describe('formatNumber', () => {
  it.each([
    ['de', '18.420,5'],
    ['en', '18,420.5'],
    ['es', '18.420,5'],
    ['fr', '18\u202f420,5'],
    ['it', '18.420,5'],
    ['ja', '18,420.5'],
    ['nl', '18.420,5'],
    ['pt', '18.420,5'],
    ['ru', '18\u00a0420,5'],
    ['tr', '18.420,5'],
    ['zh', '18,420.5']
  ])('in %s returns %s', (language, expectedText) => {
    expect(createFormatters(language, 'metric').formatNumber(18_420.5, 1)).toBe(expectedText)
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

  it.each([
    ['de', 'SSO'],
    ['ja', '南南東'],
    ['ru', 'ЮЮВ']
  ])('in %s formats 157 degrees as %s', (language, expectedText) => {
    expect(createFormatters(language, 'metric').formatCompassPoint(157)).toBe(expectedText)
  })
})

describe('formatRelativeTime', () => {
  it.each([
    ['de', 'vor 4 Minuten'],
    ['en', '4 minutes ago'],
    ['es', 'hace 4 minutos'],
    ['fr', 'il y a 4 minutes'],
    ['it', '4 minuti fa'],
    ['ja', '4分前'],
    ['nl', '4 minuten geleden'],
    ['pt', 'há 4 minutos'],
    ['ru', '4 минуты назад'],
    ['tr', '4 dakika önce'],
    ['zh', '4 分钟前']
  ])('in %s returns %s', (language, expectedText) => {
    expect(createFormatters(language, 'metric').formatRelativeTime(NOW - 240_000, NOW)).toBe(expectedText)
  })

  it('uses Brazilian wording for pt', () => {
    expect(createFormatters('pt', 'metric').formatRelativeTime(NOW, NOW)).toBe('há poucos segundos')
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
    ['Yesterday', new Date(2027, 0, 7, 23, 59)]
  ])('returns %s', (expectedText, date) => {
    expect(formatDay(date.getTime(), NOW)).toBe(expectedText)
  })

  it.each([
    ['de', '2. Jan.'],
    ['en', 'Jan 2'],
    ['es', '2 ene'],
    ['fr', '2 janv.'],
    ['it', '2 gen'],
    ['ja', '1月2日'],
    ['nl', '2 jan'],
    ['pt', '2 de jan.'],
    ['ru', '2 янв.'],
    ['tr', '2 Oca'],
    ['zh', '1月2日']
  ])('in %s formats a day of the current year as %s', (language, expectedText) => {
    const timestamp = new Date(2027, 0, 2).getTime()

    expect(createFormatters(language, 'metric').formatDay(timestamp, NOW)).toBe(expectedText)
  })

  it.each([
    ['de', '24. Dez. 2026'],
    ['en', 'Dec 24, 2026'],
    ['es', '24 de dic. de 2026'],
    ['fr', '24 déc. 2026'],
    ['it', '24 dic 2026'],
    ['ja', '2026年12月24日'],
    ['nl', '24 dec. 2026'],
    ['pt', '24 de dez de 2026'],
    ['ru', '24 дек. 2026 г.'],
    ['tr', '24 Ara 2026'],
    ['zh', '2026年12月24日']
  ])('in %s formats a day of an earlier year as %s', (language, expectedText) => {
    const timestamp = new Date(2026, 11, 24).getTime()

    expect(createFormatters(language, 'metric').formatDay(timestamp, NOW)).toBe(expectedText)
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
