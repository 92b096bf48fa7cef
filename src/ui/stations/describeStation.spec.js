import { describeStation } from './describeStation'
import { buildStation } from '../../../test/support/map/mapFixtures'
import { createFormatters, i18n } from '../../i18n'

const CONTEXT = { t: i18n.getFixedT('en'), formatters: createFormatters('en', 'metric') }
const NO_WEATHER = { tempC: null, windSpeedKmh: null, windDirDeg: null, pressureHpa: null }
const BALLOON = { symbolCode: 'O', altitudeM: 18_420 }

describe('describeStation', () => {
  it.each([
    ['86 km/h · Northbound', { speedKmh: 86, comment: 'Northbound' }],
    ['Parked', { speedKmh: 0, comment: 'Parked' }],
    ['Monitoring', { statusText: 'Monitoring' }],
    ['Home station', {}],
    ['No position reported', { lat: null, lon: null }],
    ['Removed by its owner', { isKilled: true, comment: 'water' }],
    ['18,420 m · climbing 5.1 m/s', { ...BALLOON, climbRateMps: 5.1 }],
    ['18,420 m · descending 12.0 m/s', { ...BALLOON, climbRateMps: -12 }],
    ['18,420 m', { ...BALLOON, climbRateMps: 0.1 }],
    [
      '14.4 °C · 18 km/h WSW · 998 hPa',
      { weather: { tempC: 14.4, windSpeedKmh: 18, windDirDeg: 250, pressureHpa: 998 } }
    ],
    ['0.0 °C · 0 km/h', { weather: { ...NO_WEATHER, tempC: 0, windSpeedKmh: 0, windDirDeg: 250 } }]
  ])('returns "%s"', (expectedText, fields) => {
    const text = describeStation(buildStation({ id: 'Q2DEF', ...fields }), CONTEXT)

    expect(text.replace(/\s/g, ' ')).toBe(expectedText)
  })
})
