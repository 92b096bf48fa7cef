import { computePasscode, formatStationId, normalizeCallsign, normalizeStationId, parseStationId } from './callsign.js'

describe('normalizeCallsign', () => {
  it.each([' q1iab ', 'q1ıab', 'Q1İAB', 'q1i\u0307ab', 'Ｑ１ＩＡＢ', '\u3000ｑ１ｉａｂ'])('folds %j to ASCII', text => {
    expect(normalizeCallsign(text)).toBe('Q1IAB')
  })
})

describe('normalizeStationId', () => {
  it('drops SSID 0', () => {
    expect(normalizeStationId('q1abc-0')).toBe('Q1ABC')
  })

  it.each(['Q1ABC-10', 'QK2FABC', 'Q2DEF-GW'])('keeps %s unchanged', stationId => {
    expect(normalizeStationId(stationId)).toBe(stationId)
  })
})

describe('formatStationId', () => {
  it.each([
    [0, 'Q1ABC'],
    [15, 'Q1ABC-15']
  ])('formats SSID %i as %s', (ssid, expected) => {
    expect(formatStationId({ callsign: 'Q1ABC', ssid })).toBe(expected)
  })

  it.each([-1, 16, 1.5, '7', undefined])('rejects SSID %p', ssid => {
    expect(() => formatStationId({ callsign: 'Q1ABC', ssid })).toThrow('ssid must be an integer from 0 to 15')
  })
})

describe('parseStationId', () => {
  it.each([
    ['Q1ABC', 0],
    ['Q1ABC-15', 15],
    ['Q1ABC-GW', 'GW']
  ])('reads the SSID of %s as %p', (stationId, ssid) => {
    expect(parseStationId(stationId)).toEqual({ callsign: 'Q1ABC', ssid })
  })
})

describe('computePasscode', () => {
  it.each([
    ['N0CALL', 13023],
    ['Q1IAB', 10642]
  ])('hashes %s to %i', (callsign, expected) => {
    expect(computePasscode(callsign)).toBe(expected)
  })

  it('ignores case and SSID', () => {
    expect(computePasscode('q1ıab-9')).toBe(10642)
  })
})
