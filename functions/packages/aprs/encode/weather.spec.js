import { encodeWeather } from './weather.js'

const POSITION = { lat: 48.5, lon: 11.25 }

describe('encodeWeather', () => {
  it('writes each measurement in APRS units', () => {
    const weather = {
      windDirDeg: 200,
      windSpeedKmh: 16.1,
      gustKmh: 29,
      tempC: -20,
      pressureHpa: 998.5,
      humidityPct: 100,
      rainMm1h: 2.54,
      rainMm24h: 25.4
    }

    expect(encodeWeather({ ...POSITION, weather })).toBe('!4830.00N/01115.00E_200/010g018t-04r010p100h00b09985')
  })

  it('writes dots for absent mandatory fields', () => {
    expect(encodeWeather({ ...POSITION, weather: { humidityPct: 5 } })).toBe('!4830.00N/01115.00E_.../...g...t...h05')
  })

  it('separates the comment from the fields', () => {
    expect(encodeWeather({ ...POSITION, weather: { tempC: 10 }, comment: 'Roof' })).toMatch(/t050 Roof$/)
  })
})
