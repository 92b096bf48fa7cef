import { buildDirectionsUrl } from './directionsUrl'

describe('buildDirectionsUrl', () => {
  it('opens Apple Maps on iOS', () => {
    expect(buildDirectionsUrl({ lat: 48.5, lon: -11.25 }, 'ios')).toBe(
      'https://maps.apple.com/?daddr=48.50000,-11.25000'
    )
  })

  it('writes a coordinate near zero without an exponent', () => {
    expect(buildDirectionsUrl({ lat: 51.5, lon: 1e-7 }, 'android')).toBe('geo:51.50000,0.00000?q=51.50000,0.00000')
  })
})
