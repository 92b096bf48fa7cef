import { parsePacket } from './packet.js'

const parseReport = fields => parsePacket(`Q2DEF-13>APRS:!4830.00N/01115.00E_${fields}`)

describe('weather report', () => {
  it('converts each field to metric units', () => {
    expect(parseReport('200/010g018t-04r010p100h45b09985').weather).toEqual({
      windDirDeg: 200,
      windSpeedKmh: expect.closeTo(16.1, 1),
      gustKmh: expect.closeTo(29, 1),
      tempC: -20,
      pressureHpa: 998.5,
      humidityPct: 45,
      rainMm1h: 2.54,
      rainMm24h: 25.4
    })
  })

  it.each(['h00', 'h100'])('reads %s as saturated air', field => {
    expect(parseReport(`200/010g018t-04${field}b09985`).weather.humidityPct).toBe(100)
  })

  it.each(['200/010g018t-04', '200/010'])('does not read the wind of %s as motion', fields => {
    expect(parseReport(fields).position).toMatchObject({ courseDeg: null, speedKmh: null })
  })

  it('reads absent sensors as null', () => {
    expect(parseReport('.../...g...t050h..b10120').weather).toEqual({
      windDirDeg: null,
      windSpeedKmh: null,
      gustKmh: null,
      tempC: 10,
      pressureHpa: 1012,
      humidityPct: null,
      rainMm1h: null,
      rainMm24h: null
    })
  })

  it('reads the error values of sensors as null', () => {
    expect(parseReport('999/000g000t-999b00000').weather).toMatchObject({
      windDirDeg: null,
      tempC: null,
      pressureHpa: null
    })
  })

  it.each(['V136', 'L123', 'P12345', ' '])('reads the fields after %j', field => {
    expect(parseReport(`200/010g018t050${field}b10120`).weather.pressureHpa).toBe(1012)
  })

  it.each([
    ['tU2k', null],
    ['.weewx-5.1', 'weewx-5.1'],
    [' Roof', 'Roof'],
    ['13.8V solar', '13.8V solar']
  ])('reads the comment of %j as %j', (text, expected) => {
    expect(parseReport(`200/010g018t050b10120${text}`).comment).toBe(expected)
  })

  it('does not read fields from the comment', () => {
    expect(parseReport('200/010g018t050 logger ver0818').weather.rainMm1h).toBeNull()
  })

  it.each(['garden station', '.../...g...t...'])('is a plain position with %j', text => {
    expect(parseReport(text)).toMatchObject({ type: 'position', weather: null })
  })

  it('takes the wind from a compressed position', () => {
    expect(parsePacket('Q2DEF>APRS:=/5L!!<*e7_7P[g005t050')).toMatchObject({
      weather: { windDirDeg: 88, windSpeedKmh: expect.closeTo(67.1, 1) },
      position: { courseDeg: null, speedKmh: null }
    })
  })

  it('needs no position', () => {
    expect(parsePacket('Q2DEF>APRS:_01081200c220s000g005t050')).toMatchObject({
      type: 'weather',
      position: null,
      weather: { windDirDeg: 220, windSpeedKmh: 0, tempC: 10 }
    })
  })
})
